import { isDeepStrictEqual } from 'node:util';
import { RECORD_SCHEMAS, COLLECTIONS } from '../../../protocol/records';
import { selectRecords } from '../../../src/database/recordSql';
import { selectUnsentCounts } from '../../../src/database/unsentRecords';
import { createOutlines } from '../../../src/outline/createOutlines';
import { resolveLocalUri } from '../../../src/photos/photoFiles';
import type { Collection, RecordSet } from '../../../src/records/types';
import { formatOutline } from '../../buildOutline';
import type { SimulatedDevice } from './simulatedDevice';
import { listWords, type WordLedger } from './wordLedger';

/** Tombstones are left out, because each device removes them at its own time. */
function serializeRecords(collection: Collection, records: unknown[]) {
  return records
    .map(record => RECORD_SCHEMAS[collection].parse(record))
    .filter(
      ({ deleted, purged }) => !(collection === 'entries' ? purged : deleted),
    )
    .map(record => JSON.stringify(record))
    .sort();
}

/** Describes what is wrong with a device that has synced everything. */
export async function findViolations(
  { hardware, editor }: SimulatedDevice,
  ledger: WordLedger,
): Promise<string[]> {
  const { server, connection, files, services, state } = hardware;
  const { runQuery } = connection;
  const records: RecordSet = {
    entries: await selectRecords(runQuery, 'entries', 'WHERE NOT purged'),
    bullets: await selectRecords(runQuery, 'bullets', ''),
    photos: await selectRecords(runQuery, 'photos', 'WHERE NOT deleted'),
  };
  const outlines = createOutlines(records);
  const reachableWords = new Set(outlines.flatMap(listWords));
  const reachableIds = new Set(
    outlines.flatMap(({ nodesById }) => [...nodesById.keys()]),
  );
  const { changeCount, photoCount } = await selectUnsentCounts(runQuery);
  const unsentCount = changeCount + photoCount;

  const differsFromServer = (collection: Collection) =>
    !isDeepStrictEqual(
      serializeRecords(collection, records[collection]),
      serializeRecords(
        collection,
        server.listRecords(state.tokens!.userId, collection),
      ),
    );
  const hasFile = (localUri: string | null) =>
    localUri !== null &&
    files.has(resolveLocalUri(services.fileSystem, localUri));
  const undeletedWords = ledger.listUndeletedWords();
  // A deleted photo can return without its file, if the server has lost the last copy.
  const isFileExpected = (photoId: string) =>
    undeletedWords.includes(photoId) ||
    server.getMediaFile(state.tokens!.userId, photoId) !== undefined;

  return [
    ...(unsentCount > 0 ? [`unsent records: ${unsentCount}`] : []),
    ...COLLECTIONS.filter(differsFromServer).map(name => `divergence: ${name}`),
    ...outlines
      .filter(({ entry }) => entry.id === editor?.outline.entry.id)
      .filter(
        outline => formatOutline(outline) !== formatOutline(editor!.outline),
      )
      .map(({ entry }) => `stale editor: ${entry.id}`),
    ...records.bullets
      .filter(({ id, text }) => text.trim() !== '' && !reachableIds.has(id))
      .map(({ id }) => `unreachable bullet: ${id}`),
    ...records.photos
      .filter(({ id, localUri }) => isFileExpected(id) && !hasFile(localUri))
      .map(({ id }) => `missing file: ${id}`),
    ...records.photos
      .filter(({ id }) => !reachableWords.has(id))
      .map(({ id }) => `unreachable photo: ${id}`),
    ...undeletedWords
      .filter(word => !reachableWords.has(word))
      .map(word => `lost word: ${word}`),
  ];
}
