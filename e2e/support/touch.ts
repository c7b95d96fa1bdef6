import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

type TouchType = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

/** Chromium starts no fling after a rest this long. A fling would swallow the next tap. */
const REST_BEFORE_RELEASE_SECONDS = 0.1;

async function createTouchSender(page: Page) {
  const session = await page.context().newCDPSession(page);
  return (type: TouchType, touchPoints: Point[] = []) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp:
        Date.now() / 1000 -
        (type === 'touchEnd' ? 0 : REST_BEFORE_RELEASE_SECONDS),
    });
}

function interpolatePoints(start: Point, end: Point, stepCount: number) {
  return Array.from({ length: stepCount }, (_, index) => ({
    x: start.x + ((end.x - start.x) * (index + 1)) / stepCount,
    y: start.y + ((end.y - start.y) * (index + 1)) / stepCount,
  }));
}

/** Puts one finger down, with real touch events. */
export async function startTouch(page: Page, start: Point) {
  const sendTouch = await createTouchSender(page);
  let position = start;
  await sendTouch('touchStart', [start]);

  return {
    async moveTo(end: Point, stepCount = 4) {
      for (const point of interpolatePoints(position, end, stepCount)) {
        await sendTouch('touchMove', [point]);
      }
      position = end;
    },
    release: () => sendTouch('touchEnd'),
    cancel: () => sendTouch('touchCancel'),
  };
}

export async function swipeElement(locator: Locator, distance: Partial<Point>) {
  const start = await getCenter(locator);
  const end = {
    x: start.x + (distance.x ?? 0),
    y: start.y + (distance.y ?? 0),
  };
  const sendTouch = await createTouchSender(locator.page());
  const [firstPoint, ...laterPoints] = interpolatePoints(start, end, 4);
  // Sent together, so that a slow machine cannot turn the swipe into a long press.
  await Promise.all([
    sendTouch('touchStart', [start]),
    sendTouch('touchMove', [firstPoint!]),
  ]);
  for (const point of laterPoints) {
    await sendTouch('touchMove', [point]);
  }
  await sendTouch('touchEnd');
}

/** Holds a finger on `locator` until `expectedLocator` appears, and returns the touch. */
export async function holdElement(locator: Locator, expectedLocator: Locator) {
  const touch = await startTouch(locator.page(), await getCenter(locator));
  await expectedLocator.waitFor();
  return touch;
}
