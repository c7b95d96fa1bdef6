// Records cross the native boundary as one JSON array a statement, which costs
// one conversion instead of one for each column of each row.
import { COLLECTIONS } from '../../protocol/records';
import type { RunQuery, SqlStatement, SqlValue } from '../platform/services';
import type { Collection, RecordSet, RecordTypes } from '../records/types';

const VERSION_FIELDS = [
  'id',
  'updatedAt',
  'deleted',
  'purged',
  'deviceId',
] as const;

const RECORD_FIELDS: {
  [Name in Collection]: (keyof RecordTypes[Name] & string)[];
} = {
  entries: [...VERSION_FIELDS, 'title', 'pinned', 'pinnedAt', 'createdAt'],
  bullets: [
    ...VERSION_FIELDS,
    'entryId',
    'parentId',
    'sortKey',
    'text',
    'completed',
    'collapsed',
    'conflictSourceId',
  ],
  photos: [
    ...VERSION_FIELDS,
    'bulletId',
    'order',
    'localUri',
    'remoteKey',
    'width',
    'height',
    'bytes',
    'uploadState',
  ],
};

const BOOLEAN_FIELDS = new Set([
  'deleted',
  'purged',
  'pinned',
  'completed',
  'collapsed',
]);

/** These describe one device's copy of a photo's file, and are never pushed. */
const DEVICE_FIELDS = new Set(['localUri', 'uploadState']);

function buildJsonMembers(collection: Collection, fields: string[]): string {
  return fields
    .map(field => {
      const column = `${collection}."${field}"`;
      return BOOLEAN_FIELDS.has(field)
        ? `'${field}', json(iif(${column}, 'true', 'false'))`
        : `'${field}', ${column}`;
    })
    .join(', ');
}

/** An SQL expression for the JSON record of the current row of `collection`. */
export function buildRecordExpression(collection: Collection): string {
  return `json_object(${buildJsonMembers(collection, RECORD_FIELDS[collection])})`;
}

/** Like `buildRecordExpression`, for the record as a push sends it. */
export function buildPushedRecordExpression(collection: Collection): string {
  const fields = RECORD_FIELDS[collection].filter(
    field => !DEVICE_FIELDS.has(field),
  );
  return `json_object(${buildJsonMembers(collection, fields)},
    'baseUpdatedAt', baseRecord ->> '$.updatedAt')`;
}

/** The parsed value of the JSON `expression` for each row of `source`, the SQL after `FROM`. */
export async function selectJsonValues<Value>(
  runQuery: RunQuery,
  expression: string,
  source: string,
  parameters?: SqlValue[],
): Promise<Value[]> {
  const [row] = await runQuery<{ items: string }>(
    `SELECT concat('[', group_concat(item), ']') AS items
     FROM (SELECT ${expression} AS item FROM ${source})`,
    parameters,
  );
  return JSON.parse(row!.items) as Value[];
}

/** `clauses` is the SQL after `FROM collection`. Values belong in `parameters`. */
export function selectRecords<Name extends Collection>(
  runQuery: RunQuery,
  collection: Name,
  clauses: string,
  parameters?: SqlValue[],
): Promise<RecordTypes[Name][]> {
  return selectJsonValues(
    runQuery,
    buildRecordExpression(collection),
    `${collection} ${clauses}`,
    parameters,
  );
}

export function selectRecordsById<Name extends Collection>(
  runQuery: RunQuery,
  collection: Name,
  ids: string[],
): Promise<RecordTypes[Name][]> {
  return selectRecords(
    runQuery,
    collection,
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

/** SQL expressions for the sync columns of an upserted row. */
export interface SyncColumnExpressions {
  syncState: string;
  syncedAt: string;
  /** Evaluated against the existing row. A new row has no base record. */
  baseRecord: string;
}

/** Each record as an array of its values, which is half the JSON of an object. */
export function serializeRows<Name extends Collection>(
  collection: Name,
  records: RecordTypes[Name][],
): string {
  const fields = RECORD_FIELDS[collection];
  return JSON.stringify(
    records.map(record => fields.map(field => record[field])),
  );
}

/** SQL that inserts or replaces the records of `serializeRows`, bound to `?1`. */
export function buildUpsertSql(
  collection: Collection,
  { baseRecord, ...syncColumns }: SyncColumnExpressions,
): string {
  const expressionsByColumn: Record<string, string> = { ...syncColumns };
  for (const [index, field] of RECORD_FIELDS[collection].entries()) {
    expressionsByColumn[`"${field}"`] = `fields ->> '$[${index}]'`;
  }
  if (collection === 'entries') {
    expressionsByColumn.ownerId = '(SELECT ownerId FROM device)';
  }
  const columns = Object.keys(expressionsByColumn);
  const assignments = columns
    .filter(column => column !== '"id"')
    .map(column => `${column} = excluded.${column}`);

  // jsonb parses each row once, instead of once for each column.
  // SQLite needs the WHERE clause to tell ON CONFLICT from a join's ON.
  return `WITH newRows AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?1))
    INSERT INTO ${collection} (${columns.join(', ')})
    SELECT ${Object.values(expressionsByColumn).join(', ')}
    FROM newRows WHERE true
    ON CONFLICT (id) DO UPDATE
    SET ${assignments.join(', ')}, baseRecord = ${baseRecord}`;
}

function buildLocalWriteSql(collection: Collection): string {
  return buildUpsertSql(collection, {
    syncState: `(SELECT iif(ownerId IS NULL, 'local', 'pending') FROM device)`,
    syncedAt: 'NULL',
    baseRecord: `iif(${collection}.syncState = 'synced', ${buildRecordExpression(collection)}, ${collection}.baseRecord)`,
  });
}

const LOCAL_WRITE_SQL: Record<Collection, string> = {
  entries: buildLocalWriteSql('entries'),
  bullets: buildLocalWriteSql('bullets'),
  photos: buildLocalWriteSql('photos'),
};

/** Stores `records` as they are and marks them unsent. A synced row becomes the base record. */
export function buildLocalWriteStatements(
  records: Partial<RecordSet>,
): SqlStatement[] {
  return COLLECTIONS.filter(collection => records[collection]?.length).map(
    collection => ({
      sql: LOCAL_WRITE_SQL[collection],
      parameters: [serializeRows(collection, records[collection] ?? [])],
    }),
  );
}
