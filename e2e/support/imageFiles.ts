import type { Page } from '@playwright/test';
import jpeg from 'jpeg-js';

export interface ImageFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Top left, top right, bottom left, bottom right. */
export const QUADRANT_COLORS = ['#f00', '#0f0', '#00f', '#ff0'];

/** Draws an image of four quadrants in the browser. */
export async function createImageFile(
  page: Page,
  width: number,
  height: number,
  { mimeType = 'image/jpeg', colors = QUADRANT_COLORS } = {},
): Promise<ImageFile> {
  const dataUrl = await page.evaluate(
    image => {
      const canvas = document.createElement('canvas');
      canvas.width = image.width;
      canvas.height = image.height;
      const context = canvas.getContext('2d')!;
      context.scale(image.width / 2, image.height / 2);
      image.colors.forEach((color, index) => {
        context.fillStyle = color;
        context.fillRect(index % 2, Math.floor(index / 2), 1, 1);
      });
      return canvas.toDataURL(image.mimeType);
    },
    { width, height, mimeType, colors },
  );
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return { name: mimeType.replace('/', '.'), mimeType, buffer };
}

/** A JPEG APP1 segment with big-endian EXIF data. Each tag is an id, a type, a count and a value. */
const EXIF_SEGMENT = [
  'ffe1 0064 457869660000', // marker, length, "Exif"
  '4d4d 002a 00000008', // TIFF header
  '0002', // main directory
  '0112 0003 00000001 00060000', // Orientation: rotate 90° clockwise
  '8825 0004 00000001 00000026', // offset of the GPS directory
  '00000000',
  '0002', // GPS directory
  '0001 0002 00000002 4e000000', // GPSLatitudeRef: N
  '0002 0005 00000003 00000044', // offset of GPSLatitude
  '00000000',
  '00000026 00000001 0000002a 00000001 00000000 00000001', // 38° 42′ 0″
];

/** Tags a JPEG as a phone held upright does: with a rotation and a location. */
export function addExif(file: ImageFile): ImageFile {
  const segment = Buffer.from(EXIF_SEGMENT.join('').replaceAll(' ', ''), 'hex');
  const { buffer } = file;
  return {
    ...file,
    buffer: Buffer.concat([buffer.subarray(0, 2), segment, buffer.subarray(2)]),
  };
}

/** `colors` holds the centre of each quadrant, with each channel rounded to 0 or f. */
export function inspectJpeg(buffer: Buffer) {
  const { width, height, data } = jpeg.decode(buffer);
  const colors = [0.25, 0.75].flatMap(y =>
    [0.25, 0.75].map(x => {
      const offset =
        4 * (Math.floor(y * height) * width + Math.floor(x * width));
      const channels = [...data.subarray(offset, offset + 3)];
      return `#${channels.map(value => (value < 128 ? '0' : 'f')).join('')}`;
    }),
  );
  return { width, height, colors, hasExif: buffer.includes('Exif\0\0') };
}
