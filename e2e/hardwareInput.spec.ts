import { expect, test } from '@playwright/test';
import { createEntry, expectRows, getRow } from './support/app';
import { getCenter } from './support/touch';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createEntry(page, 'Notes\n- A\n- B');
});

test('Return, Tab and the arrow keys build an outline', async ({ page }) => {
  await getRow(page, 'B').tap();

  for (const key of [
    'Enter',
    'Tab',
    'c',
    'Enter',
    'Shift+Tab',
    'd',
    'ArrowUp',
    '!',
  ]) {
    await page.keyboard.press(key);
  }

  await expectRows(page, ['A', 'B', '  c!', 'd']);
});

test('a bullet that is moved down keeps the caret', async ({ page }) => {
  await getRow(page, 'A').tap();

  await page.keyboard.press('Control+Shift+ArrowDown');
  await page.keyboard.type('!');

  await expectRows(page, ['B', 'A!']);
});

test('a held Backspace deletes one character at a time across bullets', async ({
  page,
}) => {
  await getRow(page, 'B').tap();
  await page.keyboard.type('read\nx');

  for (let count = 0; count < 4; count += 1) {
    await page.keyboard.down('Backspace');
  }

  await expectRows(page, ['A', 'Bre']);
});

test('typing continues after Ctrl+Z', async ({ page }) => {
  await getRow(page, 'B').tap();
  await page.keyboard.type('x');

  await page.keyboard.press('Control+z');
  await page.keyboard.type('yz');

  await expectRows(page, ['A', 'Byz']);
});

test('a composition replaces its own text', async ({ page }) => {
  await getRow(page, 'B').tap();
  await page.keyboard.press('Enter');
  const session = await page.context().newCDPSession(page);

  for (const text of ['n', 'に', 'にほん']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await page.keyboard.insertText('日本');

  await expectRows(page, ['A', 'B', '日本']);
});

test('text dropped from another app lands at the drop point', async ({
  page,
}) => {
  const { x, y } = await getCenter(getRow(page, 'A'));
  const session = await page.context().newCDPSession(page);
  const data = {
    items: [{ mimeType: 'text/plain', data: '- x\n  - y' }],
    dragOperationsMask: 1,
  };

  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await session.send('Input.dispatchDragEvent', { type, x, y: y + 10, data });
  }

  await expectRows(page, ['A', 'x', '  y', 'B']);
  await expect(page.getByRole('toolbar')).toBeHidden();
});
