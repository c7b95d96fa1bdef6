import type { FileSystem, Services } from '../../src/platform/services';

function openFileDialog(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export async function writeCacheFile(
  fileSystem: FileSystem,
  blob: Blob,
): Promise<string> {
  const path = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}`;
  await fileSystem.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
  return path;
}

/** The pickers are file inputs, and the share sheet downloads its files. */
export function createFileDialogs(
  fileSystem: FileSystem,
): Pick<Services, 'pickImages' | 'pickDocument' | 'shareFiles'> {
  return {
    // Like the picker of an older Android, this one can return more than maxCount files.
    pickImages: async () => {
      const files = await openFileDialog('image/*', true);
      const paths = await Promise.all(
        files.map(file => writeCacheFile(fileSystem, file)),
      );
      return { status: 'picked', paths };
    },
    pickDocument: async () => {
      const [file] = await openFileDialog('', false);
      return file
        ? { name: file.name, path: await writeCacheFile(fileSystem, file) }
        : null;
    },
    shareFiles: async files => {
      for (const { path, mimeType } of files) {
        const bytes = (await fileSystem.readBytes(path)) as BlobPart;
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
        link.download = path.slice(path.lastIndexOf('/') + 1);
        link.click();
      }
    },
  };
}
