import { getScaledSize, type Size } from '../src/utils/imageSize';
import type { FileSystem, Services } from '../src/platform/services';

const JPEG_START = [0xff, 0xd8, 0xff];
const JPEG_END = [0xff, 0xd9];

/** A file with JPEG markers that holds only its size and a label, in place of pixels. */
export function encodeTestImage(image: Size & { label?: string }) {
  return Uint8Array.from([
    ...JPEG_START,
    ...Buffer.from(JSON.stringify(image)),
    ...JPEG_END,
  ]);
}

export function decodeTestImage(bytes: Uint8Array) {
  return JSON.parse(
    Buffer.from(bytes.slice(JPEG_START.length, -JPEG_END.length)).toString(),
  );
}

export function createTestImageDecoder(
  fileSystem: FileSystem,
): Services['decodeImage'] {
  let fileCount = 0;
  return async uri => {
    const image = decodeTestImage(
      await fileSystem.readBytes(uri.slice('file://'.length)),
    );
    let isReleased = false;
    return {
      width: image.width,
      height: image.height,
      saveJpeg: async ({ resize, quality }) => {
        if (isReleased) {
          throw new Error('saveJpeg was called after release');
        }
        const size = getScaledSize(image, resize);
        fileCount += 1;
        const path = `${fileSystem.cacheDirectory}/rendered-${fileCount}.jpg`;
        await fileSystem.writeBytes(
          path,
          encodeTestImage({ ...image, ...size, quality }),
        );
        return { path, ...size };
      },
      release: () => {
        isReleased = true;
      },
    };
  };
}
