import type { JpegOptions } from '../platform/services';
import type { Size } from '../utils/imageSize';

/** In density-independent pixels. */
export const THUMBNAIL_HEIGHT = 72;

const MAX_PHOTO_LONG_SIDE = 1600;
/** Sharp at a pixel density of 3. */
const MAX_THUMBNAIL_SHORT_SIDE = 3 * THUMBNAIL_HEIGHT;

export function getPhotoResize({ width, height }: Size): JpegOptions['resize'] {
  if (Math.max(width, height) <= MAX_PHOTO_LONG_SIDE) {
    return null;
  }
  return width >= height
    ? { width: MAX_PHOTO_LONG_SIDE }
    : { height: MAX_PHOTO_LONG_SIDE };
}

/** Limits the shorter side, because the strip crops the longer side of a very narrow photo. */
export function getThumbnailResize({
  width,
  height,
}: Size): JpegOptions['resize'] {
  if (Math.min(width, height) <= MAX_THUMBNAIL_SHORT_SIDE) {
    return null;
  }
  return width >= height
    ? { height: MAX_THUMBNAIL_SHORT_SIDE }
    : { width: MAX_THUMBNAIL_SHORT_SIDE };
}
