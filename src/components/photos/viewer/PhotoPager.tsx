import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Size } from '../../../utils/imageSize';
import type { Photo } from '../../../records/types';
import { SPACE } from '../../../theme/tokens';
import { DirectionContext } from '../../appContext';
import PhotoPage from './PhotoPage';
import { useViewerGesture } from './useViewerGesture';
import { getViewerLayout } from './viewerGeometry';

export interface PhotoPagerProps {
  photos: readonly Photo[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Shows the photo at `index`, and holds only its two neighbours in memory. */
export default function PhotoPager({
  photos,
  index,
  onIndexChange,
  onClose,
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Size>(() =>
    Dimensions.get('window'),
  );
  const { width, height } = viewport;
  const currentPhoto = photos[index]!;
  const directionSign = use(DirectionContext) === 'rtl' ? -1 : 1;
  const pageOffset = directionSign * (width + SPACE.lg);
  const { gesture, zoom, scrollIndex } = useViewerGesture({
    photoId: currentPhoto.id,
    layout: getViewerLayout(currentPhoto, { width, height }),
    index,
    photoCount: photos.length,
    pageOffset,
    onIndexChange,
    onClose,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="photo-pager"
        collapsable={false}
        onLayout={event => setViewport(event.nativeEvent.layout)}
        style={styles.pager}
      >
        {photos.map(
          (photo, photoIndex) =>
            Math.abs(photoIndex - index) <= 1 && (
              <PhotoPage
                key={photo.id}
                photo={photo}
                label={t('photos.label', {
                  position: photoIndex + 1,
                  total: photos.length,
                })}
                index={photoIndex}
                isCurrent={photoIndex === index}
                pageOffset={pageOffset}
                scrollIndex={scrollIndex}
                zoom={zoom}
              />
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
