import { expect, test, type Page } from '@playwright/test';
import {
  createEntry,
  expectRows,
  getButton,
  getRow,
  readRows,
} from './support/app';
import { getCenter, holdElement } from './support/touch';

const ENTRY_TEXT = 'Notes\n- A\n  - A1\n  - A2\n- B';

function liftRow(page: Page, text: string) {
  return holdElement(getRow(page, text), page.getByTestId('lifted-row'));
}

async function dragBelow(
  page: Page,
  text: string,
  targetText: string,
  translationX = 0,
) {
  const touch = await liftRow(page, text);
  const { x, y } = await getCenter(getRow(page, targetText));
  await touch.moveTo({ x: x + translationX, y: y + 20 });
  return touch;
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance check 3: a dragged bullet takes its children along', async ({
  page,
}) => {
  await createEntry(page, ENTRY_TEXT);

  const touch = await dragBelow(page, 'A', 'B');
  await touch.release();

  await expectRows(page, ['B', 'A', '  A1', '  A2']);
  await expect(page.getByRole('toolbar')).toBeHidden();
});

test('acceptance check 3: the list scrolls past unrendered rows of mixed heights', async ({
  page,
}) => {
  const lines = Array.from(
    { length: 60 },
    (_, index) => `- row ${index}${' of text'.repeat((index % 3) * 6)}`,
  );
  await createEntry(page, [ENTRY_TEXT, ...lines, '- last'].join('\n'));
  await getButton(page, 'Back').tap();
  await page.getByTestId('entry-row').tap();
  const touch = await liftRow(page, 'A');
  await expect(getRow(page, 'last')).toHaveCount(0);

  await touch.moveTo({ x: 195, y: 795 });
  await expect(getRow(page, 'last')).toBeInViewport({
    ratio: 1,
    timeout: 60_000,
  });
  await touch.release();

  await expect
    .poll(async () => (await readRows(page)).slice(-4))
    .toEqual(['last', 'A', '  A1', '  A2']);
});

test('a cancelled drag changes nothing', async ({ page }) => {
  await createEntry(page, ENTRY_TEXT);

  const touch = await dragBelow(page, 'A', 'B');
  await touch.cancel();

  await expectRows(page, ['A', '  A1', '  A2', 'B']);
});

test('a drag to the left outdents and does not complete', async ({ page }) => {
  await createEntry(page, ENTRY_TEXT);

  const touch = await dragBelow(page, 'A2', 'A2', -120);
  await touch.release();

  await expectRows(page, ['A', '  A1', 'A2', 'B']);
  await expect(getRow(page, 'A2').getByRole('textbox')).toHaveCSS(
    'text-decoration-line',
    'none',
  );
});

test('a long press that does not move opens the bullet menu', async ({
  page,
}) => {
  await createEntry(page, ENTRY_TEXT);

  const touch = await liftRow(page, 'A');
  await touch.release();
  await getButton(page, 'Zoom in').tap();

  await expectRows(page, ['A1', 'A2']);
});

test.describe('on an Arabic device', () => {
  test.use({ locale: 'ar-EG' });

  test('acceptance check 3: a drag to the left nests the subtree', async ({
    page,
  }) => {
    await createEntry(page, 'قائمة\n- خضار\n  - طماطم\n- سوق');

    const touch = await dragBelow(page, 'خضار', 'سوق', -20);
    await touch.release();

    await expectRows(page, ['سوق', '  خضار', '    طماطم']);
  });
});
