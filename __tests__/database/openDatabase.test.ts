import { openLocalDatabase } from '../../src/database/localDatabase';
import {
  migrateDatabase,
  NewerDatabaseError,
} from '../../src/database/migrateDatabase';
import { CREATE_RECORD_TABLES } from '../../src/database/migrations/001-records';
import { buildLocalWriteStatements } from '../../src/database/recordSql';
import { buildEntryRecords } from '../../test/buildOutline';
import { searchEntries } from '../../test/searchEntries';
import { storeEntry } from '../../test/storeEntry';
import { createTestDevice, loadTestStores } from '../../test/testDevice';

async function createVersion1Device() {
  const device = await createTestDevice();
  const { entry, bullets } = buildEntryRecords('- milk', { title: 'Shop' });
  device.sqlite.run(
    [...CREATE_RECORD_TABLES, 'PRAGMA user_version = 1'].join(';'),
  );
  await device.connection.executeBatch(
    buildLocalWriteStatements({ entries: [entry], bullets }),
  );
  return device;
}

async function readDeviceId(device) {
  return (await openLocalDatabase(device.services)).getDeviceId();
}

describe('migrations', () => {
  it('keep the entries of a version 1 database', async () => {
    const stores = await loadTestStores(await createVersion1Device());

    expect(await searchEntries(stores, 'milk')).toEqual(['Shop: milk']);
  });

  it('write nothing to a current database', async () => {
    const { connection } = await createTestDevice();
    await migrateDatabase(connection);
    const executeBatch = jest.spyOn(connection, 'executeBatch');

    await migrateDatabase(connection);

    expect(executeBatch).not.toHaveBeenCalled();
  });

  it('change nothing when one statement fails', async () => {
    const { sqlite, connection } = await createVersion1Device();
    sqlite.run(
      'CREATE TRIGGER afterEntryDelete AFTER DELETE ON entries BEGIN SELECT 1; END',
    );
    const file = sqlite.export();

    await expect(migrateDatabase(connection)).rejects.toThrow('already exists');

    expect(Buffer.compare(sqlite.export(), file)).toBe(0);
  });
});

describe('a database that cannot be opened', () => {
  it('is left unchanged when it is newer than the app', async () => {
    const device = await createTestDevice();
    await storeEntry(device, 'Notes');
    device.sqlite.run('PRAGMA user_version = 999');
    const file = device.sqlite.export();

    await expect(openLocalDatabase(device.services)).rejects.toThrow(
      NewerDatabaseError,
    );

    expect(Buffer.compare(device.sqlite.export(), file)).toBe(0);
  });

  it('gets no write when it is corrupt', async () => {
    const file = (await createVersion1Device()).sqlite.export();
    const device = await createTestDevice({}, file.fill(7, 100, 4096));
    const executeBatch = jest.spyOn(device.connection, 'executeBatch');

    await expect(openLocalDatabase(device.services)).rejects.toThrow(
      'malformed',
    );

    expect(executeBatch).not.toHaveBeenCalled();
  });
});

describe('the device id', () => {
  it('survives a restart', async () => {
    const device = await createTestDevice();
    const deviceId = await readDeviceId(device);

    expect(await readDeviceId(device)).toBe(deviceId);
  });

  it('is new on a phone that restored a backup of the database', async () => {
    const device = await createTestDevice();
    const deviceId = await readDeviceId(device);

    const restoredDevice = await createTestDevice({}, device.sqlite.export());

    expect(await readDeviceId(restoredDevice)).not.toBe(deviceId);
  });

  it('is new for a new database on the same phone', async () => {
    const device = await createTestDevice();
    const deviceId = await readDeviceId(device);
    const { keyValueStorage } = device.services;

    expect(
      await readDeviceId(await createTestDevice({ keyValueStorage })),
    ).not.toBe(deviceId);
  });
});
