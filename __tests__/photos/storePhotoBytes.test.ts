import { getLocalUri, getThumbnailUri } from '../../src/photos/photoFiles';
import { UnreadableImageError } from '../../src/photos/renderJpeg';
import { storePhotoBytes } from '../../src/photos/storePhotoBytes';
import { createId } from '../../src/records/factories';
import {
  listExpectedPaths,
  listFilePaths,
  readStoredImage,
} from '../../test/photos/album';
import {
  failFileWrite,
  recordStorageSnapshots,
} from '../../test/photos/fileFaults';
import { createTestDevice } from '../../test/testDevice';
import { encodeTestImage } from '../../test/testImages';

const IMAGE = { width: 1600, height: 1200, label: 'first' };
const OTHER_IMAGE = { ...IMAGE, label: 'other' };
const id = createId();
const localUri = getLocalUri(id);
let device;

function storeImage(image) {
  return storePhotoBytes(device.services, id, encodeTestImage(image));
}

/** The distinct contents of the photo's file after a kill at each step of storing `image`. */
async function listContentsAfterKills(image) {
  const createKilledDevices = recordStorageSnapshots(device);
  await storeImage(image);
  const labels = (await createKilledDevices()).map(killedDevice =>
    killedDevice.files.has(`/documents/${localUri}`)
      ? readStoredImage(killedDevice, localUri).label
      : null,
  );
  return [...new Set(labels)];
}

beforeEach(async () => {
  device = await createTestDevice();
});

it('stores the unchanged bytes, a thumbnail and no other file', async () => {
  expect(await storeImage(IMAGE)).toBe(localUri);

  expect(readStoredImage(device, localUri)).toEqual(IMAGE);
  expect(readStoredImage(device, getThumbnailUri(localUri)).height).toBe(216);
  expect(listFilePaths(device)).toEqual(listExpectedPaths([{ id }]));
});

it('keeps the later of two concurrent writes', async () => {
  await Promise.all([storeImage(IMAGE), storeImage(OTHER_IMAGE)]);

  expect(readStoredImage(device, localUri)).toEqual(OTHER_IMAGE);
});

it('never leaves an incomplete file at localUri', async () => {
  expect(await listContentsAfterKills(IMAGE)).toEqual([null, 'first']);
});

it('never removes the file while storing the same bytes again', async () => {
  await storeImage(IMAGE);

  expect(await listContentsAfterKills(IMAGE)).toEqual(['first']);
});

it('keeps the stored files when bytes cannot be decoded', async () => {
  await storeImage(IMAGE);

  await expect(
    storePhotoBytes(device.services, id, Uint8Array.of(1, 2, 3)),
  ).rejects.toThrow(UnreadableImageError);

  expect(readStoredImage(device, localUri)).toEqual(IMAGE);
  expect(listFilePaths(device)).toEqual(listExpectedPaths([{ id }]));
});

it('keeps the stored file when the disk is full', async () => {
  await storeImage(IMAGE);
  failFileWrite(device, 1);

  await expect(storeImage(OTHER_IMAGE)).rejects.toThrow('ENOSPC');

  expect(readStoredImage(device, localUri)).toEqual(IMAGE);
});
