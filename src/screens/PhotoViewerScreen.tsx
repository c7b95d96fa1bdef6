import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppStores } from '../components/appContext';
import PhotoPager from '../components/photos/viewer/PhotoPager';
import ViewerControls from '../components/photos/viewer/ViewerControls';
import type { ScreenProps } from '../navigation/routes';
import { getPhotos } from '../outline/traversal';
import { deletePhoto } from '../photos/photoCommands';
import { DARK_PALETTE } from '../theme/tokens';
import { PaletteContext } from '../theme/usePalette';

export default function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const { entryId, bulletId, photoId } = route.params;
  const { t } = useTranslation();
  const { editors, showToast } = useAppStores();
  // Only the Editor opens this screen, and it stays mounted below it.
  const [editor] = useState(() => editors.findEditor(entryId)!);
  const photos = useStore(editor.store, () =>
    getPhotos(editor.outline, bulletId),
  );
  const [selection, setSelection] = useState(() => ({
    photoId,
    index: photos.findIndex(({ id }) => id === photoId),
  }));
  // The selected photo stays while a sync changes the others. Once deleted, its neighbour is shown.
  const photo =
    photos.find(({ id }) => id === selection.photoId) ??
    photos[selection.index] ??
    photos.at(-1);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!photo && isFocused) {
      navigation.goBack();
    }
  }, [navigation, photo, isFocused]);

  const handleClose = (): void => navigation.goBack();
  const handleIndexChange = (index: number): void =>
    setSelection({ photoId: photos[index]!.id, index });
  const handleDelete = (id: string): void => {
    editor.applyEdit(deletePhoto(id));
    showToast(t('photos.deleted'));
  };

  return (
    <View onAccessibilityEscape={handleClose} style={styles.screen}>
      <StatusBar barStyle="light-content" />
      {photo && (
        <PaletteContext value={DARK_PALETTE}>
          <PhotoPager
            photos={photos}
            index={photos.indexOf(photo)}
            onIndexChange={handleIndexChange}
            onClose={handleClose}
          />
          <ViewerControls
            photos={photos}
            index={photos.indexOf(photo)}
            onIndexChange={handleIndexChange}
            onClose={handleClose}
            onDelete={() => handleDelete(photo.id)}
          />
        </PaletteContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
});
