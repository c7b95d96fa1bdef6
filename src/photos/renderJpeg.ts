import type {
  FileSystem,
  JpegFile,
  JpegOptions,
  Services,
} from '../platform/services';
import { deleteUnusedFiles } from './photoFiles';
import type { Size } from '../utils/imageSize';

const JPEG_QUALITY = 0.7;
const JPEG_END_MARKER = [0xff, 0xd9];

/** The file is missing, corrupt or in a format that the device cannot decode. */
export class UnreadableImageError extends Error {}

async function hasJpegEndMarker(
  fileSystem: FileSystem,
  path: string,
): Promise<boolean> {
  const { length } = JPEG_END_MARKER;
  const offset = (await fileSystem.getFileSize(path)) - length;
  if (offset < 0) {
    return false;
  }
  const bytes = await fileSystem.readBytes(path, { offset, length });
  return JPEG_END_MARKER.every((byte, index) => bytes[index] === byte);
}

/** Encodes the image at `sourcePath` again, upright and with no metadata, in the cache directory. */
export async function renderJpeg(
  { fileSystem, decodeImage }: Services,
  sourcePath: string,
  getResize: (size: Size) => JpegOptions['resize'],
): Promise<JpegFile> {
  const image = await decodeImage(fileSystem.getFileUri(sourcePath)).catch(
    (cause: unknown) => {
      throw new UnreadableImageError(
        `sourcePath is not a decodable image: ${sourcePath}`,
        { cause },
      );
    },
  );
  const jpeg = await image
    .saveJpeg({ resize: getResize(image), quality: JPEG_QUALITY })
    .finally(image.release);

  // On Android, saveJpeg resolves even when a full disk has truncated its output.
  if (!(await hasJpegEndMarker(fileSystem, jpeg.path))) {
    await deleteUnusedFiles(fileSystem, [jpeg.path]);
    throw new Error(`saveJpeg wrote a truncated file: ${jpeg.path}`);
  }
  return jpeg;
}
