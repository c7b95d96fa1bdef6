import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { getPhotos } from '../../outline/traversal';
import { useAppStores } from '../appContext';
import { useEditorValue } from '../editor/editorContext';
import PermissionDialog from './PermissionDialog';
import PhotoTiles from './PhotoTiles';

function PhotoStrip({ bulletId }: { bulletId: string }): ReactElement {
  const photoStore = useAppStores().photos;
  const photos = useEditorValue((_, outline) => getPhotos(outline, bulletId));
  const pendingCount = useStore(
    photoStore,
    state => state.pendingCounts[bulletId] ?? 0,
  );
  const isDenied = useStore(
    photoStore,
    state => state.deniedBulletId === bulletId,
  );
  return (
    <>
      {photos.length + pendingCount > 0 && (
        <PhotoTiles
          bulletId={bulletId}
          photos={photos}
          pendingCount={pendingCount}
        />
      )}
      {isDenied && <PermissionDialog />}
    </>
  );
}

/** A keystroke renders the row, but not its strip. */
export default memo(PhotoStrip);
