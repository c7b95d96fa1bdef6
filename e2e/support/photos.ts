import type { Page } from '@playwright/test';
import { createEntry, getButton, getRow } from './app';
import type { ImageFile } from './imageFiles';

/** Taps the button that opens the album, and picks `files`. */
export async function pickPhotos(
  page: Page,
  files: ImageFile[],
  buttonName = 'Camera',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).tap();
  await (await fileChooser).setFiles(files);
}

/** Opens the app with a new entry, and focuses its bullet `fence`. */
export async function openPhotoBullet(
  page: Page,
  outlineText = '- fence\n- gate',
) {
  await page.goto('/');
  await createEntry(page, `Garden\n${outlineText}`);
  await getRow(page, 'fence').getByRole('textbox').tap();
}

/** The content of each file in the preview's file system whose path matches `pattern`. */
export async function readStoredFiles(page: Page, pattern: RegExp) {
  const files = await page.evaluate(async pathPattern => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await getResult(indexedDB.open('dotleaf-files'));
    const store = database.transaction('files').objectStore('files');
    const [paths, contents] = await Promise.all([
      getResult(store.getAllKeys()),
      getResult(store.getAll()),
    ]);
    return contents.filter(
      (chunks, index) => chunks && pathPattern.test(String(paths[index])),
    ) as Uint8Array[][];
  }, pattern);
  return files.map(chunks => Buffer.concat(chunks));
}

export function readStoredPhotos(page: Page) {
  return readStoredFiles(page, /\/photos\/[^.]+\.jpg$/);
}
