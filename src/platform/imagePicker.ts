import { launchImageLibrary } from 'react-native-image-picker';
import { getFilePath } from './fileUri';
import type { ImagePickerResult } from './services';

export async function pickImages(maxCount: number): Promise<ImagePickerResult> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    // Android devices without the system photo picker ignore a limit above 1.
    selectionLimit: maxCount,
    // With these two options, the picker copies each file without re-encoding it.
    quality: 1,
    assetRepresentationMode: 'current',
  });
  if (errorCode === 'permission') {
    return { status: 'permissionDenied' };
  }
  if (errorCode) {
    throw new Error(`launchImageLibrary failed: ${errorMessage ?? errorCode}`);
  }
  return {
    status: 'picked',
    paths: assets.map(({ uri = '' }) => getFilePath(uri)),
  };
}
