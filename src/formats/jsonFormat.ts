import * as z from 'zod/mini';
import { COLLECTIONS, RECORD_SCHEMAS } from '../../protocol/records';
import { listSubtrees } from '../outline/traversal';
import type { BulletNode, Outline } from '../outline/types';
import type { Collection, Entry, Photo } from '../records/types';
import { convertToFieldText } from './entryLines';
import { ImportError } from './importError';
import { flatMapBatches, splitIntoBatches } from './batches';
import type { EntryRecords } from './types';

const FORMAT_NAME = 'dotleaf';
const FORMAT_VERSION = 1;

const headerSchema = z.looseObject({
  format: z.literal(FORMAT_NAME),
  version: z.int().check(z.positive()),
});

const EXPORT_SCHEMAS = {
  ...RECORD_SCHEMAS,
  photos: z.omit(RECORD_SCHEMAS.photos, { remoteKey: true }),
};

/** Has no field that belongs to one device or one account. */
type ExportedRecord<Name extends Collection> = z.input<
  (typeof EXPORT_SCHEMAS)[Name]
>;

/** The records of one batch of entries: for each collection, runs of comma-separated JSON objects. */
export type JsonFragment = Record<Collection, string[]>;

function convertEntry(entry: Entry): ExportedRecord<'entries'> {
  const { id, title, pinned, pinnedAt, createdAt, updatedAt } = entry;
  return { id, title, pinned, pinnedAt, createdAt, updatedAt, deleted: false };
}

/** The bullet as shown, so that no record refers to a deleted one. */
function convertBullet({
  bullet,
  parent,
}: BulletNode): ExportedRecord<'bullets'> {
  return {
    id: bullet.id,
    entryId: bullet.entryId,
    parentId: parent?.bullet.id ?? null,
    sortKey: bullet.sortKey,
    text: bullet.text,
    completed: bullet.completed,
    collapsed: bullet.collapsed,
    conflictSourceId: bullet.conflictSourceId ?? undefined,
    updatedAt: bullet.updatedAt,
    deleted: false,
  };
}

function convertPhoto(photo: Photo): ExportedRecord<'photos'> {
  const { id, bulletId, order, width, height, bytes, updatedAt } = photo;
  return {
    id,
    bulletId,
    order,
    width,
    height,
    bytes,
    updatedAt,
    deleted: false,
  };
}

function joinRecords(records: object[]): string[] {
  return splitIntoBatches(records).map(batch =>
    batch.map(record => JSON.stringify(record)).join(',\n'),
  );
}

export function listOutlinePhotos(outline: Outline): Photo[] {
  return [...outline.photosByBulletId.values()].flat();
}

export function formatJsonFragment(outlines: Outline[]): JsonFragment {
  const nodes = outlines.flatMap(({ rootNodes }) => listSubtrees(rootNodes));
  return {
    entries: joinRecords(outlines.map(({ entry }) => convertEntry(entry))),
    bullets: joinRecords(nodes.map(convertBullet)),
    photos: joinRecords(outlines.flatMap(listOutlinePhotos).map(convertPhoto)),
  };
}

/** The parts of the file, in order. Each record is on its own line. */
export function listJsonParts(
  fragments: JsonFragment[],
  exportedAt: string,
): string[] {
  return [
    `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"exportedAt":"${exportedAt}"`,
    ...COLLECTIONS.flatMap(collection => [
      `,\n"${collection}":[\n`,
      ...fragments
        .flatMap(fragment => fragment[collection])
        .map((records, index) => (index === 0 ? records : `,\n${records}`)),
      '\n]',
    ]),
    '}\n',
  ];
}

function parseVersionedContent(text: string): Record<string, unknown> {
  let content: unknown;
  try {
    content = JSON.parse(text);
  } catch {
    throw new ImportError('invalidJson');
  }
  const header = headerSchema.safeParse(content);
  if (!header.success) {
    throw new ImportError('foreignJson');
  }
  if (header.data.version > FORMAT_VERSION) {
    throw new ImportError('newerVersion');
  }
  return header.data;
}

async function parseCollection<Item>(
  content: Record<string, unknown>,
  collection: Collection,
  schema: z.ZodMiniType<Item>,
): Promise<Item[]> {
  const values = content[collection];
  if (!Array.isArray(values)) {
    throw new ImportError('invalidRecord', collection);
  }
  return flatMapBatches(values, (batch, startIndex) =>
    batch.map((value, index) => {
      const result = schema.safeParse(value);
      if (!result.success) {
        const fieldPath = result.error.issues[0]?.path ?? [];
        const path = [collection, startIndex + index, ...fieldPath];
        throw new ImportError('invalidRecord', path.join('.'));
      }
      return result.data;
    }),
  );
}

/** An export has no tombstones. One in an edited file is ignored, so an import never deletes. */
function isLive(record: Pick<Entry, 'deleted' | 'purged'>): boolean {
  return !record.deleted && !record.purged;
}

/** Refuses a repeated id, and a bullet or photo whose owner is not in the file. */
export async function parseJsonExport(text: string): Promise<EntryRecords[]> {
  const content = parseVersionedContent(text);
  const entries = await parseCollection(
    content,
    'entries',
    EXPORT_SCHEMAS.entries,
  );
  const bullets = await parseCollection(
    content,
    'bullets',
    EXPORT_SCHEMAS.bullets,
  );
  const photos = await parseCollection(
    content,
    'photos',
    EXPORT_SCHEMAS.photos,
  );
  const groupsByEntryId = new Map<string, EntryRecords>();
  const groupsByBulletId = new Map<string, EntryRecords>();
  const photoIds = new Set<string>();

  entries.forEach((entry, index) => {
    if (groupsByEntryId.has(entry.id)) {
      throw new ImportError('invalidRecord', `entries.${index}`);
    }
    entry.title = convertToFieldText(entry.title);
    groupsByEntryId.set(entry.id, { entry, bullets: [], photos: [] });
  });
  bullets.forEach((bullet, index) => {
    const group = groupsByEntryId.get(bullet.entryId);
    if (!group || groupsByBulletId.has(bullet.id)) {
      throw new ImportError('invalidRecord', `bullets.${index}`);
    }
    groupsByBulletId.set(bullet.id, group);
    bullet.text = convertToFieldText(bullet.text);
    if (isLive(bullet)) {
      group.bullets.push(bullet);
    }
  });
  photos.forEach((photo, index) => {
    const group = groupsByBulletId.get(photo.bulletId);
    if (!group || photoIds.has(photo.id)) {
      throw new ImportError('invalidRecord', `photos.${index}`);
    }
    photoIds.add(photo.id);
    if (isLive(photo)) {
      group.photos.push({
        ...photo,
        localUri: null,
        remoteKey: null,
        uploadState: 'none',
      });
    }
  });
  return [...groupsByEntryId.values()].filter(({ entry }) => isLive(entry));
}
