import { selectRecordsById } from '../../src/database/recordSql';
import { deletePhoto } from '../../src/photos/photoCommands';
import { CLEAN_UP_DELAY_MS } from '../../src/photos/startFileCleanUp';
import { storePhotoBytes } from '../../src/photos/storePhotoBytes';
import { createId } from '../../src/records/factories';
import {
  CAMERA_IMAGE,
  listExpectedPaths,
  listFilePaths,
  pauseDecoding,
} from '../../test/photos/album';
import {
  openPhotoEditor,
  selectLivePhotos,
} from '../../test/photos/openPhotoEditor';
import {
  advanceClock,
  installFakeClock,
  waitForPendingWork,
} from '../../test/sync/testClock';
import { encodeTestImage } from '../../test/testImages';

const ORPHAN_PATH = '/documents/photos/orphan.jpg';
const JPEG_BYTES = encodeTestImage(CAMERA_IMAGE);

/** An open entry with one photo, after the clean-up that follows launch. */
async function openEntryWithPhoto() {
  const context = await openPhotoEditor();
  context.stores.photos.getState().startCleanUp();
  await context.addPhotos([CAMERA_IMAGE]);
  await advanceClock(CLEAN_UP_DELAY_MS);
  const [photo] = await selectLivePhotos(context.device);
  return { ...context, photo };
}

async function closeEntryWithDeletedPhoto() {
  const context = await openEntryWithPhoto();
  context.editor.applyEdit(deletePhoto(context.photo.id));
  await advanceClock(CLEAN_UP_DELAY_MS);
  context.editor.close();
  return context;
}

async function launchWithOrphanFile() {
  const { device, stores } = await openPhotoEditor();
  device.files.set('/documents/photos', null).set(ORPHAN_PATH, [JPEG_BYTES]);
  return { device, stopCleanUp: stores.photos.getState().startCleanUp() };
}

beforeEach(installFakeClock);

it('deletes a file with no record only after the start-up delay', async () => {
  const { device } = await launchWithOrphanFile();

  await advanceClock(CLEAN_UP_DELAY_MS - 1);
  expect(listFilePaths(device)).toEqual([ORPHAN_PATH]);

  await advanceClock(1);
  expect(listFilePaths(device)).toEqual([]);
});

it('deletes nothing once it is stopped', async () => {
  const { device, stopCleanUp } = await launchWithOrphanFile();

  stopCleanUp();
  device.setForeground(true);
  await advanceClock(CLEAN_UP_DELAY_MS);

  expect(listFilePaths(device)).toEqual([ORPHAN_PATH]);
});

it('repeats a failed run when the app returns to the foreground', async () => {
  const { device } = await launchWithOrphanFile();
  jest
    .spyOn(device.services.fileSystem, 'deletePath')
    .mockRejectedValueOnce(new Error('EIO'));
  await advanceClock(CLEAN_UP_DELAY_MS);

  device.setForeground(true);
  await advanceClock(CLEAN_UP_DELAY_MS);

  expect(listFilePaths(device)).toEqual([]);
});

it.each([
  [
    'an undo step',
    ({ editor, photo }) => editor.applyEdit(deletePhoto(photo.id)),
  ],
  ['a redo step', ({ editor }) => editor.undoEdit()],
  [
    'a restorable entry',
    ({ editor, stores, entryId }) => {
      editor.close();
      return stores.entryActions.deleteEntry(entryId);
    },
  ],
])('keeps the files that %s needs', async (_, removePhoto) => {
  const context = await openEntryWithPhoto();
  const { device, photo } = context;

  await removePhoto(context);
  device.setForeground(true);
  await advanceClock(CLEAN_UP_DELAY_MS);

  expect(listFilePaths(device)).toEqual(listExpectedPaths([photo]));
});

it('deletes the files of a deleted photo once its entry is closed', async () => {
  const { device } = await closeEntryWithDeletedPhoto();

  await advanceClock(CLEAN_UP_DELAY_MS);

  expect(listFilePaths(device)).toEqual([]);
});

it('clears the localUri of a tombstone, and no other field', async () => {
  const { device, photo } = await closeEntryWithDeletedPhoto();
  const selectPhotos = () =>
    selectRecordsById(device.connection.runQuery, 'photos', [photo.id]);
  const [tombstone] = await selectPhotos();

  await advanceClock(CLEAN_UP_DELAY_MS);

  expect(await selectPhotos()).toEqual([{ ...tombstone, localUri: null }]);
});

it('deletes the files of a photo that is deleted outside the Editor', async () => {
  const { device, stores, editor, photo } = await openEntryWithPhoto();
  editor.close();

  stores.database.saveChanges({
    photos: [{ before: photo, after: { ...photo, deleted: true } }],
  });
  await advanceClock(CLEAN_UP_DELAY_MS);

  expect(listFilePaths(device)).toEqual([]);
});

it('keeps restored files whose record is still a tombstone', async () => {
  const { device, photo } = await closeEntryWithDeletedPhoto();

  await storePhotoBytes(device.services, photo.id, JPEG_BYTES);
  await advanceClock(CLEAN_UP_DELAY_MS);

  expect(listFilePaths(device)).toEqual(listExpectedPaths([photo]));
});

it('waits for a download in progress and keeps its files', async () => {
  const { device } = await launchWithOrphanFile();
  const id = createId();
  const resumeDecoding = pauseDecoding(device);
  void storePhotoBytes(device.services, id, JPEG_BYTES);

  await advanceClock(CLEAN_UP_DELAY_MS);
  resumeDecoding();
  await waitForPendingWork();

  expect(listFilePaths(device)).toEqual(listExpectedPaths([{ id }]));
});

it('keeps a photo that is restored and closed while the query runs', async () => {
  const { device, editor, photo } = await openEntryWithPhoto();
  editor.applyEdit(deletePhoto(photo.id));
  const { runQuery } = device.connection;
  jest.spyOn(device.connection, 'runQuery').mockImplementationOnce(sql => {
    editor.undoEdit();
    editor.close();
    return runQuery(sql);
  });

  await advanceClock(CLEAN_UP_DELAY_MS);

  expect(await selectLivePhotos(device)).toMatchObject([
    { localUri: photo.localUri },
  ]);
  expect(listFilePaths(device)).toEqual(listExpectedPaths([photo]));
});
