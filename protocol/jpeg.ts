export const JPEG_CONTENT_TYPE = 'image/jpeg';

/** The start-of-image marker and the first byte of the next marker. */
export const JPEG_SIGNATURE = [0xff, 0xd8, 0xff] as const;

export function hasJpegSignature(bytes: ArrayLike<number>): boolean {
  return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}
