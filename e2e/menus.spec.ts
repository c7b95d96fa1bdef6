import { expect, test } from '@playwright/test';
import { createEntry, getButton } from './support/app';
import { swipeElement } from './support/touch';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createEntry(page, 'Groceries\n- milk');
  await getButton(page, 'More').tap();
});

test('a swipe down on an item closes the menu without choosing it', async ({
  page,
}) => {
  await swipeElement(getButton(page, 'Hide completed'), { y: 200 });

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Completed bullets are hidden')).toBeHidden();
});

test.describe('in landscape', () => {
  test.use({ viewport: { width: 568, height: 320 } });

  test('a long menu scrolls to its last item', async ({ page }) => {
    await swipeElement(getButton(page, 'Collapse all'), { y: -240 });

    await expect(getButton(page, 'Share as OPML')).toBeInViewport();
  });
});
