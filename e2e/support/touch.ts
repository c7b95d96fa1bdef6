import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts one finger down, with real touch events. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    touchPoints: Point[],
  ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position = start;
  await sendTouch('touchStart', [start]);

  return {
    async moveTo(end: Point, stepCount = 4) {
      for (let step = 1; step <= stepCount; step += 1) {
        const x = position.x + ((end.x - position.x) * step) / stepCount;
        const y = position.y + ((end.y - position.y) * step) / stepCount;
        await sendTouch('touchMove', [{ x, y }]);
      }
      position = end;
    },
    release: () => sendTouch('touchEnd', []),
    cancel: () => sendTouch('touchCancel', []),
  };
}

export async function swipeElement(locator: Locator, distance: Partial<Point>) {
  const start = await getCenter(locator);
  const touch = await startTouch(locator.page(), start);
  await touch.moveTo({
    x: start.x + (distance.x ?? 0),
    y: start.y + (distance.y ?? 0),
  });
  await touch.release();
}

/** Holds a finger on `locator` until `expectedLocator` appears, and returns the touch. */
export async function holdElement(locator: Locator, expectedLocator: Locator) {
  const touch = await startTouch(locator.page(), await getCenter(locator));
  await expectedLocator.waitFor();
  return touch;
}
