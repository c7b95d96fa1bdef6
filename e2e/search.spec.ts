import { expect, test } from '@playwright/test';
import { createEntry, expectRows, getButton, getRow } from './support/app';
import { swipeElement } from './support/touch';

test.beforeEach(({ page }) => page.goto('/'));

async function typeQuery(page, query) {
  await expect(page.getByLabel('Search entries')).toBeFocused();
  await page.keyboard.type(query);
  await expect(page.getByText('1 entry')).toBeVisible();
}

test('acceptance check 8: pulling down and typing finds one entry, which opens at the bullet', async ({
  page,
}) => {
  await createEntry(page, `X\n${'- weed\n'.repeat(200)}- paint fence`);
  await createEntry(page, 'Y\n- milk');
  await getButton(page, 'Back').tap();
  await expect(page.getByTestId('entry-row')).toHaveCount(2);

  await swipeElement(page.getByTestId('entry-row').first(), { y: 200 });
  await typeQuery(page, 'fence');
  await expect(page.getByTestId('search-result')).toHaveText([/^Xpaint fence/]);
  await page.getByTestId('search-result').tap();

  await expect(getRow(page, 'paint fence')).toBeInViewport();
});

test('a pasted list can be edited, searched and copied after a reload', async ({
  page,
}) => {
  await createEntry(
    page,
    'Lisbon\r\n* Food\r\n   * Pastéis\r\n   * [x] Sardines\r\n* Sintra',
  );
  await getButton(page, 'Back').tap();
  await expect(page.getByTestId('entry-row')).toContainText('4 bullets');
  await page.reload();

  await page.getByTestId('entry-row').tap();
  await getRow(page, 'Pastéis').tap();
  await page.keyboard.type(' de nata');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Search').tap();
  await typeQuery(page, 'pasteis de');
  await page.getByTestId('search-result').tap();
  await expectRows(page, ['Food', '  Pastéis de nata', '  Sardines', 'Sintra']);
  await getButton(page, 'Copy as text').tap();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Lisbon\n• Food\n  • Pastéis de nata\n  • ~~Sardines~~\n• Sintra');
});
