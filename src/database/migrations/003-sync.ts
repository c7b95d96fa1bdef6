export const CREATE_SYNC_TABLES: string[] = [
  // The account and the server state that the cursors, the base records and each
  // row's syncedAt describe. Unlike ownerId, these outlive a sign-out.
  `ALTER TABLE device ADD COLUMN linkedUserId TEXT`,
  `ALTER TABLE device ADD COLUMN syncEpoch TEXT`,
  `CREATE TABLE syncCursors (
    collection TEXT PRIMARY KEY NOT NULL,
    lastPulledAt TEXT
  )`,
  // Partial indexes hold only the rows that need work, so an idle sync scans none.
  `CREATE INDEX unsentEntries ON entries (syncedAt) WHERE syncedAt IS NULL`,
  `CREATE INDEX unsentBullets ON bullets (syncedAt) WHERE syncedAt IS NULL`,
  `CREATE INDEX unsentPhotos ON photos (syncedAt) WHERE syncedAt IS NULL`,
  `CREATE INDEX entryTombstones ON entries (syncedAt, updatedAt) WHERE purged`,
  `CREATE INDEX bulletTombstones ON bullets (syncedAt, updatedAt) WHERE purged`,
  `CREATE INDEX photoTombstones ON photos (syncedAt, updatedAt) WHERE deleted`,
  `CREATE INDEX photosToUpload ON photos (uploadState)
    WHERE uploadState <> 'done' AND localUri IS NOT NULL AND NOT deleted`,
  `CREATE INDEX photosToDownload ON photos (updatedAt)
    WHERE localUri IS NULL AND remoteKey IS NOT NULL AND NOT deleted`,
];
