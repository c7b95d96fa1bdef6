import { removeUnreferencedFiles } from '../../src/photos/removeUnreferencedFiles';
import {
  createImages,
  listExpectedPaths,
  listFilePaths,
} from '../../test/photos/album';
import {
  failFileWrite,
  recordStorageSnapshots,
} from '../../test/photos/fileFaults';
import {
  openPhotoEditor,
  readStoredLabels,
  selectLivePhotos,
} from '../../test/photos/openPhotoEditor';
import { loadTestStores } from '../../test/testDevice';

const NOT_SAVED_MESSAGE =
  '1 photo wasn’t added. Free up some storage and try again.';

describe('after a kill at each step of an import', () => {
  let killedDevices;

  beforeEach(async () => {
    const { device, addPhotos } = await openPhotoEditor();
    const createKilledDevices = recordStorageSnapshots(device);
    await addPhotos(createImages(2));
    killedDevices = await createKilledDevices();
  });

  it('every committed record has its complete file', async () => {
    const labels = await Promise.all(killedDevices.map(readStoredLabels));

    expect([...new Set(labels.map(String))]).toEqual(['', '1', '1,2']);
  });

  it('clean-up leaves exactly the files of the committed records', async () => {
    for (const device of killedDevices) {
      const { database, services } = await loadTestStores(device);

      await removeUnreferencedFiles(services.fileSystem, database, () => []);

      expect(listFilePaths(device, '/documents')).toEqual(
        listExpectedPaths(await selectLivePhotos(device)),
      );
    }
  });

  it('another photo can be added', async () => {
    for (const device of killedDevices) {
      const { length: photoCount } = await selectLivePhotos(device);
      const { addPhotos } = await openPhotoEditor(device);

      await addPhotos(createImages(1));

      expect(await readStoredLabels(device)).toHaveLength(photoCount + 1);
    }
  });
});

describe('on a full disk', () => {
  it.each([
    ['creating the directory', 0],
    ['writing the photo', 1],
    ['writing the thumbnail', 2],
    ['moving the thumbnail', 3],
    ['moving the photo', 4],
  ])(
    'a failure in %s is reported and leaves only the other photo',
    async (_, failingIndex) => {
      const { device, addPhotos, readToast } = await openPhotoEditor();
      failFileWrite(device, failingIndex);

      await addPhotos(createImages(2));

      expect(readToast()).toBe(NOT_SAVED_MESSAGE);
      expect(await readStoredLabels(device)).toEqual(['2']);
      expect(listFilePaths(device)).toEqual(
        listExpectedPaths(await selectLivePhotos(device)),
      );
    },
  );

  it.each([0, 10])(
    'a JPEG that the encoder silently truncates to %i bytes is refused',
    async byteCount => {
      const { device, addPhotos, readToast } = await openPhotoEditor();
      const { fileSystem } = device.services;
      const { writeBytes } = fileSystem;
      fileSystem.writeBytes = (path, bytes) =>
        writeBytes(path, bytes.slice(0, byteCount));

      await addPhotos(createImages(1));

      expect(readToast()).toBe(NOT_SAVED_MESSAGE);
      expect(listFilePaths(device)).toEqual([]);
    },
  );

  it('a photo whose record cannot be written keeps its file until there is space', async () => {
    const { device, stores, addPhotos } = await openPhotoEditor();
    const { database, services } = stores;
    const executeBatch = jest
      .spyOn(device.connection, 'executeBatch')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    await addPhotos(createImages(1));

    await expect(
      removeUnreferencedFiles(services.fileSystem, database, () => []),
    ).rejects.toThrow('SQLITE_FULL');
    executeBatch.mockRestore();
    await database.flushChanges();

    expect(await readStoredLabels(device)).toEqual(['1']);
  });
});
