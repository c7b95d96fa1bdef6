// baseRecord is the JSON of the last version known to be on the server. It is
// NULL while the row is synced, because the row itself is that version.
const SYNC_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  updatedAt TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  purged INTEGER NOT NULL,
  deviceId TEXT,
  syncState TEXT NOT NULL,
  baseRecord TEXT,
  syncedAt TEXT`;

export const CREATE_RECORD_TABLES: string[] = [
  `CREATE TABLE entries (${SYNC_COLUMNS},
    ownerId TEXT,
    title TEXT NOT NULL,
    pinned INTEGER NOT NULL,
    pinnedAt TEXT,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE bullets (${SYNC_COLUMNS},
    entryId TEXT NOT NULL,
    parentId TEXT,
    sortKey TEXT NOT NULL,
    text TEXT NOT NULL,
    completed INTEGER NOT NULL,
    collapsed INTEGER NOT NULL,
    conflictSourceId TEXT,
    hasText INTEGER AS (NOT deleted AND trim(text) <> '') STORED
  )`,
  `CREATE TABLE photos (${SYNC_COLUMNS},
    bulletId TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    localUri TEXT,
    remoteKey TEXT,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    uploadState TEXT NOT NULL
  )`,
  `CREATE INDEX entriesInHomeOrder
    ON entries (deleted, concat(pinned, iif(pinned, pinnedAt, updatedAt), id))`,
  `CREATE INDEX bulletsByEntry ON bullets (entryId, hasText, parentId, sortKey)`,
  `CREATE INDEX photosByBullet ON photos (bulletId)`,
  // One row. ownerId is NULL while the device is signed out.
  `CREATE TABLE device (deviceId TEXT, ownerId TEXT)`,
  `INSERT INTO device DEFAULT VALUES`,
  // Choices that stay on this device.
  `CREATE TABLE entryPreferences (
    entryId TEXT PRIMARY KEY NOT NULL,
    hidesCompleted INTEGER NOT NULL
  )`,
];
