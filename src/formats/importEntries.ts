import type { LocalDatabase, Transaction } from '../database/localDatabase';
import {
  buildLocalWriteStatements,
  selectRecordsById,
} from '../database/recordSql';
import { yieldInTransaction } from '../database/yieldInTransaction';
import { UnreadableImageError } from '../photos/renderJpeg';
import { storePhotoBytes } from '../photos/storePhotoBytes';
import type { RunQuery, Services, SqlStatement } from '../platform/services';
import type {
  AnyRecord,
  Collection,
  RecordSet,
  RecordTypes,
} from '../records/types';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { omitStoredCopies } from './omitStoredCopies';
import { planEntryImport, planNewEntry, type EntryPlan } from './planImport';
import { splitIntoBatches } from './batches';
import type {
  EntryRecords,
  ImportSource,
  ProgressListener,
  TransferCounts,
} from './types';

/** Larger transactions rewrite the id index less often. SQLite runs off the JavaScript thread. */
export const TRANSACTION_RECORD_COUNT = 10_000;
/** In transaction sizes and progress, copying a photo's file counts as this many records. */
export const PHOTO_WEIGHT = 100;

export interface ImportSummary extends TransferCounts {
  /** Stored entries that gained a record or a later version of one. */
  updatedEntryCount: number;
  unchangedEntryCount: number;
  /** Entries that stay in Recently deleted. */
  deletedEntryCount: number;
  exceedsMaxDepth: boolean;
}

function getWeight({ bullets, photos }: EntryRecords): number {
  return 1 + bullets.length + photos.length * PHOTO_WEIGHT;
}

async function planBatch(
  runQuery: RunQuery,
  batch: EntryRecords[],
): Promise<EntryPlan[]> {
  async function selectStored<Name extends Collection>(
    collection: Name,
    records: AnyRecord[],
  ): Promise<Map<string, RecordTypes[Name]>> {
    const recordsById = new Map<string, RecordTypes[Name]>();
    for (const ids of splitIntoBatches(records.map(({ id }) => id))) {
      const stored = await selectRecordsById(runQuery, collection, ids);
      stored.forEach(record => recordsById.set(record.id, record));
    }
    return recordsById;
  }
  const stored = {
    entries: await selectStored(
      'entries',
      batch.map(({ entry }) => entry),
    ),
    bullets: await selectStored(
      'bullets',
      batch.flatMap(({ bullets }) => bullets),
    ),
    photos: await selectStored(
      'photos',
      batch.flatMap(({ photos }) => photos),
    ),
  };
  return batch.map(records => planEntryImport(records, stored));
}

function ignoreUnreadableImage(error: unknown): null {
  if (error instanceof UnreadableImageError) {
    return null;
  }
  throw error;
}

/** Copies the photo files that `batch` needs, one at a time. Returns each `localUri` by photo id. */
async function storePhotoFiles(
  services: Services,
  database: LocalDatabase,
  { readPhotoBytes }: ImportSource,
  batch: EntryRecords[],
  onProgress: ProgressListener,
): Promise<Map<string, string>> {
  const localUris = new Map<string, string>();
  if (!readPhotoBytes || batch.every(({ photos }) => photos.length === 0)) {
    return localUris;
  }
  const plans = await database.runRead(runQuery => planBatch(runQuery, batch));
  const photos = plans
    .flatMap(({ records }) => records.photos)
    .filter(({ localUri }) => localUri === null);
  for (const [index, { id }] of photos.entries()) {
    const bytes = await readPhotoBytes(id);
    const localUri =
      bytes &&
      (await storePhotoBytes(services, id, bytes).catch(ignoreUnreadableImage));
    if (localUri) {
      localUris.set(id, localUri);
    }
    onProgress(index / photos.length);
  }
  return localUris;
}

/** The records of `plan` without the photos that have no file. Adds the entry to `summary`. */
function completePlan(
  { storedState, records }: EntryPlan,
  localUris: Map<string, string>,
  summary: ImportSummary,
): RecordSet {
  const { entries, bullets } = records;
  const photos = records.photos
    .map(photo => ({
      ...photo,
      localUri: localUris.get(photo.id) ?? photo.localUri,
    }))
    .filter(({ localUri }) => localUri !== null);

  if (storedState === 'absent') {
    summary.entryCount += 1;
  } else if (storedState === 'recentlyDeleted') {
    summary.deletedEntryCount += 1;
  } else if (entries.length + bullets.length + photos.length > 0) {
    summary.updatedEntryCount += 1;
  } else {
    summary.unchangedEntryCount += 1;
  }
  summary.bulletCount += bullets.length;
  summary.photoCount += photos.length;
  summary.missingPhotoCount += records.photos.length - photos.length;
  return { entries, bullets, photos };
}

/** One transaction, serialized in batches so that a very large entry does not block the screen. */
async function buildTransaction(
  runQuery: RunQuery,
  recordSets: RecordSet[],
  deviceId: string,
): Promise<Transaction> {
  const statements: SqlStatement[] = [];
  async function addStatements<Name extends Collection>(
    collection: Name,
  ): Promise<RecordTypes[Name][]> {
    const versions: RecordTypes[Name][] = [];
    const imported = recordSets.flatMap<RecordTypes[Name]>(
      set => set[collection],
    );
    for (const batch of splitIntoBatches(imported)) {
      const batchVersions = batch.map(record => ({ ...record, deviceId }));
      statements.push(
        ...buildLocalWriteStatements({ [collection]: batchVersions }),
      );
      versions.push(...batchVersions);
      await yieldInTransaction(runQuery);
    }
    return versions;
  }
  const records = {
    entries: await addStatements('entries'),
    bullets: await addStatements('bullets'),
    photos: await addStatements('photos'),
  };
  return { statements, records };
}

/**
 * Stores `source` in transactions of whole entries, each after its photo files. So an
 * interrupted import leaves no partial entry, and running it again adds the rest.
 */
export async function importEntries(
  services: Services,
  database: LocalDatabase,
  source: ImportSource,
  onProgress: ProgressListener,
): Promise<ImportSummary> {
  const entries = source.hasStableIds
    ? source.entries
    : await omitStoredCopies(database, source.entries);
  const summary: ImportSummary = {
    entryCount: 0,
    bulletCount: 0,
    photoCount: 0,
    missingPhotoCount: 0,
    updatedEntryCount: 0,
    unchangedEntryCount: source.entries.length - entries.length,
    deletedEntryCount: 0,
    exceedsMaxDepth: source.exceedsMaxDepth && entries.length > 0,
  };

  const batches = splitIntoBatches(
    entries,
    getWeight,
    TRANSACTION_RECORD_COUNT,
  );
  for (const [index, batch] of batches.entries()) {
    const localUris = await storePhotoFiles(
      services,
      database,
      source,
      batch,
      fraction => onProgress((index + fraction) / batches.length),
    );
    await database.runTransaction('user', async runQuery => {
      // Planned inside the transaction, because an edit or a sync may have run meanwhile.
      const plans = source.hasStableIds
        ? await planBatch(runQuery, batch)
        : batch.map(planNewEntry);
      return buildTransaction(
        runQuery,
        plans.map(plan => completePlan(plan, localUris, summary)),
        database.getDeviceId(),
      );
    });
    onProgress((index + 1) / batches.length);
    await yieldToEventLoop();
  }
  return summary;
}
