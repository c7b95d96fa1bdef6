export const CREATE_SEARCH_TABLES: string[] = [
  // One row for each entry: its normalized title and bullets, one to a line, and a JSON array
  // of those bullets' rowids. A write deletes the row, and a search rebuilds it.
  // VACUUM can change rowids, so it may run only while this table is empty.
  `CREATE TABLE searchIndex (
    entryId TEXT PRIMARY KEY NOT NULL,
    lines TEXT NOT NULL,
    bulletRowIds TEXT NOT NULL
  )`,
  `CREATE TRIGGER afterBulletInsert AFTER INSERT ON bullets BEGIN
    DELETE FROM searchIndex WHERE entryId = new.entryId;
  END`,
  `CREATE TRIGGER afterBulletUpdate
  AFTER UPDATE OF text, deleted, entryId, parentId, sortKey ON bullets BEGIN
    DELETE FROM searchIndex WHERE entryId = old.entryId OR entryId = new.entryId;
  END`,
  `CREATE TRIGGER afterBulletDelete AFTER DELETE ON bullets BEGIN
    DELETE FROM searchIndex WHERE entryId = old.entryId;
  END`,
  `CREATE TRIGGER afterEntryUpdate AFTER UPDATE OF title ON entries BEGIN
    DELETE FROM searchIndex WHERE entryId = new.id;
  END`,
  `CREATE TRIGGER afterEntryDelete AFTER DELETE ON entries BEGIN
    DELETE FROM searchIndex WHERE entryId = old.id;
  END`,
];
