import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
} from 'expo-image-manipulator';
import { getScaledSize, type Size } from '../utils/imageSize';
import { getFilePath } from './fileUri';
import type { DecodedImage, JpegFile, JpegOptions } from './services';

async function renderImage(
  source: string | ImageRef,
  size: Size | null,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) {
      context.resize(size);
    }
    return await context.renderAsync();
  } finally {
    // The context holds its own reference to the bitmap.
    context.release();
  }
}

async function saveJpeg(
  image: ImageRef,
  { resize, quality }: JpegOptions,
): Promise<JpegFile> {
  const scaledImage = await renderImage(
    image,
    // Given one side, Android truncates the other and throws when that gives 0.
    resize && getScaledSize(image, resize),
  );
  try {
    const { uri, width, height } = await scaledImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return { path: getFilePath(uri), width, height };
  } finally {
    scaledImage.release();
  }
}

export async function decodeImage(uri: string): Promise<DecodedImage> {
  const image = await renderImage(uri, null);
  return {
    width: image.width,
    height: image.height,
    saveJpeg: options => saveJpeg(image, options),
    release: () => image.release(),
  };
}
