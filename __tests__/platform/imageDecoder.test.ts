import { ImageManipulator } from 'expo-image-manipulator';
import { decodeImage } from '../../src/platform/imageDecoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockNextContext(size = { width: 4000, height: 3000 }) {
  const image = {
    ...size,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/a.jpg', ...size })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  return { context, image };
}

async function decodeMockImage(size) {
  const source = mockNextContext(size);
  const output = mockNextContext(size);
  return { source, output, decodedImage: await decodeImage('file:///a.heic') };
}

beforeEach(() => ImageManipulator.manipulate.mockReset());

it.each([
  [
    { width: 4000, height: 3000 },
    { width: 1600 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 3000, height: 4000 },
    { height: 1600 },
    { width: 1200, height: 1600 },
  ],
  [{ width: 8000, height: 1 }, { width: 1600 }, { width: 1600, height: 1 }],
])('scales %j by %j to %j', async (size, resize, expectedSize) => {
  const { decodedImage, output } = await decodeMockImage(size);

  await decodedImage.saveJpeg({ resize, quality: 0.7 });

  expect(output.context.resize).toHaveBeenCalledWith(expectedSize);
});

it('keeps the size when resize is null', async () => {
  const { decodedImage, output } = await decodeMockImage();

  await decodedImage.saveJpeg({ resize: null, quality: 0.7 });

  expect(output.context.resize).not.toHaveBeenCalled();
});

it('saves a JPEG file at the given quality', async () => {
  const { decodedImage, output } = await decodeMockImage();

  const file = await decodedImage.saveJpeg({ resize: null, quality: 0.7 });

  expect(output.image.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.7,
  });
  expect(file).toEqual({ path: '/cache/a.jpg', width: 4000, height: 3000 });
});

it('holds the decoded bitmap until release is called', async () => {
  const { decodedImage, source } = await decodeMockImage();
  expect(source.image.release).not.toHaveBeenCalled();

  decodedImage.release();

  expect(source.image.release).toHaveBeenCalled();
});

it('releases the scaled bitmap when saving fails', async () => {
  const { decodedImage, output } = await decodeMockImage();
  output.image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(
    decodedImage.saveJpeg({ resize: null, quality: 0.7 }),
  ).rejects.toThrow('ENOSPC');
  expect(output.image.release).toHaveBeenCalled();
});

it('releases the context when decoding fails', async () => {
  const { context } = mockNextContext();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(decodeImage('file:///corrupt.jpg')).rejects.toThrow(
    'Could not load',
  );
  expect(context.release).toHaveBeenCalled();
});
