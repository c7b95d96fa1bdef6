import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { getFilePath } from './fileUri';
import type { PickedDocument } from './services';

/** On Android, `uri` is a content URI, which has no path. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    // keepLocalCopy creates a new directory for each call.
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return getFilePath(copy.localUri);
}

export async function pickDocument(): Promise<PickedDocument | null> {
  try {
    // No type filter: OPML and Markdown files have no dependable MIME type.
    const [{ uri, name }] = await pick({ mode: 'import' });
    return { name: name ?? '', path: await copyToCache(uri) };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
