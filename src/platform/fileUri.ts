const FILE_SCHEME = 'file://';

export function getFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Native libraries return percent-encoded file URIs, which react-native-fs does not decode. */
export function getFilePath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new Error(`uri must start with ${FILE_SCHEME}, received "${uri}"`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
