import { createId } from '../../src/records/factories';
import type { TestDevice } from '../testDevice';
import { decodeTestImage, encodeTestImage } from '../testImages';

/** An image, the raw bytes of a file, or null for a path with no file. */
export type PickedFile =
  Parameters<typeof encodeTestImage>[0] | Uint8Array | null;

export const CAMERA_IMAGE = { width: 4000, height: 3000 };

/** Images labelled `1`, `2` and so on. */
export function createImages(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    ...CAMERA_IMAGE,
    label: String(index + 1),
  }));
}

/** Makes the picker return temporary copies of `files`, whatever its `maxCount`. */
export function selectInAlbum(device: TestDevice, files: PickedFile[]) {
  const pickImages = jest.fn(async () => ({
    status: 'picked' as const,
    paths: files.map(file => {
      const path = `/cache/picked-${createId()}`;
      if (file) {
        device.files.set(path, [
          'width' in file ? encodeTestImage(file) : file,
        ]);
      }
      return path;
    }),
  }));
  device.services.pickImages = pickImages;
  return pickImages;
}

/** Holds back every decode until the returned function is called. */
export function pauseDecoding({ services }: TestDevice) {
  const { decodeImage } = services;
  let resumeDecoding!: () => void;
  const resumed = new Promise<void>(resolve => (resumeDecoding = resolve));
  services.decodeImage = uri => resumed.then(() => decodeImage(uri));
  return resumeDecoding;
}

/** The sorted paths of the files below `directory`. */
export function listFilePaths({ files }: TestDevice, directory = '') {
  return [...files.keys()]
    .filter(path => files.get(path) && path.startsWith(`${directory}/`))
    .sort();
}

/** The sorted paths of the photo and thumbnail files that `photos` need. */
export function listExpectedPaths(photos: readonly { id: string }[]) {
  return photos
    .flatMap(({ id }) => [`${id}.jpg`, `${id}.thumbnail.jpg`])
    .map(fileName => `/documents/photos/${fileName}`)
    .sort();
}

export function readStoredImage({ files }: TestDevice, localUri: string) {
  return decodeTestImage(files.get(`/documents/${localUri}`)![0]!);
}
