import type { JpegOptions } from '../../src/platform/services';

export interface ImageSize {
  width: number;
  height: number;
}

/** Like expo-image-manipulator, this enlarges an image that is smaller than `resize`. */
export function getResizedSize(
  { width, height }: ImageSize,
  resize: JpegOptions['resize'],
): ImageSize {
  if (!resize) {
    return { width, height };
  }
  const scale =
    'width' in resize ? resize.width / width : resize.height / height;
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}
