import {
  createBodySizeError,
  createContentTypeError,
  ERROR_RESPONSES,
  RequestError,
} from '../../protocol/errors';
import { hasJpegSignature, JPEG_CONTENT_TYPE } from '../../protocol/jpeg';
import { MAX_PHOTO_BYTES } from '../../protocol/limits';
import {
  codeRequestSchema,
  downloadParamsSchema,
  parseBearerToken,
  parsePushRequest,
  parseRequest,
  pullRequestSchema,
  refreshRequestSchema,
  uploadParamsSchema,
  verifyRequestSchema,
} from '../../protocol/requests';
import type { Accounts } from './accounts';
import { pullRecords, pushRecords } from './recordTable';
import type { Storage } from './storage';

const MEDIA_PATH_PREFIX = '/media/';

export const JSON_ROUTES = [
  'POST /auth/code',
  'POST /auth/verify',
  'POST /auth/refresh',
  'POST /sync/pull',
  'POST /sync/push',
] as const;

const ROUTES = [
  ...JSON_ROUTES,
  'POST /auth/sign-out',
  'DELETE /account',
  'PUT /media',
  'GET /media',
  'GET /health',
] as const;

export type Route = (typeof ROUTES)[number];

export interface FakeRequest<Body = unknown> {
  /** Upper case. */
  method: string;
  path: string;
  /** Names are lower case. */
  headers?: { authorization?: string; 'content-type'?: string };
  /** A JSON value, or a Uint8Array for an upload. */
  body?: Body;
}

export interface FakeResponse {
  status: number;
  /** A JSON value, or a Uint8Array for a download. Must not be mutated. */
  body?: unknown;
}

export type RequestHandler = (request: FakeRequest) => FakeResponse;

export function findRoute({ method, path }: FakeRequest): Route | undefined {
  const name = `${method} ${path.startsWith(MEDIA_PATH_PREFIX) ? '/media' : path}`;
  return ROUTES.find(route => route === name);
}

/** Rethrows anything but a RequestError. */
export function createErrorResponse(error: unknown): FakeResponse {
  if (error instanceof RequestError) {
    return { status: error.status, body: error.body };
  }
  throw error;
}

function parseJpegBody({ headers, body }: FakeRequest): Uint8Array {
  const bytes = (body ?? new Uint8Array()) as Uint8Array;
  if (headers?.['content-type'] !== JPEG_CONTENT_TYPE) {
    throw createContentTypeError(JPEG_CONTENT_TYPE);
  }
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw createBodySizeError(MAX_PHOTO_BYTES);
  }
  if (!hasJpegSignature(bytes)) {
    throw new RequestError(ERROR_RESPONSES.notJpeg);
  }
  return new Uint8Array(bytes);
}

export function createRequestHandler(
  accounts: Accounts,
  storage: Storage,
  getTimeMs: () => number,
): RequestHandler {
  const getSession = ({ headers }: FakeRequest) =>
    accounts.getSession(parseBearerToken(headers?.authorization));
  const getAccountData = (request: FakeRequest) =>
    storage.getAccountData(getSession(request).userId);

  const routeHandlers: Record<Route, (request: FakeRequest) => unknown> = {
    'GET /health': () => ({ status: 'ok' }),
    'POST /auth/code': ({ body }) =>
      accounts.sendCode(parseRequest(codeRequestSchema, body).email),
    'POST /auth/verify': ({ body }) => {
      const { email, code } = parseRequest(verifyRequestSchema, body);
      return accounts.verifyCode(email, code);
    },
    'POST /auth/refresh': ({ body }) => {
      const { refreshToken } = parseRequest(refreshRequestSchema, body);
      return accounts.refreshSession(refreshToken);
    },
    'POST /auth/sign-out': request =>
      accounts.deleteSession(getSession(request)),
    'DELETE /account': request => {
      const session = getSession(request);
      accounts.deleteUser(session);
      storage.deleteAccountData(session.userId);
    },
    'POST /sync/pull': request => {
      const data = getAccountData(request);
      const { collection, since } = parseRequest(
        pullRequestSchema,
        request.body,
      );
      return {
        ...pullRecords(data[collection], since),
        syncEpoch: storage.getSyncEpoch(),
      };
    },
    'POST /sync/push': request => {
      const data = getAccountData(request);
      const pushRequest = parsePushRequest(request.body);
      return pushRecords(
        data[pushRequest.collection],
        pushRequest,
        getTimeMs(),
      );
    },
    'PUT /media': request => {
      const { mediaFiles } = getAccountData(request);
      const { photoId } = parseRequest(uploadParamsSchema, {
        photoId: request.path.slice(MEDIA_PATH_PREFIX.length),
      });
      mediaFiles.set(photoId, parseJpegBody(request));
      return { remoteKey: photoId };
    },
    'GET /media': request => {
      const { mediaFiles } = getAccountData(request);
      const { remoteKey } = parseRequest(downloadParamsSchema, {
        remoteKey: request.path.slice(MEDIA_PATH_PREFIX.length),
      });
      if (!mediaFiles.has(remoteKey)) {
        throw new RequestError(ERROR_RESPONSES.photoNotFound);
      }
      return mediaFiles.get(remoteKey);
    },
  };

  return request => {
    try {
      const route = findRoute(request);
      if (route === undefined) {
        throw new RequestError(ERROR_RESPONSES.routeNotFound);
      }
      const body = routeHandlers[route](request);
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      return createErrorResponse(error);
    }
  };
}
