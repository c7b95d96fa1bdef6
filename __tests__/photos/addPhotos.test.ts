import { deleteSubtree } from '../../src/outline/deleteCommands';
import { getPhotos } from '../../src/outline/traversal';
import { getThumbnailUri } from '../../src/photos/photoFiles';
import { moveBulletToEntry } from '../../src/stores/editor/editorActions';
import {
  CAMERA_IMAGE,
  createImages,
  listExpectedPaths,
  listFilePaths,
  pauseDecoding,
  readStoredImage,
  selectInAlbum,
} from '../../test/photos/album';
import {
  openPhotoEditor,
  readStoredLabels,
  selectLivePhotos,
} from '../../test/photos/openPhotoEditor';
import { storeEntry } from '../../test/storeEntry';
import { waitForPendingWork } from '../../test/sync/testClock';
import { encodeTestImage } from '../../test/testImages';

/** Opens an entry whose bullet has `files` in progress until `finishImport` is called. */
async function startPausedImport(files) {
  const context = await openPhotoEditor();
  const resumeDecoding = pauseDecoding(context.device);
  await context.addPhotos(files);
  const finishImport = () => {
    resumeDecoding();
    return waitForPendingWork();
  };
  return { ...context, finishImport };
}

describe('processing', () => {
  it.each([
    ['a landscape photo', [8000, 6000], [1600, 1200], [288, 216]],
    ['a portrait photo', [3000, 4000], [1200, 1600], [216, 288]],
    ['a panorama', [16000, 2000], [1600, 200], [1600, 200]],
    ['a long screenshot', [1000, 16000], [100, 1600], [100, 1600]],
    ['a small photo', [800, 600], [800, 600], [288, 216]],
    ['one pixel', [1, 1], [1, 1], [1, 1]],
  ])(
    'stores %s of %j at %j, with a thumbnail of %j',
    async (_, [width, height], photoSize, thumbnailSize) => {
      const { device, addPhotos } = await openPhotoEditor();

      await addPhotos([{ width, height }]);

      const [photo] = await selectLivePhotos(device);
      const sizes = [
        photo,
        readStoredImage(device, photo.localUri),
        readStoredImage(device, getThumbnailUri(photo.localUri)),
      ].map(image => [image.width, image.height]);
      expect(sizes).toEqual([photoSize, photoSize, thumbnailSize]);
    },
  );

  it('writes a record for a JPEG of quality 0.7 under a relative path', async () => {
    const { device, bulletId, addPhotos } = await openPhotoEditor();

    await addPhotos([CAMERA_IMAGE]);

    const [photo] = await selectLivePhotos(device);
    expect(photo).toMatchObject({
      bulletId,
      localUri: `photos/${photo.id}.jpg`,
      bytes: device.files.get(`/documents/${photo.localUri}`)[0].length,
      uploadState: 'none',
      remoteKey: null,
    });
    expect(readStoredImage(device, photo.localUri).quality).toBe(0.7);
  });

  it('keeps the order of overlapping selections', async () => {
    const { device, addPhotos, finishImport } = await startPausedImport(
      createImages(3),
    );

    await addPhotos([{ ...CAMERA_IMAGE, label: 'later' }]);
    await finishImport();

    expect(await readStoredLabels(device)).toEqual(['1', '2', '3', 'later']);
  });

  it('holds one decoded image at a time', async () => {
    const { device, addPhotos } = await openPhotoEditor();
    const { decodeImage } = device.services;
    const events = [];
    device.services.decodeImage = async uri => {
      events.push('decode');
      return {
        ...(await decodeImage(uri)),
        release: () => events.push('release'),
      };
    };

    await addPhotos(createImages(10));

    expect(events).toEqual(Array(20).fill(['decode', 'release']).flat());
  });
});

describe('the picker', () => {
  it('changes nothing when it is cancelled', async () => {
    const { editor, addPhotos, readToast } = await openPhotoEditor();

    await addPhotos([]);

    expect(editor.store.getState().canUndo).toBe(false);
    expect(readToast()).toBeUndefined();
  });

  it('opens once for a double tap', async () => {
    const { device, stores, editor, bulletId } = await openPhotoEditor();
    const pickImages = selectInAlbum(device, []);
    const { addPhotos } = stores.photos.getState();

    await Promise.all([
      addPhotos(editor, bulletId),
      addPhotos(editor, bulletId),
    ]);

    expect(pickImages).toHaveBeenCalledTimes(1);
  });

  async function failPicker() {
    const context = await openPhotoEditor();
    const { device, stores, editor, bulletId } = context;
    device.services.pickImages = () => Promise.reject(new Error('no activity'));
    await stores.photos.getState().addPhotos(editor, bulletId);
    return context;
  }

  it('reports a failure', async () => {
    const { readToast } = await failPicker();

    expect(readToast()).toBe('Couldn’t get photos from your album. Try again.');
  });

  it('opens again after a failure', async () => {
    const { addPhotos } = await failPicker();

    expect(await addPhotos([])).toHaveBeenCalled();
  });

  it('counts photos in progress towards its maxCount', async () => {
    const { addPhotos } = await startPausedImport(createImages(7));

    expect(await addPhotos([])).toHaveBeenCalledWith(3);
  });

  it('has the files past maxCount reported and deleted', async () => {
    const { device, addPhotos, readToast } = await openPhotoEditor();

    await addPhotos(createImages(12));

    const photos = await selectLivePhotos(device);
    expect(photos).toHaveLength(10);
    expect(listFilePaths(device)).toEqual(listExpectedPaths(photos));
    expect(readToast()).toBe(
      '2 photos weren’t added. A bullet holds up to 10 photos.',
    );
  });

  it.each([
    ['missing', null],
    ['empty', new Uint8Array()],
    ['truncated', encodeTestImage(CAMERA_IMAGE).slice(0, 12)],
  ])('has its other photos added when one file is %s', async (_, badFile) => {
    const { device, addPhotos, readToast } = await openPhotoEditor();
    const [first, second] = createImages(2);

    await addPhotos([first, badFile, second]);

    expect(await readStoredLabels(device)).toEqual(['1', '2']);
    expect(listFilePaths(device)).toHaveLength(4);
    expect(readToast()).toMatch(/^1 photo wasn’t added. It’s damaged/);
  });
});

describe('while photos are in progress', () => {
  it('drops them when their bullet is deleted', async () => {
    const { device, editor, bulletId, finishImport, readToast } =
      await startPausedImport(createImages(2));

    editor.runCommand(deleteSubtree, bulletId);
    await finishImport();

    expect(await selectLivePhotos(device)).toEqual([]);
    expect(listFilePaths(device)).toEqual([]);
    expect(readToast()).toBe(
      '2 photos weren’t added. Their bullet was deleted.',
    );
  });

  it('does not restore an entry that the user deletes', async () => {
    const { device, stores, editor, entryId, finishImport } =
      await startPausedImport(createImages(1));
    editor.applyEdit({ title: 'Trip' });
    editor.close();

    await stores.entryActions.deleteEntry(entryId);
    await finishImport();

    expect(await stores.editors.openEntry(entryId)).toBeNull();
    expect(listFilePaths(device)).toEqual([]);
  });

  it('adds them to a bullet that moves to another entry', async () => {
    const { device, stores, editor, bulletId, finishImport } =
      await startPausedImport(createImages(2));
    const { entry } = await storeEntry(device, 'Other');

    await moveBulletToEntry(stores, editor, bulletId, entry.id);
    await finishImport();

    const { outline } = await stores.editors.openEntry(entry.id);
    expect(getPhotos(outline, bulletId)).toHaveLength(2);
  });

  it('keeps an otherwise empty entry that is closed', async () => {
    const { stores, editor, entryId, bulletId, finishImport } =
      await startPausedImport(createImages(2));

    editor.close();
    await finishImport();

    expect(stores.editors.findEditor(entryId)).toBeUndefined();
    const { outline } = await stores.editors.openEntry(entryId);
    expect(getPhotos(outline, bulletId)).toHaveLength(2);
  });

  it('discards a closed, empty entry once all of them have failed', async () => {
    const { stores, editor, entryId, finishImport } = await startPausedImport([
      null,
    ]);

    editor.close();
    await finishImport();

    expect(await stores.editors.openEntry(entryId)).toBeNull();
  });

  it('makes each an undo step of an entry that is opened again', async () => {
    const { stores, editor, entryId, bulletId, finishImport } =
      await startPausedImport(createImages(3));
    editor.close();
    const reopenedEditor = await stores.editors.openEntry(entryId);

    await finishImport();
    reopenedEditor.undoEdit();

    expect(getPhotos(reopenedEditor.outline, bulletId)).toHaveLength(2);
    expect(stores.editors.findEditor(entryId)).toBe(reopenedEditor);
  });

  it('keeps an entry that is opened again, emptied and closed', async () => {
    const { device, stores, editor, entryId, finishImport } =
      await startPausedImport(createImages(1));
    editor.applyEdit({ title: 'Trip' });
    editor.close();
    const reopenedEditor = await stores.editors.openEntry(entryId);

    reopenedEditor.applyEdit({ title: '' });
    reopenedEditor.close();
    await finishImport();

    expect(await readStoredLabels(device)).toEqual(['1']);
  });
});
