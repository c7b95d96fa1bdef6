import { selectRecords } from '../../src/database/recordSql';
import { createId } from '../../src/records/factories';
import { waitForPendingWork } from '../sync/testClock';
import {
  createTestDevice,
  loadTestStores,
  type TestDevice,
} from '../testDevice';
import { readStoredImage, selectInAlbum, type PickedFile } from './album';

/** The committed photos that are not deleted, in display order. */
export function selectLivePhotos({ connection }: TestDevice) {
  return selectRecords(
    connection.runQuery,
    'photos',
    'WHERE NOT deleted ORDER BY "order"',
  );
}

export async function readStoredLabels(device: TestDevice) {
  const photos = await selectLivePhotos(device);
  return photos.map(photo => readStoredImage(device, photo.localUri!).label);
}

/** Loads the stores, with no screens, and opens a new entry that has one empty bullet. */
export async function openPhotoEditor(existingDevice?: TestDevice) {
  const device = existingDevice ?? (await createTestDevice());
  const stores = await loadTestStores(device);
  const entryId = createId();
  const editor = stores.editors.openNewEntry(entryId);
  const bulletId = editor.outline.rootNodes[0]!.bullet.id;
  await stores.database.flushChanges();
  return {
    device,
    stores,
    editor,
    entryId,
    bulletId,
    /** Picks `files` for the bullet, and runs the import until it ends or is paused. */
    addPhotos: async (files: PickedFile[]) => {
      const pickImages = selectInAlbum(device, files);
      void stores.photos.getState().addPhotos(editor, bulletId);
      await waitForPendingWork();
      return pickImages;
    },
    readToast: () => stores.toasts.getState().toast?.message,
  };
}
