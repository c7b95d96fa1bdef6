import * as z from 'zod/mini';
import type { PushedRecord } from './api';
import { emailSchema, signInCodeSchema } from './credentials';
import { ERROR_RESPONSES, RequestError } from './errors';
import { MAX_PAGE_RECORD_COUNT } from './limits';
import {
  COLLECTIONS,
  idSchema,
  RECORD_SCHEMAS,
  timestampSchema,
  type Collection,
} from './records';

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
});

export const refreshRequestSchema = z.object({ refreshToken: z.string() });

export const pullRequestSchema = z.object({
  collection: z.enum(COLLECTIONS),
  since: z.nullable(timestampSchema),
});

export const uploadParamsSchema = z.object({ photoId: idSchema });

export const downloadParamsSchema = z.object({ remoteKey: idSchema });

/** Leaves the records unchecked, so that too many are refused before any is validated. */
const pushEnvelopeSchema = z.object({
  collection: z.enum(COLLECTIONS),
  records: z.array(z.unknown()).check(z.maxLength(MAX_PAGE_RECORD_COUNT)),
  since: z.nullish(timestampSchema),
});

const pushFields = { baseUpdatedAt: z.nullish(timestampSchema) };

const PUSHED_RECORD_SCHEMAS = {
  entries: z.extend(RECORD_SCHEMAS.entries, pushFields),
  bullets: z.compile(z.extend(RECORD_SCHEMAS.bullets, pushFields)),
  photos: z.extend(RECORD_SCHEMAS.photos, pushFields),
};

export type PullRequest = z.infer<typeof pullRequestSchema>;

export interface PushRequest {
  collection: Collection;
  records: PushedRecord[];
  /** The sender's pull cursor. When absent, the response has no `cursor`. */
  since?: string | null;
}

// Without a locale, every built-in message of zod/mini is "Invalid input".
const PARSE_OPTIONS = { error: z.locales.en().localeError };

function describeIssues(
  error: z.core.$ZodError,
  parentPath: PropertyKey[] = [],
): string {
  return error.issues
    .map(({ path, message }) => {
      const fieldName = z.core.toDotPath([...parentPath, ...path]) || 'body';
      return `${fieldName}: ${message}`;
    })
    .join('; ');
}

/** Throws a RequestError that names each invalid field. */
export function parseRequest<Output>(
  schema: z.ZodMiniType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input, PARSE_OPTIONS);
  if (!result.success) {
    throw new RequestError({
      code: 'invalid_request',
      message: describeIssues(result.error),
    });
  }
  return result.data;
}

/**
 * Throws a RequestError that describes the first invalid record and lists the index of each.
 * A repeated id is invalid, because `acceptedIds` could not say which copy was stored.
 */
export function parsePushRequest(body: unknown): PushRequest {
  const envelope = parseRequest(pushEnvelopeSchema, body);
  const recordSchema = PUSHED_RECORD_SCHEMAS[envelope.collection];
  const recordsById = new Map<string, PushedRecord>();
  const invalidRecordIndexes: number[] = [];
  let message: string | undefined;

  for (const [index, input] of envelope.records.entries()) {
    const result = recordSchema.safeParse(input, PARSE_OPTIONS);
    if (!result.success) {
      invalidRecordIndexes.push(index);
      message ??= describeIssues(result.error, ['records', index]);
    } else if (recordsById.has(result.data.id)) {
      invalidRecordIndexes.push(index);
      message ??= `records[${index}].id: must be unique within records`;
    } else {
      recordsById.set(result.data.id, result.data);
    }
  }

  if (message !== undefined) {
    throw new RequestError({
      code: 'invalid_request',
      message,
      invalidRecordIndexes,
    });
  }
  return {
    collection: envelope.collection,
    records: [...recordsById.values()],
    since: envelope.since,
  };
}

export function parseBearerToken(authorization: string | undefined): string {
  const token = authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) {
    throw new RequestError(ERROR_RESPONSES.invalidAccessToken);
  }
  return token;
}
