import * as z from 'zod/mini';
import type { PullResponse } from '../../protocol/api';
import {
  idSchema,
  RECORD_SCHEMAS,
  timestampSchema,
  type Collection,
  type SyncedRecordTypes,
} from '../../protocol/records';

export const verifyResponseSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  userId: z.string(),
});

export const refreshResponseSchema = z.object({ token: z.string() });

export const pushResponseSchema = z.object({
  acceptedIds: z.array(z.string()),
  cursor: z.optional(timestampSchema),
});

export const uploadResponseSchema = z.object({ remoteKey: idSchema });

function createPullResponseSchema<Name extends Collection>(
  recordSchema: z.ZodMiniType<SyncedRecordTypes[Name]>,
): z.ZodMiniType<PullResponse<Name>> {
  return z.object({
    records: z.array(recordSchema),
    cursor: z.nullable(timestampSchema),
    hasMore: z.boolean(),
    syncEpoch: z.string(),
  });
}

export const PULL_RESPONSE_SCHEMAS: {
  [Name in Collection]: z.ZodMiniType<PullResponse<Name>>;
} = {
  entries: createPullResponseSchema<'entries'>(RECORD_SCHEMAS.entries),
  bullets: createPullResponseSchema<'bullets'>(RECORD_SCHEMAS.bullets),
  photos: createPullResponseSchema<'photos'>(RECORD_SCHEMAS.photos),
};
