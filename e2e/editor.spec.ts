import { expect, test, type Page } from '@playwright/test';
import {
  createEntry,
  expectRows,
  getButton,
  getRow,
  pasteText,
} from './support/app';
import { holdElement, swipeElement } from './support/touch';

function getInput(page: Page, text: string) {
  return getRow(page, text).getByRole('textbox');
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance check 2: indents the second bullet but not the first', async ({
  page,
}) => {
  await createEntry(page, 'Notes\n- A\n- B');

  await getRow(page, 'B').tap();
  await getButton(page, 'Indent').tap();
  await expectRows(page, ['A', '  B']);

  await getRow(page, 'A').tap();
  await expect(getInput(page, 'A')).toBeFocused();
  await expect(getButton(page, 'Indent')).toBeDisabled();
});

test('acceptance check 4: the glyph collapses and expands the children', async ({
  page,
}) => {
  await createEntry(page, 'Notes\n- A\n  - A1\n  - A2');

  await getButton(page, 'Collapse').tap();
  await expectRows(page, ['A']);
  await expect(page.getByTestId('glyph-chevron')).toBeVisible();

  await getButton(page, 'Expand').tap();
  await expectRows(page, ['A', '  A1', '  A2']);
});

test('acceptance check 5: a left swipe sets and clears the strike-through', async ({
  page,
}) => {
  await createEntry(page, 'Notes\n- A\n- B');
  const input = getInput(page, 'A');

  await swipeElement(getRow(page, 'A'), { x: -120 });
  await expect(input).toHaveCSS('text-decoration-line', 'line-through');

  await swipeElement(getRow(page, 'A'), { x: -120 });
  await expect(input).toHaveCSS('text-decoration-line', 'none');
});

test('acceptance check 6: a pasted list becomes nested bullets', async ({
  page,
}) => {
  await getButton(page, 'New entry').tap();
  await page.getByLabel('Bullet text').tap();

  await pasteText(page, '- a\n  - b\n- c');

  await expectRows(page, ['a', '  b', 'c']);
});

test('acceptance check 10: copies a nested, completed bullet as text', async ({
  page,
}) => {
  await createEntry(page, 'Notes\n- A\n  - [x] A1');

  await getButton(page, 'Copy as text').tap();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Notes\n• A\n  • ~~A1~~');
});

test('a tap right after a swipe starts editing', async ({ page }) => {
  await createEntry(page, 'Notes\n- A\n- B');
  await swipeElement(getRow(page, 'A'), { x: -120 });

  await getRow(page, 'B').tap();
  await page.keyboard.type(' now\nC');

  await expectRows(page, ['A', 'B now', 'C']);
});

test('a menu stays open when the long press that opened it ends', async ({
  page,
}) => {
  await createEntry(page, 'Notes\n- A');
  await getButton(page, 'Back').tap();
  const touch = await holdElement(
    page.getByTestId('entry-row'),
    getButton(page, 'Pin'),
  );

  await touch.release();
  await getButton(page, 'Pin').tap();

  await expect(
    page.getByTestId('entry-row').getByLabel('Pinned'),
  ).toBeVisible();
});

test('the first tap puts the caret where the finger is', async ({ page }) => {
  await createEntry(page, 'Notes\n- milk');

  await getInput(page, 'milk').tap({ position: { x: 1, y: 22 } });
  await page.keyboard.type('oat ');

  await expectRows(page, ['oat milk']);
});

test('a row grows with dictated text', async ({ page }) => {
  await createEntry(page, 'Notes\n- A');
  const row = page.getByTestId('bullet-row');
  await row.tap();

  await page.keyboard.insertText(' and a long dictated sentence'.repeat(5));

  expect((await row.boundingBox())!.height).toBeGreaterThanOrEqual(4 * 24);
  const hiddenHeight = await row
    .getByRole('textbox')
    .evaluate(input => input.scrollHeight - input.clientHeight);
  expect(hiddenHeight).toBe(0);
});

test('Backspace joins two bullets and keeps every character', async ({
  page,
}) => {
  await createEntry(page, 'Notes\n- oat\n- milk');
  await getRow(page, 'milk').tap();

  await page.keyboard.press('Home');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('-');

  await expectRows(page, ['oat-milk']);
});
