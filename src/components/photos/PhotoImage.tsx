import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getThumbnailUri, resolveLocalUri } from '../../photos/photoFiles';
import type { Photo } from '../../records/types';
import { SPACE } from '../../theme/tokens';
import { useAppStores } from '../appContext';
import AppIcon from '../controls/AppIcon';
import AppText from '../controls/AppText';

// The default disk cache would keep a second copy of each file, even of a deleted photo.
const IMAGE_PROPS = {
  thumbnail: { contentFit: 'cover', cachePolicy: 'memory' },
  // Downscaling to the view's size would blur a zoomed photo.
  full: { contentFit: 'contain', cachePolicy: 'none', allowDownscaling: false },
} satisfies Record<string, ImageProps>;

interface PhotoImageProps {
  photo: Photo;
  variant: keyof typeof IMAGE_PROPS;
  /** When absent, screen readers skip the image. */
  label?: string;
}

/**
 * Fills its parent with the photo, or with a placeholder when the file is not on this device.
 * Key it by `photo.localUri`, so that a file that failed to load is tried again after a download.
 */
export default function PhotoImage({
  photo: { id, localUri },
  variant,
  label,
}: PhotoImageProps): ReactElement {
  const { t } = useTranslation();
  const { account, services } = useAppStores();
  const { fileSystem } = services;
  const [isMissing, setIsMissing] = useState(false);
  const isThumbnail = variant === 'thumbnail';

  useEffect(() => {
    if (localUri === null) {
      account.getState().prioritizeDownload(id);
    }
  }, [account, id, localUri]);

  if (localUri === null || isMissing) {
    const message = isMissing ? t('photos.missing') : t('photos.notDownloaded');
    return (
      <View testID="photo-placeholder" style={styles.placeholder}>
        <AppIcon
          name={isMissing ? 'missingImage' : 'download'}
          color="onSurfaceVariant"
          size={isThumbnail ? 24 : 48}
        />
        {!isThumbnail && (
          <AppText color="onSurfaceVariant" style={styles.message}>
            {message}
          </AppText>
        )}
      </View>
    );
  }

  const path = resolveLocalUri(
    fileSystem,
    isThumbnail ? getThumbnailUri(localUri) : localUri,
  );
  return (
    <Image
      testID={`photo-${variant}`}
      source={{ uri: fileSystem.getFileUri(path) }}
      {...IMAGE_PROPS[variant]}
      accessible={label !== undefined}
      accessibilityLabel={label}
      accessibilityIgnoresInvertColors
      onError={() => setIsMissing(true)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, pointerEvents: 'none' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
  },
  message: { textAlign: 'center', paddingHorizontal: SPACE.xxl },
});
