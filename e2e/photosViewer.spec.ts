import { expect, test } from '@playwright/test';
import { getButton } from './support/app';
import { createImageFile } from './support/imageFiles';
import { openPhotoBullet, pickPhotos } from './support/photos';
import { startTouch } from './support/touch';

test.use({ viewport: { width: 400, height: 800 } });

/** Opens the first of two photos that have the viewport's aspect ratio. */
async function openViewer(page, cameraName?: string) {
  await openPhotoBullet(page);
  const file = await createImageFile(page, 800, 1600);
  await pickPhotos(page, [file, file], cameraName);
  await expect(page.getByTestId('photo-thumbnail')).toHaveCount(2);
  await page.getByTestId('photo-strip').getByRole('button').first().tap();
  await expectPhotoFrame(page, { x: 0, y: 0, width: 400 });
}

async function readPhotoFrame(page) {
  const frame = await page.getByTestId('current-photo').boundingBox();
  // Adding 0 turns -0 into 0.
  return Object.fromEntries(
    Object.entries<number>(frame).map(([name, value]) => [
      name,
      Math.round(value) + 0,
    ]),
  );
}

function expectPhotoFrame(page, expectedFrame) {
  return expect.poll(() => readPhotoFrame(page)).toMatchObject(expectedFrame);
}

/** Sends the events without waiting between them, so that a busy machine adds no pause. */
async function sendTouchEvents(page, events) {
  const session = await page.context().newCDPSession(page);
  await Promise.all(
    events.map(([type, touchPoints]) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints }),
    ),
  );
}

function doubleTapPoint(page, point) {
  const tap = [
    ['touchStart', [point]],
    ['touchEnd', []],
  ];
  return sendTouchEvents(page, [...tap, ...tap]);
}

async function dragFinger(page, start, end) {
  const touch = await startTouch(page, start);
  await touch.moveTo(end, 16);
  await touch.release();
}

/** Moves two fingers apart vertically around `x` and `y`, and leaves them down. */
async function spreadFingers(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  for (let distance = 40; distance <= 160; distance += 4) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 40 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x, y: y - distance },
        { x, y: y + distance },
      ],
    });
  }
}

test('zooms around a double tap, and back out on the next', async ({
  page,
}) => {
  await openViewer(page);

  await doubleTapPoint(page, { x: 100, y: 200 });
  await expectPhotoFrame(page, { x: -150, y: -300, width: 1000 });

  await doubleTapPoint(page, { x: 300, y: 500 });
  await expectPhotoFrame(page, { x: 0, y: 0, width: 400 });
});

test('zooms around the point between two fingers', async ({ page }) => {
  await openViewer(page);

  await spreadFingers(page, { x: 100, y: 320 });

  await expect
    .poll(async () => (await readPhotoFrame(page)).width)
    .toBeGreaterThan(800);
  const { x, y, width, height } = await readPhotoFrame(page);
  expect((100 - x) / width).toBeCloseTo(0.25, 1);
  expect((320 - y) / height).toBeCloseTo(0.4, 1);
});

test('pans a zoomed photo only to its edges', async ({ page }) => {
  await openViewer(page);
  await doubleTapPoint(page, { x: 100, y: 200 });
  await expectPhotoFrame(page, { width: 1000 });

  await dragFinger(page, { x: 20, y: 100 }, { x: 380, y: 700 });

  await expectPhotoFrame(page, { x: 0, y: 0, width: 1000 });
});

test('swipes left to the next photo', async ({ page }) => {
  await openViewer(page);

  await dragFinger(page, { x: 340, y: 400 }, { x: 60, y: 400 });

  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
  await expectPhotoFrame(page, { x: 0, width: 400 });
});

test('fits the photo again after a rotation to landscape', async ({ page }) => {
  await openViewer(page);
  await getButton(page, 'Next photo').tap();
  await page.getByRole('heading', { name: '2 of 2' }).waitFor();
  await doubleTapPoint(page, { x: 100, y: 200 });
  await expectPhotoFrame(page, { width: 1000 });

  await page.setViewportSize({ width: 800, height: 400 });

  await expectPhotoFrame(page, { x: 0, y: 0, width: 800, height: 400 });
});

test.describe('in Arabic, with reduced motion', () => {
  test.use({ locale: 'ar-EG', contextOptions: { reducedMotion: 'reduce' } });

  test('swipes right to the next photo', async ({ page }) => {
    await openViewer(page, 'الكاميرا');

    await dragFinger(page, { x: 60, y: 400 }, { x: 340, y: 400 });

    await expect(getButton(page, 'الصورة التالية')).toBeDisabled();
    await expectPhotoFrame(page, { x: 0, width: 400 });
  });
});

test('a swipe down closes the viewer', async ({ page }) => {
  await openViewer(page);

  await dragFinger(page, { x: 200, y: 200 }, { x: 200, y: 500 });

  await expect(page.getByTestId('photo-pager')).toBeHidden();
});
