import { launchImageLibrary } from 'react-native-image-picker';
import { pickImages } from '../../src/platform/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

it('requests at most maxCount unmodified photos', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [] });

  await pickImages(3);

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 3,
    quality: 1,
    assetRepresentationMode: 'current',
  });
});

it('returns the paths of the picked photos', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a%20b.jpg' }],
  });

  expect(await pickImages(1)).toEqual({
    status: 'picked',
    paths: ['/tmp/a b.jpg'],
  });
});

it('returns no paths when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await pickImages(1)).toEqual({ status: 'picked', paths: [] });
});

it('reports a denied permission', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  expect(await pickImages(1)).toEqual({ status: 'permissionDenied' });
});

it('rejects for any other errorCode', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(pickImages(1)).rejects.toThrow('Unsupported file type');
});
