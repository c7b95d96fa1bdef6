import { unzipSync } from 'fflate';
import { createBulletTombstone } from '../../src/records/factories';
import { buildOutline } from '../../test/buildOutline';
import { loadGardenApp } from '../../test/formats/gardenApp';
import {
  loadTransferApp,
  storeBulletPhoto,
} from '../../test/formats/transferDevice';
import { listFilePaths } from '../../test/photos/album';
import { storeEntry } from '../../test/storeEntry';

describe('Export all', () => {
  it('writes entries as Copy as text does, in Home order, separated by a blank line', async () => {
    const app = await loadGardenApp();
    await storeEntry(app.device, 'Groceries', '- Milk');

    const { text } = await app.exportAll();

    expect(text.content.toString()).toBe(
      'Groceries\n• Milk\n\nGarden\n• Fence\n  • ~~Stain~~\n• Seeds [photo]\n',
    );
  });

  it('writes a versioned JSON file of all records', async () => {
    const app = await loadGardenApp();

    const { json } = await app.exportAll();

    expect(JSON.parse(json.content.toString())).toMatchObject({
      format: 'dotleaf',
      version: 1,
      entries: [{ id: app.entry.id, title: 'Garden' }],
      bullets: [{ text: 'Fence' }, { text: 'Stain' }, { text: 'Seeds' }],
      photos: [{ id: app.photo.id, bulletId: app.seedsBullet.id }],
    });
  });

  it('excludes a deleted entry and its bullets', async () => {
    const app = await loadGardenApp();
    await storeEntry(app.device, 'Old title', '- Old bullet', {
      deleted: true,
    });

    const { text, json } = await app.exportAll();

    expect(`${text.content}${json.content}`).not.toContain('Old');
  });

  it('excludes a deleted bullet and its photo', async () => {
    const { stores, seedsBullet, photo, exportAll } = await loadGardenApp();
    stores.database.saveChanges({
      bullets: [
        { before: seedsBullet, after: createBulletTombstone(seedsBullet) },
      ],
      photos: [{ before: photo, after: { ...photo, deleted: true } }],
    });

    const { json } = await exportAll();

    expect(json.content.toString()).not.toContain(seedsBullet.id);
  });

  it('excludes a deleted photo of a live bullet', async () => {
    const { stores, photo, exportAll } = await loadGardenApp();
    stores.database.saveChanges({
      photos: [{ before: photo, after: { ...photo, deleted: true } }],
    });

    const { text, json } = await exportAll();

    expect(text.content.toString()).not.toContain('[photo]');
    expect(JSON.parse(json.content.toString()).photos).toEqual([]);
  });

  it('keeps the shared files until the next export', async () => {
    const app = await loadGardenApp();
    await app.exportAll();
    expect(listFilePaths(app.device, '/cache')).toHaveLength(2);

    const { name } = await app.createBackup();

    expect(listFilePaths(app.device, '/cache')).toEqual([
      `/cache/share/export/${name}`,
    ]);
  });

  it('cancels a second job while one runs', async () => {
    const { runTransfer } = await loadGardenApp();

    const results = await Promise.all([
      runTransfer('export'),
      runTransfer('backup'),
    ]);

    expect(results.map(({ status }) => status)).toEqual([
      'exported',
      'cancelled',
    ]);
  });
});

describe('Back up with photos', () => {
  it('holds both export files and every photo', async () => {
    const app = await loadGardenApp();
    const { text, json } = await app.exportAll();

    const { content } = await app.createBackup();

    expect(Object.keys(unzipSync(content))).toEqual([
      text.name,
      json.name,
      `photos/${app.photo.id}.jpg`,
    ]);
  });

  it('counts a photo that is not downloaded yet', async () => {
    const app = await loadGardenApp();
    await storeBulletPhoto(app.device, app.seedsBullet, { localUri: null });

    expect(await app.runTransfer('backup')).toMatchObject({
      counts: { photoCount: 1, missingPhotoCount: 1 },
    });
  });

  it('writes each photo to the archive before it reads the next', async () => {
    const app = await loadGardenApp();
    await storeBulletPhoto(app.device, app.seedsBullet);
    const { fileSystem } = app.device.services;
    const readBytes = jest.spyOn(fileSystem, 'readBytes');
    const { appendBytes } = fileSystem;
    const readCountsAtPhotoWrite: number[] = [];
    fileSystem.appendBytes = (path, bytes) => {
      if (bytes[0] === 0xff) {
        readCountsAtPhotoWrite.push(readBytes.mock.calls.length);
      }
      return appendBytes(path, bytes);
    };

    await app.createBackup();

    expect(readCountsAtPhotoWrite).toEqual([1, 2]);
  });
});

describe('sharing one entry', () => {
  it.each([
    ['text', 'Trip\n• Pack\n  • ~~Passport~~'],
    ['markdown', '# Trip\n\n- Pack\n  - [x] Passport\n'],
    [
      'opml',
      '<outline text="Pack">\n      <outline text="Passport" _complete="true"/>\n    </outline>',
    ],
  ] as const)('writes %s', async (format, expectedText) => {
    const app = await loadTransferApp();
    const outline = buildOutline('- Pack\n  - [x] Passport', { title: 'Trip' });

    const { content } = await app.shareOutline(outline, format);

    expect(content.toString()).toContain(expectedText);
  });

  it.each([
    ['../../documents/a', 'documents a.md'],
    ['50% off: #1?', '50 off 1.md'],
    ['..', 'Untitled.md'],
    ['قائمة', 'قائمة.md'],
    ['🌱'.repeat(100), `${'🌱'.repeat(40)}.md`],
  ])(
    'gives title %# a file name that is one path segment',
    async (title, expectedName) => {
      const app = await loadTransferApp();

      await app.shareOutline(buildOutline('- a', { title }), 'markdown');

      expect(app.device.state.sharedFiles[0]!.path).toBe(
        `/cache/share/entry/${expectedName}`,
      );
    },
  );
});
