import { readFile } from 'node:fs/promises';
import { expect, test, type Download, type Page } from '@playwright/test';
import { createEntry, expectRows, getButton } from './support/app';
import { createImageFile } from './support/imageFiles';
import { pickPhotos, readStoredPhotos } from './support/photos';

const TRIP_TEXT = 'Trip\n- Pack\n  - Passport & <visa>';
const TRIP_ROWS = ['Pack', '  Passport & <visa>'];

/** In the preview, the share sheet downloads its files. */
async function shareFiles(page: Page, buttonName: string, fileCount = 1) {
  const downloads: Download[] = [];
  page.on('download', download => downloads.push(download));
  await getButton(page, buttonName).tap();
  await expect.poll(() => downloads.length).toBe(fileCount);
  return Promise.all(
    downloads.map(async download => ({
      name: download.suggestedFilename(),
      mimeType: 'application/octet-stream',
      buffer: await readFile(await download.path()),
    })),
  );
}

/** Imports `file` and opens the only entry. */
async function importFile(page: Page, file, expectedMessage: string) {
  await page.goto('/');
  await getButton(page, 'Settings').tap();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import').tap();
  await (await fileChooser).setFiles(file);
  await expect(page.getByRole('alertdialog')).toContainText(expectedMessage);
  await getButton(page, 'OK').tap();
  await getButton(page, 'Back').tap();
  await page.getByTestId('entry-row').tap();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createEntry(page, TRIP_TEXT);
});

test('Export all shares a text and a JSON file', async ({ page }) => {
  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();

  const files = await shareFiles(page, 'Export all', 2);

  const readText = (extension: string) =>
    files.find(({ name }) => name.endsWith(extension))!.buffer.toString();
  expect(readText('.txt')).toBe('Trip\n• Pack\n  • Passport & <visa>\n');
  expect(JSON.parse(readText('.json')).bullets).toHaveLength(2);
});

test('an entry shared as OPML opens on another device', async ({
  page,
  browser,
}) => {
  await getButton(page, 'More').tap();
  const [file] = await shareFiles(page, 'Share as OPML');
  const otherPage = await browser.newPage();

  await importFile(otherPage, file, 'Imported 1 entry, 2 bullets.');

  await expectRows(otherPage, TRIP_ROWS);
  await otherPage.close();
});

test('a backup restores an entry and its photo on an empty device', async ({
  page,
  browser,
}) => {
  await page.getByRole('textbox', { name: 'Bullet text' }).first().tap();
  await pickPhotos(page, [await createImageFile(page, 800, 600)]);
  await getButton(page, 'Photo 1 of 1').waitFor();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  const [backup] = await shareFiles(page, 'Back up with photos');
  const emptyPage = await browser.newPage();

  await importFile(emptyPage, backup, 'Imported 1 entry, 2 bullets, 1 photo.');

  await expectRows(emptyPage, TRIP_ROWS);
  await expect(
    getButton(emptyPage, 'Photo 1 of 1').locator('img'),
  ).toBeVisible();
  expect(await readStoredPhotos(emptyPage)).toEqual(
    await readStoredPhotos(page),
  );
  await emptyPage.close();
});
