import { use, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TEXT_STYLES, type ColorName } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { DirectionContext } from '../appContext';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

export default function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const writingDirection = use(DirectionContext);
  return (
    <Text
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: palette[color], writingDirection },
        style,
      ]}
    />
  );
}
