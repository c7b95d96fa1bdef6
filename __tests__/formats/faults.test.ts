import {
  PHOTO_WEIGHT,
  TRANSACTION_RECORD_COUNT,
} from '../../src/formats/importEntries';
import { formatEntryAsText } from '../../src/outline/formatText';
import { failWritesAfter } from '../../test/formats/failWritesAfter';
import { loadGardenApp } from '../../test/formats/gardenApp';
import {
  importOnEmptyDevice,
  loadTransferApp,
  readDeviceContent,
  storeBulletPhoto,
  type TransferApp,
} from '../../test/formats/transferDevice';
import { listFilePaths } from '../../test/photos/album';
import { storeEntry } from '../../test/storeEntry';

/** Each entry as text, which includes a placeholder for each photo. */
async function readEntryTexts(app: TransferApp) {
  return (await app.listOutlines()).map(formatEntryAsText).sort();
}

/** Photo records with no file fill the first transaction, and add no writes. */
async function createTwoTransactionBackup() {
  const app = await loadGardenApp();
  const { bullets } = await storeEntry(
    app.device,
    'Album',
    '- a\n'.repeat(TRANSACTION_RECORD_COUNT / PHOTO_WEIGHT),
  );
  await storeBulletPhoto(app.device, bullets[0]!);
  for (const bullet of bullets) {
    await storeBulletPhoto(app.device, bullet, { localUri: null });
  }
  return app.createBackup();
}

async function createTwoTransactionText() {
  const content = `Long\n${'• a\n'.repeat(TRANSACTION_RECORD_COUNT)}\nShort\n• b`;
  return { name: 'a.txt', content };
}

describe.each(['kill', 'full disk'] as const)(
  '%s at each write of an import',
  fault => {
    it.each([
      ['backup', createTwoTransactionBackup],
      ['text', createTwoTransactionText],
    ])(
      'leaves only whole entries of a %s file, and a retry adds the rest',
      async (_, createFile) => {
        const file = await createFile();
        const expectedTexts = await readEntryTexts(
          await importOnEmptyDevice(file),
        );
        const partialEntryCounts = new Set<number>();

        for (let allowedCount = 0; ; allowedCount += 1) {
          const { device, importFile } = await loadTransferApp();
          const endFault = failWritesAfter(device, fault, allowedCount);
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
      const endFault = failWritesAfter(device, 'full disk', allowedCount);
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
