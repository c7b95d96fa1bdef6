import { createTestDevice, type TestDevice } from '../testDevice';

type Interceptor = (runOperation: () => Promise<void>) => Promise<void>;

function interceptMethod(target, name: string, intercept: Interceptor) {
  const method = target[name];
  target[name] = (...parameters) => intercept(() => method(...parameters));
}

/** Makes the file operation at `failingIndex`, of those that need disk space, reject. */
export function failFileWrite({ services }: TestDevice, failingIndex: number) {
  let writeCount = 0;
  for (const name of ['createDirectory', 'writeBytes', 'moveFile']) {
    interceptMethod(services.fileSystem, name, runOperation =>
      writeCount++ === failingIndex
        ? Promise.reject(new Error('ENOSPC: no space left on device'))
        : runOperation(),
    );
  }
}

/**
 * Copies the storage after each change to a file or the database, and in the middle of each
 * file write. The returned function gives one device for each copy, as a kill would leave it.
 */
export function recordStorageSnapshots(device: TestDevice) {
  const { fileSystem } = device.services;
  const snapshots = [];
  const takeSnapshot = () =>
    snapshots.push({
      files: new Map(device.files),
      databaseFile: device.sqlite.export(),
    });
  const runAndTakeSnapshot: Interceptor = async runOperation => {
    await runOperation();
    takeSnapshot();
  };

  interceptMethod(device.connection, 'executeBatch', runAndTakeSnapshot);
  for (const name of [
    'createDirectory',
    'writeBytes',
    'moveFile',
    'deletePath',
  ]) {
    interceptMethod(fileSystem, name, runAndTakeSnapshot);
  }
  const { writeBytes } = fileSystem;
  fileSystem.writeBytes = async (path, bytes) => {
    await writeBytes(path, bytes.slice(0, bytes.length / 2));
    await writeBytes(path, bytes);
  };

  return () =>
    Promise.all(
      snapshots.map(async ({ files, databaseFile }) => {
        const copy = await createTestDevice({}, databaseFile);
        files.forEach((chunks, path) => copy.files.set(path, chunks));
        device.keyValues.forEach((value, key) =>
          copy.keyValues.set(key, value),
        );
        return copy;
      }),
    );
}
