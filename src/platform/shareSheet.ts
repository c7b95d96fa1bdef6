import Share from 'react-native-share';
import { getFileUri } from './fileUri';
import type { SharedFile } from './services';

/** On Android this resolves when the user chooses an app, before that app reads the files. */
export async function shareFiles(files: SharedFile[]): Promise<void> {
  await Share.open({
    urls: files.map(({ path }) => getFileUri(path)),
    // Android only. The library widens it to a wildcard when the files' types differ.
    type: files[0]?.mimeType,
    failOnCancel: false,
  });
}
