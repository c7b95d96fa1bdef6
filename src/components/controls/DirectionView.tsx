import { use, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Direction } from '../../utils/textDirection';
import { DirectionContext } from '../appContext';

interface DirectionViewProps extends ViewProps {
  /** When null or absent, the surrounding direction continues. */
  direction?: Direction | null;
}

/** Lays out its children, their text and their icons in one direction. */
export default function DirectionView({
  direction: ownDirection,
  style,
  ...viewProps
}: DirectionViewProps): ReactElement {
  const direction = ownDirection ?? use(DirectionContext);
  return (
    <DirectionContext value={direction}>
      <View {...viewProps} style={[style, { direction }]} />
    </DirectionContext>
  );
}
