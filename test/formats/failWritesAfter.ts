import type { TestDevice } from '../testDevice';

const DISK_WRITES = [
  'createDirectory',
  'writeBytes',
  'appendBytes',
  'moveFile',
] as const;

/**
 * Lets `allowedCount` file and database writes succeed and rejects every later one. After a
 * kill, deletes fail too, so no clean-up code has an effect. Returns the function that ends the fault.
 */
export function failWritesAfter(
  { services: { fileSystem }, connection }: TestDevice,
  fault: 'kill' | 'full disk',
  allowedCount: number,
) {
  let writeCount = 0;
  function addFault<Write extends (...parameters: never[]) => Promise<void>>(
    write: Write,
  ) {
    return async (...parameters: Parameters<Write>) => {
      writeCount += 1;
      if (writeCount > allowedCount) {
        throw new Error(`write ${writeCount} failed: ${fault}`);
      }
      await write(...parameters);
    };
  }

  const originalFileSystem = { ...fileSystem };
  const { executeBatch } = connection;
  for (const name of DISK_WRITES) {
    Object.assign(fileSystem, { [name]: addFault(fileSystem[name]) });
  }
  if (fault === 'kill') {
    fileSystem.deletePath = addFault(fileSystem.deletePath);
  }
  connection.executeBatch = addFault(executeBatch);
  return () => {
    Object.assign(fileSystem, originalFileSystem);
    connection.executeBatch = executeBatch;
  };
}
