import fc from 'fast-check';
import {
  clampScrollIndex,
  getSwipeTargetIndex,
  getViewerLayout,
  NO_ZOOM,
  panByDistance,
  projectPan,
  toggleZoom,
  zoomAroundPoint,
} from '../../src/components/photos/viewer/viewerGeometry';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };
const LANDSCAPE = getViewerLayout({ width: 1600, height: 1200 }, VIEWPORT);
const FULL_SCREEN = getViewerLayout({ width: 800, height: 1600 }, VIEWPORT);

it('fits the photo inside the viewport', () => {
  expect(LANDSCAPE.fittedSize).toEqual({ width: 400, height: 300 });
});

it('keeps the pixel between the fingers in position while zooming in', () => {
  const pinchArbitrary = fc.record({
    x: fc.nat(VIEWPORT.width),
    y: fc.nat(VIEWPORT.height),
    scaleChange: fc.double({ min: 1, max: 3, noNaN: true }),
  });
  const getPixel = (zoom, point, axis) =>
    (point[axis] - CENTER[axis] - zoom[axis]) / zoom.scale;
  const applyPinch = (zoom, pinch) =>
    zoomAroundPoint(FULL_SCREEN, zoom, pinch, pinch.scaleChange);

  fc.assert(
    fc.property(pinchArbitrary, pinchArbitrary, (first, second) => {
      const before = applyPinch(NO_ZOOM, first);
      const after = applyPinch(before, second);
      for (const axis of ['x', 'y']) {
        expect(getPixel(after, second, axis)).toBeCloseTo(
          getPixel(before, second, axis),
        );
      }
    }),
    { seed: 1 },
  );
});

it('stops zooming in at maxScale', () => {
  expect(zoomAroundPoint(FULL_SCREEN, NO_ZOOM, CENTER, 100).scale).toBe(5);
});

it('stops zooming out at the fitted, centred photo', () => {
  const zoom = { scale: 3, x: 400, y: 50 };

  expect(zoomAroundPoint(LANDSCAPE, zoom, CENTER, 0.1)).toEqual(NO_ZOOM);
});

it('pans only to the edge of the photo, and not along a side that fits', () => {
  const zoom = { ...NO_ZOOM, scale: 2 };

  expect(panByDistance(LANDSCAPE, zoom, { x: -999, y: 999 })).toEqual({
    scale: 2,
    x: -200,
    y: 0,
  });
});

it('continues a released pan in the direction of its velocity', () => {
  const zoom = { ...NO_ZOOM, scale: 2 };

  expect(projectPan(FULL_SCREEN, zoom, { x: 500, y: -9000 })).toEqual({
    scale: 2,
    x: 100,
    y: -400,
  });
});

it('fills the width with a long screenshot on a double tap', () => {
  const layout = getViewerLayout({ width: 100, height: 1600 }, VIEWPORT);

  const { scale } = toggleZoom(layout, NO_ZOOM, CENTER);

  expect(layout.fittedSize.width * scale).toBe(VIEWPORT.width);
});

it('resets a zoomed photo on a double tap', () => {
  expect(toggleZoom(LANDSCAPE, { scale: 1.2, x: 9, y: 0 }, CENTER)).toEqual(
    NO_ZOOM,
  );
});

it.each([
  ['a short, slow swipe', 1, 0.1, 0, 1],
  ['a long swipe', 1, 0.5, 0, 2],
  ['a short, fast swipe', 1, -0.1, -3, 0],
  ['a very fast swipe', 0, 0.9, 50, 1],
  ['a swipe before the first photo', 0, -0.9, 0, 0],
  ['a swipe past the last photo', 2, 0.9, 0, 2],
])(
  'ends %s from index %i on the expected photo',
  (_, index, distance, velocity, expectedIndex) => {
    expect(getSwipeTargetIndex(index, 3, { distance, velocity })).toBe(
      expectedIndex,
    );
  },
);

it('limits scrolling past either end', () => {
  expect([-1, 1.5, 3].map(index => clampScrollIndex(index, 3))).toEqual([
    -0.15, 1.5, 2.15,
  ]);
});
