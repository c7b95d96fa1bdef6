import { unzipSync, zipSync } from 'fflate';
import {
  createBulletTombstone,
  createEntryTombstone,
  createId,
} from '../../src/records/factories';
import { GARDEN_OUTLINE, loadGardenApp } from '../../test/formats/gardenApp';
import {
  importOnEmptyDevice,
  loadTransferApp,
  PICKED_PATH,
  readDeviceContent,
} from '../../test/formats/transferDevice';

describe('a file with ids', () => {
  it('adds nothing on the second import', async () => {
    const backup = await (await loadGardenApp()).createBackup();
    const target = await importOnEmptyDevice(backup);
    const expectedContent = await readDeviceContent(target.device);

    expect(await target.importFile(backup)).toMatchObject({
      summary: {
        entryCount: 0,
        bulletCount: 0,
        photoCount: 0,
        unchangedEntryCount: 1,
      },
    });
    expect(await readDeviceContent(target.device)).toEqual(expectedContent);
  });

  it('keeps an edit that is newer than the file', async () => {
    const { seedsBullet: before, ...app } = await loadGardenApp();
    const backup = await app.createBackup();
    app.stores.database.saveChanges({
      bullets: [{ before, after: { ...before, text: 'Bulbs' } }],
    });

    await app.importFile(backup);

    expect(await app.readEntries()).toEqual([
      expect.stringMatching(/- Bulbs$/),
    ]);
  });

  it('applies an edit that is newer than the device', async () => {
    const { seedsBullet: before, ...source } = await loadGardenApp();
    const target = await importOnEmptyDevice(await source.createBackup());
    source.stores.database.saveChanges({
      bullets: [
        { before, after: { ...before, text: `${before.text} and bulbs` } },
      ],
    });

    const result = await target.importFile(await source.createBackup());

    expect(result).toMatchObject({
      summary: { bulletCount: 1, updatedEntryCount: 1 },
    });
    expect(await target.readEntries()).toEqual(await source.readEntries());
  });

  it('adds no photo to a bullet that was deleted later', async () => {
    const { seedsBullet: before, ...source } = await loadGardenApp();
    const target = await importOnEmptyDevice((await source.exportAll()).json);
    target.stores.database.saveChanges({
      bullets: [{ before, after: createBulletTombstone(before) }],
    });

    await target.importFile(await source.createBackup());

    expect(await target.readEntries()).toEqual([
      'Garden\n- Fence >\n  - [x] Stain',
    ]);
  });

  it('leaves an entry in Recently deleted and counts it', async () => {
    const app = await loadGardenApp();
    const backup = await app.createBackup();
    await app.stores.entryActions.deleteEntry(app.entry.id);

    expect(await app.importFile(backup)).toMatchObject({
      summary: { deletedEntryCount: 1 },
    });
    expect(await app.readEntries()).toEqual([]);
  });

  it('restores a purged entry as a version later than its tombstone', async () => {
    const { entry, bullets, photo, ...app } = await loadGardenApp();
    const backup = await app.createBackup();
    app.stores.database.saveChanges({
      entries: [{ before: entry, after: createEntryTombstone(entry) }],
      bullets: bullets.map(before => ({
        before,
        after: createBulletTombstone(before),
      })),
      photos: [{ before: photo, after: { ...photo, deleted: true } }],
    });
    const [tombstone] = app.stores.database.listUnsavedRecords().entries;

    expect(await app.importFile(backup)).toMatchObject({
      summary: { entryCount: 1, bulletCount: 3, photoCount: 1 },
    });
    expect(await app.readEntries()).toEqual([`Garden\n${GARDEN_OUTLINE}`]);
    const [outline] = await app.listOutlines();
    expect(Date.parse(outline!.entry.updatedAt)).toBeGreaterThan(
      Date.parse(tombstone!.updatedAt),
    );
  });

  it('counts the photos of a JSON export as missing', async () => {
    const source = await loadGardenApp();
    const target = await importOnEmptyDevice((await source.exportAll()).json);

    expect(target.result).toMatchObject({
      summary: { photoCount: 0, missingPhotoCount: 1 },
    });
  });

  it('adds the photos that a JSON export lacked from the backup', async () => {
    const source = await loadGardenApp();
    const target = await importOnEmptyDevice((await source.exportAll()).json);

    await target.importFile(await source.createBackup());

    expect(await readDeviceContent(target.device)).toEqual(
      await readDeviceContent(source.device),
    );
  });

  it('gives a photo that was never downloaded its file', async () => {
    const app = await loadGardenApp();
    const backup = await app.createBackup();
    const expectedContent = await readDeviceContent(app.device);
    app.device.sqlite.run('UPDATE photos SET localUri = NULL');
    await app.device.services.fileSystem.deletePath('/documents/photos');

    await app.importFile(backup);

    expect(await readDeviceContent(app.device)).toEqual(expectedContent);
  });

  it('drops the upload state of the exporting account', async () => {
    const source = await loadGardenApp();
    source.device.sqlite.run(
      `UPDATE photos SET remoteKey = id, uploadState = 'done'`,
    );

    const target = await importOnEmptyDevice(await source.createBackup());

    expect((await readDeviceContent(target.device)).photos).toMatchObject([
      { remoteKey: null, uploadState: 'none' },
    ]);
  });

  it('marks the records of a signed-in device for sync', async () => {
    const backup = await (await loadGardenApp()).createBackup();
    const { device, importFile } = await loadTransferApp();
    device.sqlite.run('UPDATE device SET ownerId = ?', [createId()]);

    await importFile(backup);

    const rows = await device.connection.runQuery(
      'SELECT syncState FROM entries UNION SELECT syncState FROM bullets UNION SELECT syncState FROM photos',
    );
    expect(rows).toEqual([{ syncState: 'pending' }]);
  });

  it("notifies the subscribers with the source 'user'", async () => {
    const backup = await (await loadGardenApp()).createBackup();
    const { stores, importFile } = await loadTransferApp();
    const listener = jest.fn();
    stores.database.subscribeToRecords(listener);

    await importFile(backup);

    expect(listener).toHaveBeenCalledWith(expect.anything(), 'user');
  });
});

describe('a backup that was compressed again', () => {
  it.each([
    ['Finder', (path: string) => `Backup copy/${path}`],
    ['Windows', (path: string) => `Backup\\${path.replace('/', '\\')}`],
  ])('restores everything from %s', async (_, convertPath) => {
    const source = await loadGardenApp();
    const members = Object.entries(
      unzipSync((await source.createBackup()).content),
    );
    const content = zipSync(
      Object.fromEntries(
        members.flatMap(([path, bytes]) => [
          [`__MACOSX/._${path}`, new Uint8Array(4)],
          [convertPath(path), bytes],
        ]),
      ),
    );

    const target = await importOnEmptyDevice({ name: 'Archive.ZIP', content });

    expect(await readDeviceContent(target.device)).toEqual(
      await readDeviceContent(source.device),
    );
  });
});

describe('a backup with a corrupt photo', () => {
  const expectedResult = {
    summary: { bulletCount: 3, photoCount: 0, missingPhotoCount: 1 },
  };

  it('counts a photo whose checksum differs', async () => {
    const { name, content } = await (await loadGardenApp()).createBackup();
    content.write('LABEL', content.indexOf('label'));

    expect((await importOnEmptyDevice({ name, content })).result).toMatchObject(
      expectedResult,
    );
  });

  it('counts a photo that cannot be decoded', async () => {
    const source = await loadGardenApp();
    const content = zipSync({
      ...unzipSync((await source.createBackup()).content),
      [`photos/${source.photo.id}.jpg`]: Uint8Array.of(0xff, 0xd8, 0xff, 0),
    });

    expect(
      (await importOnEmptyDevice({ name: '', content })).result,
    ).toMatchObject(expectedResult);
  });
});

describe('a file with no ids', () => {
  it('adds nothing on the second import', async () => {
    const file = { name: 'Trip.md', content: '- a\n  - [x] b' };
    const app = await importOnEmptyDevice(file);

    await app.importFile(file);

    expect(await app.readEntries()).toHaveLength(1);
  });

  it('adds changed content as a new entry', async () => {
    const app = await importOnEmptyDevice({ name: 'Trip.md', content: '- a' });

    await app.importFile({ name: 'Trip.md', content: '- b' });

    expect((await app.readEntries()).sort()).toEqual([
      'Trip\n- a',
      'Trip\n- b',
    ]);
  });

  it('keeps two equal entries of one file', async () => {
    const app = await importOnEmptyDevice({ name: 'a.txt', content: 'A\n• a' });

    await app.importFile({ name: 'a.txt', content: 'A\n• a\n\nA\n• a' });

    expect(await app.readEntries()).toEqual(['A\n- a', 'A\n- a']);
  });

  it('adds nothing from the text export of the same device', async () => {
    const app = await loadGardenApp();

    await app.importFile((await app.exportAll()).text);

    expect(await app.readEntries()).toHaveLength(1);
  });
});

it.each(['a.txt', 'a.pdf'])('deletes the temporary copy of %s', async name => {
  const { device } = await importOnEmptyDevice({ name, content: 'a' });

  expect(device.files.has(PICKED_PATH)).toBe(false);
});
