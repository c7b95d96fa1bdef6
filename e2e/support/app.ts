import { expect, type Page } from '@playwright/test';

const INDENT_WIDTH = 20;

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** The row whose input holds exactly `text`. */
export function getRow(page: Page, text: string) {
  return page
    .getByTestId('bullet-row')
    .filter({ has: page.getByText(text, { exact: true }) });
}

export async function pasteText(page: Page, text: string) {
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await page.keyboard.press('ControlOrMeta+v');
}

/** Opens a new entry and pastes `text` into it: the first line becomes the title. Works in any language. */
export async function createEntry(page: Page, text: string) {
  await page.getByTestId('entry-list').waitFor({ state: 'attached' });
  await page.keyboard.press('Control+n');
  const title = page.getByTestId('entry-heading').getByRole('textbox');
  await expect(title).toHaveValue('');
  await expect(title).toBeFocused();
  await pasteText(page, text);
  await expect(title).not.toHaveValue('');
  await page.getByRole('toolbar').getByRole('button').last().tap();
}

/** The rendered rows, each indented by two spaces a level. */
export function readRows(page: Page) {
  return page.getByTestId('bullet-row').evaluateAll(
    (rows, indentWidth) =>
      rows.map(row => {
        const depth =
          row.querySelector('[data-testid="bullet-indent"]')!.clientWidth /
          indentWidth;
        return '  '.repeat(depth) + row.querySelector('textarea')!.value;
      }),
    INDENT_WIDTH,
  );
}

export function expectRows(page: Page, expectedRows: string[]) {
  return expect.poll(() => readRows(page)).toEqual(expectedRows);
}
