import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { Photo } from '../../../records/types';
import PhotoImage from '../PhotoImage';
import { NO_ZOOM, type Zoom } from './viewerGeometry';

interface PhotoPageProps {
  photo: Photo;
  label: string;
  index: number;
  isCurrent: boolean;
  pageOffset: number;
  scrollIndex: SharedValue<number>;
  zoom: SharedValue<Zoom>;
}

export default function PhotoPage({
  photo,
  label,
  index,
  isCurrent,
  pageOffset,
  scrollIndex,
  zoom,
}: PhotoPageProps): ReactElement {
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    return {
      transform: [
        { translateX: (index - scrollIndex.get()) * pageOffset + x },
        { translateY: y },
        { scale },
      ],
    };
  });
  return (
    <Animated.View
      testID={isCurrent ? 'current-photo' : undefined}
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, transformStyle]}
    >
      <PhotoImage
        key={photo.localUri}
        photo={photo}
        variant="full"
        label={label}
      />
    </Animated.View>
  );
}
