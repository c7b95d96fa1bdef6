import { selectRecords } from '../../src/database/recordSql';
import { visitStoredOutlines } from '../../src/formats/visitStoredOutlines';
import type { Outline } from '../../src/outline/types';
import type { Bullet, Photo } from '../../src/records/types';
import type { LineFormat } from '../../src/formats/types';
import { formatOutline } from '../buildOutline';
import { storePhotos } from '../photos/storePhotos';
import {
  createTestDevice,
  loadTestStores,
  type TestDevice,
} from '../testDevice';

export const PICKED_PATH = '/cache/document';

export interface TestFile {
  name: string;
  content: string | Uint8Array;
}

export type TransferApp = Awaited<ReturnType<typeof loadTransferApp>>;

/** Makes the document picker return a temporary copy of the file. */
export function selectDocument(
  device: TestDevice,
  { name, content }: TestFile,
) {
  device.services.pickDocument = async () => {
    device.files.set(PICKED_PATH, [new Uint8Array(Buffer.from(content))]);
    return { name, path: PICKED_PATH };
  };
}

export function readSharedFiles({ state, files }: TestDevice) {
  return state.sharedFiles.map(({ path }) => ({
    name: path.slice(path.lastIndexOf('/') + 1),
    content: Buffer.concat(files.get(path)!),
  }));
}

export async function storeBulletPhoto(
  device: TestDevice,
  bullet: Bullet,
  fields: Partial<Photo> = {},
) {
  const [photo] = await storePhotos(device, bullet, [fields]);
  return photo!;
}

/** Every record without its `deviceId`, and each photo with the bytes of its file. */
export async function readDeviceContent({ connection, files }: TestDevice) {
  const { runQuery } = connection;
  const entries = await selectRecords(runQuery, 'entries', 'ORDER BY id');
  const bullets = await selectRecords(runQuery, 'bullets', 'ORDER BY id');
  const photos = await selectRecords(runQuery, 'photos', 'ORDER BY id');
  return {
    entries: entries.map(entry => ({ ...entry, deviceId: null })),
    bullets: bullets.map(bullet => ({ ...bullet, deviceId: null })),
    photos: photos.map(photo => ({
      ...photo,
      deviceId: null,
      file: files.get(`/documents/${photo.localUri}`),
    })),
  };
}

/** Launches the stores on `existingDevice`, or on an empty one. */
export async function loadTransferApp(existingDevice?: TestDevice) {
  const device = existingDevice ?? (await createTestDevice());
  const stores = await loadTestStores(device);
  const { runTransfer, shareEntry } = stores.transfer.getState();

  async function listOutlines() {
    const outlines: Outline[] = [];
    await visitStoredOutlines(stores.database, batch =>
      outlines.push(...batch),
    );
    return outlines;
  }

  return {
    device,
    stores,
    runTransfer,
    listOutlines,
    /** Each entry that Home lists: its title, then its bullets as indented text. */
    readEntries: async () =>
      (await listOutlines()).map(
        outline => `${outline.entry.title}\n${formatOutline(outline)}`,
      ),
    importFile: (file: TestFile) => {
      selectDocument(device, file);
      return runTransfer('import');
    },
    exportAll: async () => {
      await runTransfer('export');
      const [text, json] = readSharedFiles(device);
      return { text: text!, json: json! };
    },
    createBackup: async () => {
      await runTransfer('backup');
      return readSharedFiles(device)[0]!;
    },
    shareOutline: async (outline: Outline, format: LineFormat) => {
      await shareEntry(outline, format);
      return readSharedFiles(device)[0]!;
    },
  };
}

/** Imports one file on an empty device. */
export async function importOnEmptyDevice(file: TestFile) {
  const app = await loadTransferApp();
  const result = await app.importFile(file);
  return { ...app, result, entries: await app.readEntries() };
}
