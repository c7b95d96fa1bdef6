import { expect, test, type Page } from '@playwright/test';
import { createEntry, getButton, getRow, pasteText } from './support/app';
import { swipeElement } from './support/touch';

function buildLines(lineCount: number, indent = '', firstNumber = 1) {
  return Array.from(
    { length: lineCount },
    (_, index) => `${indent}- row ${firstNumber + index}`,
  ).join('\n');
}

async function expectCaretAboveBar(page: Page, expectedText: string) {
  const input = page.locator('textarea:focus');
  await expect(input).toHaveValue(expectedText);
  // The list ends at the bar, and clips what is below it.
  await expect(input).toBeInViewport({ ratio: 0.95 });
}

test.beforeEach(({ page }) => page.goto('/'));

test('the focused row stays above the bar when typing at the bottom', async ({
  page,
}) => {
  await createEntry(page, `Notes\n${buildLines(12)}`);
  await getRow(page, 'row 12').tap();

  for (const letter of 'abcdefghijklmnop') {
    await page.keyboard.type(`\n${letter}`);
    await expectCaretAboveBar(page, letter);
  }
});

test('a paste of 500 lines ends with the caret visible in its last line', async ({
  page,
}) => {
  await getButton(page, 'New entry').tap();
  await page.getByLabel('Bullet text').tap();

  await pasteText(page, buildLines(500));
  await expectCaretAboveBar(page, 'row 500');

  await page.keyboard.type('!');
  await expectCaretAboveBar(page, 'row 500!');
});

test('Return in a bullet with 300 expanded children shows the new bullet', async ({
  page,
}) => {
  await createEntry(page, `Notes\n- A\n${buildLines(300, '  ')}`);
  await getButton(page, 'Back').tap();
  await page.getByTestId('entry-row').tap();
  await getRow(page, 'A').tap();

  await page.keyboard.type('\nnext');

  await expectCaretAboveBar(page, 'next');
  await expect(getRow(page, 'row 300')).toBeInViewport();
});

test('a search result opens at row 5,000 with the keyboard closed', async ({
  page,
}) => {
  await createEntry(page, 'Notes\n- first');
  await getRow(page, 'first').tap();
  for (let firstNumber = 2; firstNumber < 5500; firstNumber += 500) {
    const lines = buildLines(500, '', firstNumber);
    await pasteText(page, lines.replace(/7$/gm, `7${' WIDE WORDS'.repeat(9)}`));
    await expectCaretAboveBar(page, `row ${firstNumber + 499}`);
  }
  await page.keyboard.press('Control+f');
  await page.getByLabel('Search entries').fill('row 5000');

  await page.getByTestId('search-result').getByText('row 5000').first().tap();

  await expect(getRow(page, 'row 5000')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('toolbar')).toBeHidden();
});

test('a vertical swipe over text scrolls without editing or dragging', async ({
  page,
}) => {
  await createEntry(page, `Notes\n${buildLines(60)}`);
  await expect(getRow(page, 'row 60')).toBeInViewport();

  await swipeElement(getRow(page, 'row 52'), { y: 400 });

  await expect(getRow(page, 'row 60')).not.toBeInViewport();
  await expect(page.getByRole('toolbar')).toBeHidden();
  await expect(page.getByTestId('lifted-row')).toBeHidden();
});
