import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import type { StackNavigation } from '../../navigation/routes';
import { THUMBNAIL_HEIGHT } from '../../photos/photoSizes';
import type { Photo } from '../../records/types';
import {
  FLOATING_SHADOW,
  RADIUS,
  SPACE,
  TOUCH_TARGET_SIZE,
  type Palette,
} from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { useAppStores } from '../appContext';
import AppIcon from '../controls/AppIcon';
import Touchable from '../controls/Touchable';
import { useEditor } from '../editor/editorContext';
import { LONG_PRESS_DELAY_MS } from '../editor/rowMetrics';
import PhotoImage from './PhotoImage';

const MAX_WIDTH = 3 * THUMBNAIL_HEIGHT;

interface ThumbnailProps {
  photo: Photo;
  label: string;
}

/** A `Pressable` that has a long-press handler does not report that touch as a press. */
function ignoreLongPress(): void {}

function Thumbnail({ photo, label }: ThumbnailProps): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useNavigation<StackNavigation>();
  const { t } = useTranslation();
  const { account } = useAppStores();
  const { inputs, outline } = useEditor();
  const hasUploadFailed = photo.uploadState === 'failed';
  // The photo and its retry button each need a touch target.
  const minWidth = (hasUploadFailed ? 2 : 1) * TOUCH_TARGET_SIZE;
  const naturalWidth = (THUMBNAIL_HEIGHT * photo.width) / photo.height;
  const width = clamp(Math.round(naturalWidth), minWidth, MAX_WIDTH);

  const handlePress = (): void => {
    inputs.clearFocus();
    Keyboard.dismiss();
    navigation.navigate('PhotoViewer', {
      entryId: outline.entry.id,
      bulletId: photo.bulletId,
      photoId: photo.id,
    });
  };

  return (
    <View style={[styles.frame, { width }]}>
      <Touchable
        aria-label={label}
        onPress={handlePress}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={ignoreLongPress}
        style={[StyleSheet.absoluteFill, styles.photo]}
      >
        <PhotoImage key={photo.localUri} photo={photo} variant="thumbnail" />
      </Touchable>
      {hasUploadFailed && (
        <Touchable
          aria-label={t('photos.retryUpload')}
          onPress={() => account.getState().retryUpload(photo.id)}
          style={styles.retryButton}
        >
          <View style={styles.retryBadge}>
            <AppIcon name="retry" color="error" size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

export default memo(Thumbnail);

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      maxWidth: '100%',
      height: THUMBNAIL_HEIGHT,
      alignItems: 'flex-end',
    },
    photo: {
      borderRadius: RADIUS.thumbnail,
      // Separates a photo from a surface of the same colour.
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.outlineVariant,
      backgroundColor: palette.surfaceVariant,
    },
    retryButton: {
      width: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      alignItems: 'flex-end',
      padding: SPACE.xs,
      borderRadius: RADIUS.thumbnail,
    },
    retryBadge: {
      padding: SPACE.sm,
      borderRadius: RADIUS.control,
      backgroundColor: palette.surface,
      boxShadow: FLOATING_SHADOW,
    },
  });
