import type {
  PullResponse,
  PushedRecord,
  PushResponse,
} from '../../protocol/api';
import { hasJpegSignature, JPEG_CONTENT_TYPE } from '../../protocol/jpeg';
import type { Collection } from '../../protocol/records';
import {
  createAuthorizedClient,
  type AuthorizationOptions,
} from './authorizedClient';
import {
  PULL_RESPONSE_SCHEMAS,
  pushResponseSchema,
  uploadResponseSchema,
} from './responseSchemas';

/** The routes that need a token. A response that breaks the protocol rejects. */
export interface AccountApi {
  pullRecords: <Name extends Collection>(
    collection: Name,
    since: string | null,
  ) => Promise<PullResponse<Name>>;
  pushRecords: (
    collection: Collection,
    records: PushedRecord[],
    since: string | null,
  ) => Promise<PushResponse>;
  /** Resolves to the photo's `remoteKey`. */
  uploadPhoto: (photoId: string, bytes: Uint8Array) => Promise<string>;
  downloadPhoto: (remoteKey: string) => Promise<Uint8Array>;
  revokeTokens: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export function createAccountApi(options: AuthorizationOptions): AccountApi {
  const sendRequest = createAuthorizedClient(options);
  const postJson = (url: string, data: object): Promise<unknown> =>
    sendRequest({ method: 'POST', url, data });

  return {
    pullRecords: async (collection, since) =>
      PULL_RESPONSE_SCHEMAS[collection].parse(
        await postJson('/sync/pull', { collection, since }),
      ),
    pushRecords: async (collection, records, since) =>
      pushResponseSchema.parse(
        await postJson('/sync/push', { collection, records, since }),
      ),
    uploadPhoto: async (photoId, bytes) => {
      const body = await sendRequest({
        method: 'PUT',
        url: `/media/${encodeURIComponent(photoId)}`,
        // Android refuses a binary body that has no Content-Type.
        headers: { 'Content-Type': JPEG_CONTENT_TYPE },
        // axios sends a view's whole backing buffer, so the copy has the exact length.
        data: new Uint8Array(bytes).buffer,
      });
      return uploadResponseSchema.parse(body).remoteKey;
    },
    downloadPhoto: async remoteKey => {
      const body = await sendRequest({
        url: `/media/${encodeURIComponent(remoteKey)}`,
        responseType: 'arraybuffer',
      });
      const bytes = new Uint8Array(body as ArrayBuffer);
      if (!hasJpegSignature(bytes)) {
        throw new Error(`response for remoteKey ${remoteKey} must be a JPEG`);
      }
      return bytes;
    },
    revokeTokens: async () => {
      await postJson('/auth/sign-out', {});
    },
    deleteAccount: async () => {
      await sendRequest({ method: 'DELETE', url: '/account' });
    },
  };
}
