import * as z from 'zod/mini';
import {
  MAX_BULLET_TEXT_LENGTH,
  MAX_PHOTO_BYTES,
  MAX_SORT_KEY_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits';

export const COLLECTIONS = ['entries', 'bullets', 'photos'] as const;
export type Collection = (typeof COLLECTIONS)[number];

/** Lower case only: ids are compared as strings. */
export const idSchema = z
  .string()
  .check(
    z.regex(
      /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/,
      'must be a lower-case UUID',
    ),
  );

/** UTC with milliseconds, so that string order is chronological order. */
export const timestampSchema = z.iso.datetime({
  precision: 3,
  error: 'must be an ISO 8601 UTC time such as 2027-01-08T09:41:00.000Z',
});

function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.refine(
      text => text.length <= maxLength,
      `must be at most ${maxLength} UTF-16 code units`,
    ),
    z.refine(text => !text.includes('\0'), 'must not contain a NUL character'),
  );
}

const versionFields = {
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  /** True for a tombstone whose content is erased. */
  purged: z._default(z.boolean(), false),
  /** The device that wrote this version. */
  deviceId: z._default(z.nullable(idSchema), null),
};

export const entrySchema = z.object({
  ...versionFields,
  title: createTextSchema(MAX_TITLE_LENGTH),
  pinned: z.boolean(),
  pinnedAt: z.nullable(timestampSchema),
  createdAt: timestampSchema,
});

export const bulletSchema = z.object({
  ...versionFields,
  entryId: idSchema,
  parentId: z.nullable(idSchema),
  sortKey: z
    .string()
    .check(
      z.regex(
        new RegExp(`^[0-9A-Za-z]{1,${MAX_SORT_KEY_LENGTH}}$`),
        `must be 1 to ${MAX_SORT_KEY_LENGTH} base-62 digits`,
      ),
    ),
  text: createTextSchema(MAX_BULLET_TEXT_LENGTH),
  completed: z.boolean(),
  collapsed: z.boolean(),
  /** The bullet or entry whose losing text this bullet keeps after a sync conflict. */
  conflictSourceId: z._default(z.nullable(idSchema), null),
});

export const photoSchema = z.object({
  ...versionFields,
  bulletId: idSchema,
  order: z.int32(),
  remoteKey: z.nullable(idSchema),
  width: z.int32().check(z.positive()),
  height: z.int32().check(z.positive()),
  bytes: z.int32().check(z.nonnegative(), z.lte(MAX_PHOTO_BYTES)),
});

// Bullets arrive by the thousand. z.compile keeps every check, and returns
// the schema unchanged in a runtime that cannot compile it.
export const RECORD_SCHEMAS = {
  entries: entrySchema,
  bullets: z.compile(bulletSchema),
  photos: photoSchema,
};

export type Entry = Readonly<z.infer<typeof entrySchema>>;
export type Bullet = Readonly<z.infer<typeof bulletSchema>>;
/** A photo without the fields that describe one device's copy of its file. */
export type SyncedPhoto = Readonly<z.infer<typeof photoSchema>>;

export interface SyncedRecordTypes {
  entries: Entry;
  bullets: Bullet;
  photos: SyncedPhoto;
}
