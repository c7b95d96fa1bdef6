import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_PHOTOS_PER_BULLET } from '../../../protocol/limits';
import { THUMBNAIL_HEIGHT } from '../../photos/photoSizes';
import type { Photo } from '../../records/types';
import {
  RADIUS,
  SPACE,
  TOUCH_TARGET_SIZE,
  type Palette,
} from '../../theme/tokens';
import { usePalette, useStyles } from '../../theme/usePalette';
import { useAppStores } from '../appContext';
import AppIcon from '../controls/AppIcon';
import Touchable from '../controls/Touchable';
import { useEditor } from '../editor/editorContext';
import Thumbnail from './Thumbnail';

interface PhotoTilesProps {
  bulletId: string;
  photos: readonly Photo[];
  pendingCount: number;
}

/** The tiles wrap, because scrolling them sideways would compete with swipe and drag. */
export default function PhotoTiles({
  bulletId,
  photos,
  pendingCount,
}: PhotoTilesProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const editor = useEditor();
  const { addPhotos } = useAppStores().photos.getState();
  return (
    <View testID="photo-strip" style={styles.strip}>
      {photos.map((photo, index) => (
        <Thumbnail
          key={photo.id}
          photo={photo}
          label={t('photos.label', {
            position: index + 1,
            total: photos.length,
          })}
        />
      ))}
      {Array.from({ length: pendingCount }, (_, index) => (
        <View
          key={index}
          accessible
          role="progressbar"
          aria-label={t('photos.adding')}
          style={[styles.tile, styles.pendingTile]}
        >
          <ActivityIndicator aria-hidden color={palette.primary} />
        </View>
      ))}
      {photos.length + pendingCount < MAX_PHOTOS_PER_BULLET && (
        <Touchable
          aria-label={t('photos.add')}
          onPress={() => void addPhotos(editor, bulletId)}
          style={styles.tile}
        >
          <AppIcon name="add" color="onSurfaceVariant" size={20} />
        </Touchable>
      )}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACE.sm,
      paddingBottom: SPACE.sm,
    },
    tile: {
      width: TOUCH_TARGET_SIZE,
      maxWidth: '100%',
      height: THUMBNAIL_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.thumbnail,
      backgroundColor: palette.surfaceVariant,
    },
    pendingTile: { width: THUMBNAIL_HEIGHT },
  });
