import { randomUUID } from 'node:crypto';
import {
  request,
  type IncomingMessage,
  type OutgoingHttpHeaders,
} from 'node:http';
import type { PullResponse, VerifyResponse } from '../../protocol/api';
import type { Collection } from '../../protocol/records';

/** The real server, or the fake one behind `listen()`. */
export interface ApiServer {
  url: string;
  getLastCode(email: string): string | undefined;
}

export const JSON_HEADERS = { 'content-type': 'application/json' };
export const JPEG_HEADERS = { 'content-type': 'image/jpeg' };

async function readResponse(response: IncomingMessage) {
  const bytes = Buffer.concat(await response.toArray());
  const isJson = response.headers['content-type']?.includes('json');
  return {
    status: response.statusCode!,
    headers: response.headers,
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

export type ApiResponse = Awaited<ReturnType<typeof readResponse>>;

/** Uses node:http, which sends a path as written and can leave a body unfinished. */
export function createApiClient(
  url: string,
  defaultHeaders: OutgoingHttpHeaders = {},
) {
  /** The caller writes the body to `stream` and ends it. */
  function startRequest(
    method: string,
    path: string,
    headers?: OutgoingHttpHeaders,
  ) {
    const stream = request(url, {
      method,
      path,
      headers: { ...defaultHeaders, ...headers },
    });
    const response = new Promise<IncomingMessage>((resolve, reject) => {
      stream.on('response', resolve).on('error', reject);
    }).then(readResponse);
    return { stream, response };
  }

  function send(
    method: string,
    path: string,
    body?: string | Buffer,
    headers?: OutgoingHttpHeaders,
  ) {
    const { stream, response } = startRequest(method, path, headers);
    stream.end(body);
    return response;
  }

  const post = (path: string, body: unknown) =>
    send('POST', path, JSON.stringify(body), JSON_HEADERS);
  const pull = (collection: Collection, since: string | null = null) =>
    post('/sync/pull', { collection, since });

  async function pullAllRecords<Name extends Collection>(collection: Name) {
    const pages: PullResponse<Name>[] = [];
    do {
      pages.push(getSuccessBody(await pull(collection, pages.at(-1)?.cursor)));
    } while (pages.at(-1)!.hasMore);
    return pages.flatMap(page => page.records);
  }

  return {
    startRequest,
    send,
    post,
    pull,
    pullAllRecords,
    push: (collection: Collection, records: unknown[]) =>
      post('/sync/push', { collection, records }),
    requestCode: (email: string) => post('/auth/code', { email }),
    verifyCode: (email: string, code: string | undefined) =>
      post('/auth/verify', { email, code }),
    refreshSession: (refreshToken: string) =>
      post('/auth/refresh', { refreshToken }),
    uploadPhoto: (photoId: string, bytes: Buffer) =>
      send('PUT', `/media/${photoId}`, bytes, JPEG_HEADERS),
    downloadPhoto: (remoteKey: string) => send('GET', `/media/${remoteKey}`),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Throws unless the status is 2xx. */
export function getSuccessBody({ status, body }: ApiResponse) {
  if (status >= 300) {
    throw new Error(`Expected status 2xx, received ${status}: ${body.message}`);
  }
  return body;
}

export function createAuthorizedClient(url: string, token: string): ApiClient {
  return createApiClient(url, { authorization: `Bearer ${token}` });
}

export function createSignedInClient(
  url: string,
  email: string,
  session: VerifyResponse,
) {
  return { ...createAuthorizedClient(url, session.token), ...session, email };
}

export type SignedInClient = ReturnType<typeof createSignedInClient>;

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Signs in with an e-mailed code, by default to a new account, and returns an authorized client. */
export async function signIn(
  server: ApiServer,
  email = createEmail(),
  headers?: OutgoingHttpHeaders,
) {
  const client = createApiClient(server.url, headers);
  getSuccessBody(await client.requestCode(email));
  const session: VerifyResponse = getSuccessBody(
    await client.verifyCode(email, server.getLastCode(email)),
  );
  return createSignedInClient(server.url, email, session);
}
