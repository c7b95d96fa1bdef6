import type { DecodedImage, FileSystem } from '../../src/platform/services';
import { getScaledSize } from '../../src/utils/imageSize';
import { writeCacheFile } from './fileDialogs';

export async function decodeImage(
  fileSystem: FileSystem,
  uri: string,
): Promise<DecodedImage> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    width: bitmap.width,
    height: bitmap.height,
    saveJpeg: async ({ resize, quality }) => {
      const { width, height } = getScaledSize(bitmap, resize);
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d')!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { path: await writeCacheFile(fileSystem, blob), width, height };
    },
    release: () => bitmap.close(),
  };
}
