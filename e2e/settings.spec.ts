import { expect, test } from '@playwright/test';
import { getButton } from './support/app';

function expectDarkThemeText(locator) {
  return expect(locator).toHaveCSS('color', 'rgb(233, 240, 238)');
}

test('acceptance check 12: Dark applies to every screen at once and after a reload', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Settings').tap();

  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expectDarkThemeText(page.getByRole('heading', { name: 'Settings' }));

  await getButton(page, 'Back').tap();
  await expectDarkThemeText(page.getByRole('heading', { name: 'Dotleaf' }));

  await page.reload();
  await getButton(page, 'New entry').tap();
  await expectDarkThemeText(page.getByLabel('Title'));
});
