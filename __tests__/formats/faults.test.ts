import { failWrites } from '../../test/formats/failWrites';
import { loadGardenApp } from '../../test/formats/gardenApp';
import {
  loadTransferApp,
  readDeviceContent,
  storeBulletPhoto,
  type TransferApp,
} from '../../test/formats/transferDevice';
import { formatEntryAsText } from '../../src/outline/formatText';
import { BATCH_RECORD_COUNT } from '../../src/formats/splitIntoBatches';
import { listFilePaths } from '../../test/photos/album';
import { storeEntry } from '../../test/storeEntry';

/** Each entry as text, which includes a placeholder for each photo. */
async function readEntryTexts(app: TransferApp) {
  return (await app.listOutlines()).map(formatEntryAsText).sort();
}

/** Two entries that are imported in separate transactions, the first with several statements. */
async function loadTwoBatchApp() {
  const app = await loadGardenApp();
  const { bullets } = await storeEntry(
    app.device,
    'Long',
    '- a\n'.repeat(BATCH_RECORD_COUNT + 1),
  );
  await storeBulletPhoto(app.device, bullets[0]!);
  return app;
}

describe.each(['kill', 'full disk'] as const)(
  '%s at each write of an import',
  fault => {
    it.each(['backup', 'text'])(
      'leaves only whole entries of a %s file, and a retry adds the rest',
      async format => {
        const source = await loadTwoBatchApp();
        const file =
          format === 'backup'
            ? await source.createBackup()
            : (await source.exportAll()).text;
        const expectedTexts = await readEntryTexts(source);
        const partialEntryCounts = new Set<number>();

        for (let allowedCount = 0; ; allowedCount += 1) {
          const { device, importFile } = await loadTransferApp();
          const endFault = failWrites(device, fault, allowedCount);
          const { status } = await importFile(file);
          endFault();
          if (status === 'imported') {
            break;
          }
          expect(status).toBe('failed');

          const restartedApp = await loadTransferApp(device);
          const texts = await readEntryTexts(restartedApp);
          const { entries, bullets, photos } = await readDeviceContent(device);
          expect(expectedTexts).toEqual(expect.arrayContaining(texts));
          expect(new Set(bullets.map(({ entryId }) => entryId)).size).toBe(
            entries.length,
          );
          expect(photos.filter(photo => !photo.file)).toEqual([]);
          partialEntryCounts.add(texts.length);

          await restartedApp.importFile(file);
          expect(await readEntryTexts(restartedApp)).toEqual(expectedTexts);
        }

        expect(partialEntryCounts).toEqual(new Set([0, 1]));
      },
    );
  },
);

it.each(['export', 'backup'] as const)(
  'shares and keeps no partial file when the disk fills at any write of the %s',
  async kind => {
    const { device, runTransfer } = await loadGardenApp();
    const expectedContent = await readDeviceContent(device);

    let allowedCount = 0;
    for (; ; allowedCount += 1) {
      const endFault = failWrites(device, 'full disk', allowedCount);
      const result = await runTransfer(kind);
      endFault();
      if (result.status === 'exported') {
        break;
      }
      expect(result).toHaveProperty(
        'error.message',
        expect.stringContaining('full disk'),
      );
      expect(device.state.sharedFiles).toEqual([]);
      expect(listFilePaths(device, '/cache')).toEqual([]);
    }

    expect(allowedCount).toBeGreaterThan(2);
    expect(await readDeviceContent(device)).toEqual(expectedContent);
  },
);
