import type { KeyValueStorage, SqlConnection } from '../platform/services';
import { createId } from '../records/factories';

const DEVICE_ID_KEY = 'deviceId';

/**
 * The id is stored twice: in the database, which a system backup copies, and in
 * key-value storage, which it does not. A new or restored database therefore
 * disagrees with the storage, and gets a new id.
 */
export async function loadDeviceId(
  connection: SqlConnection,
  storage: KeyValueStorage,
): Promise<string> {
  const [row] = await connection.runQuery<{ deviceId: string | null }>(
    'SELECT deviceId FROM device',
  );
  const storedId = await storage.getItem(DEVICE_ID_KEY);
  return storedId !== null && storedId === row?.deviceId
    ? storedId
    : replaceDeviceId(connection, storage);
}

export async function replaceDeviceId(
  connection: SqlConnection,
  storage: KeyValueStorage,
): Promise<string> {
  const deviceId = createId();
  await connection.executeBatch([
    { sql: 'UPDATE device SET deviceId = ?', parameters: [deviceId] },
  ]);
  await storage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
