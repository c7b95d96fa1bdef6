import { expect, test, type Page } from '@playwright/test';
import { startCorsProxy, type CorsProxy } from '../dev/corsProxy';
import {
  startTestServer,
  type TestServer,
} from '../test/server/startTestServer';
import { createEntry, expectRows, getButton, getRow } from './support/app';
import { createImageFile } from './support/imageFiles';
import { pickPhotos, readStoredPhotos } from './support/photos';

const EMAIL = 'sam@example.com';

let server: TestServer;
let proxy: CorsProxy;

test.beforeAll(async () => {
  server = await startTestServer();
  proxy = await startCorsProxy(server.url, 0);
});

test.afterAll(async () => {
  proxy.close();
  await server.close();
});

/** Ends on Settings. */
async function signIn(page: Page) {
  await page.goto(`/?api=${proxy.url}`);
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Sign in to sync').tap();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(EMAIL);
  await getButton(page, 'Send code').tap();
  const codeInput = page.getByRole('textbox', { name: 'Code' });
  await codeInput.waitFor();
  await codeInput.fill(server.getLastCode(EMAIL)!);
  await getButton(page, 'Sign in').tap();
  await page.getByText('Last synced').waitFor();
}

test('acceptance check 11: an offline edit and its photo reach a second device in one sync', async ({
  browser,
  context,
  page,
}) => {
  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  await signIn(page);
  await signIn(secondPage);
  await getButton(page, 'Back').tap();

  await context.setOffline(true);
  await createEntry(page, 'Garden\n- fence\n  - paint');
  await getRow(page, 'fence').getByRole('textbox').tap();
  await pickPhotos(page, [await createImageFile(page, 400, 300)]);
  await getButton(page, 'Photo 1 of 1').waitFor();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  await expect(page.getByText('1 photo waiting to upload')).toBeVisible();
  expect(await page.getByTestId('toast').count()).toBe(0);

  await context.setOffline(false);
  await expect(page.getByText('waiting to')).toBeHidden();
  await getButton(secondPage, 'Sync now').tap();
  await getButton(secondPage, 'Back').tap();
  await secondPage.getByTestId('entry-row').tap();

  await expectRows(secondPage, ['fence', '  paint']);
  await expect(getButton(secondPage, 'Photo 1 of 1')).toBeVisible();
  const [expectedFile] = await readStoredPhotos(page);
  await expect.poll(() => readStoredPhotos(secondPage)).toEqual([expectedFile]);
  await secondContext.close();
});
