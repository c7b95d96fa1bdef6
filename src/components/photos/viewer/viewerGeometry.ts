// A worklet captures the functions that it calls when it is defined, so each comes before its callers.
import type { Size } from '../../../utils/imageSize';

const MIN_DOUBLE_TAP_SCALE = 2.5;
const MAX_DOUBLE_TAP_SCALE = 16;
/** A released swipe counts as far as its velocity would take it in this time. */
const SWIPE_PROJECTION_SECONDS = 0.2;
/** The fraction of the viewport's width that a swipe must cover to change the photo. */
const SWIPE_THRESHOLD = 0.3;

type Point = { x: number; y: number };

/** A scale of 1 fits the photo in the viewport. `x` and `y` offset its centre from the viewport's. */
export type Zoom = Point & { scale: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export interface ViewerLayout {
  viewport: Size;
  /** The photo's size at a scale of 1. */
  fittedSize: Size;
  /** Large enough to fill the viewport, so that a long screenshot can be read. */
  doubleTapScale: number;
  maxScale: number;
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getViewerLayout(photo: Size, viewport: Size): ViewerLayout {
  const ratios = [viewport.width / photo.width, viewport.height / photo.height];
  const fitRatio = Math.min(...ratios);
  const doubleTapScale = clampValue(
    Math.max(...ratios) / fitRatio,
    MIN_DOUBLE_TAP_SCALE,
    MAX_DOUBLE_TAP_SCALE,
  );
  return {
    viewport,
    fittedSize: {
      width: photo.width * fitRatio,
      height: photo.height * fitRatio,
    },
    doubleTapScale,
    maxScale: 2 * doubleTapScale,
  };
}

/** Moves the photo until its edge meets the viewport's. A side that fits stays centred. */
export function panByDistance(
  { viewport, fittedSize }: ViewerLayout,
  { scale, x, y }: Zoom,
  distance: Point,
): Zoom {
  'worklet';
  const maxX = Math.max(fittedSize.width * scale - viewport.width, 0) / 2;
  const maxY = Math.max(fittedSize.height * scale - viewport.height, 0) / 2;
  return {
    scale,
    x: clampValue(x + distance.x, -maxX, maxX),
    y: clampValue(y + distance.y, -maxY, maxY),
  };
}

/** Where a pan that is released at `velocity`, in pixels a second, comes to rest. */
export function projectPan(
  layout: ViewerLayout,
  zoom: Zoom,
  velocity: Point,
): Zoom {
  'worklet';
  return panByDistance(layout, zoom, {
    x: velocity.x * SWIPE_PROJECTION_SECONDS,
    y: velocity.y * SWIPE_PROJECTION_SECONDS,
  });
}

/** Keeps the pixel at `focalPoint`, which is measured from the viewport's top left corner, in position. */
export function zoomAroundPoint(
  layout: ViewerLayout,
  zoom: Zoom,
  focalPoint: Point,
  scaleChange: number,
): Zoom {
  'worklet';
  const { viewport, maxScale } = layout;
  const scale = clampValue(zoom.scale * scaleChange, 1, maxScale);
  const growth = scale / zoom.scale - 1;
  return panByDistance(
    layout,
    { scale, x: zoom.x, y: zoom.y },
    {
      x: (viewport.width / 2 + zoom.x - focalPoint.x) * growth,
      y: (viewport.height / 2 + zoom.y - focalPoint.y) * growth,
    },
  );
}

export function toggleZoom(
  layout: ViewerLayout,
  zoom: Zoom,
  focalPoint: Point,
): Zoom {
  'worklet';
  return zoom.scale > 1
    ? NO_ZOOM
    : zoomAroundPoint(layout, zoom, focalPoint, layout.doubleTapScale);
}

/** The index that a swipe ends on. `swipe` is in viewport widths, positive towards later photos. */
export function getSwipeTargetIndex(
  index: number,
  photoCount: number,
  swipe: { distance: number; velocity: number },
): number {
  'worklet';
  const distance = swipe.distance + swipe.velocity * SWIPE_PROJECTION_SECONDS;
  const step = Math.abs(distance) < SWIPE_THRESHOLD ? 0 : Math.sign(distance);
  return clampValue(index + step, 0, photoCount - 1);
}

/** How much further a swipe has moved down than sideways, and at least 0. */
export function getDownwardDistance(swipe: {
  translationX: number;
  translationY: number;
}): number {
  'worklet';
  return Math.max(swipe.translationY - Math.abs(swipe.translationX), 0);
}

/** Lets a swipe pass the first or last photo only far enough to show that no other follows. */
export function clampScrollIndex(
  scrollIndex: number,
  photoCount: number,
): number {
  'worklet';
  const overscroll = SWIPE_THRESHOLD / 2;
  return clampValue(scrollIndex, -overscroll, photoCount - 1 + overscroll);
}
