import type { Collection, SyncedRecordTypes } from './records';

export interface VerifyResponse {
  token: string;
  refreshToken: string;
  userId: string;
}

export interface RefreshResponse {
  token: string;
}

export interface PullResponse<Name extends Collection = Collection> {
  records: SyncedRecordTypes[Name][];
  /** The value of `since` for the next pull. */
  cursor: string | null;
  hasMore: boolean;
  /** Changes when the server's database is restored from a backup. */
  syncEpoch: string;
}

export type PushedRecord<Name extends Collection = Collection> =
  SyncedRecordTypes[Name] & {
    /**
     * The `updatedAt` of the stored version that this one replaces, or null when
     * the sender expects no stored version. When absent, the last write wins.
     */
    baseUpdatedAt?: string | null;
  };

export interface PushResponse {
  acceptedIds: string[];
  /** A cursor after the pushed records, when no other record has changed after the request's `since`. */
  cursor?: string;
}

export interface UploadResponse {
  remoteKey: string;
}

export type ErrorCode =
  | 'invalid_request'
  | 'code_incorrect'
  | 'code_expired'
  | 'unauthorized'
  | 'not_found'
  | 'payload_too_large'
  | 'unsupported_media_type'
  | 'rate_limited'
  | 'unavailable'
  | 'internal_error';

export interface ErrorResponse {
  code: ErrorCode;
  message: string;
  /** For a refused push: the index in `records` of every invalid record. */
  invalidRecordIndexes?: number[];
}
