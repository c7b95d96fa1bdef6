import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  createAuthorizedClient,
  JPEG_HEADERS,
  signIn,
  type ApiClient,
} from '../../test/server/apiClient';
import { buildBullets, buildJpegBytes } from '../../test/server/fixtures';
import {
  startTestServer,
  type ServerInstance,
  type TestServer,
} from '../../test/server/startTestServer';
import { lockTable } from '../../test/server/tableLock';
import { waitUntil } from '../../test/server/waitUntil';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it('exits with a message that names a missing setting', async () => {
  await expect(server.startInstance({ MAIL_FROM: undefined })).rejects.toThrow(
    /exited with code 1.*MAIL_FROM is required/s,
  );
});

const countTemporaryFiles = () =>
  readdirSync(path.join(server.mediaDirectory, 'tmp')).length;

async function startPartialUpload(client: ApiClient, photoId: string) {
  const upload = client.startRequest('PUT', `/media/${photoId}`, JPEG_HEADERS);
  upload.stream.write(buildJpegBytes());
  await waitUntil('a temporary file exists', () => countTemporaryFiles() > 0);
  return upload;
}

it('keeps no file of an upload that the client aborts', async () => {
  const client = await signIn(server);
  const photoId = randomUUID();
  const upload = await startPartialUpload(client, photoId);

  upload.stream.destroy();

  await expect(upload.response).rejects.toHaveProperty('code', 'ECONNRESET');
  await waitUntil(
    'no temporary file exists',
    () => countTemporaryFiles() === 0,
  );
  expect((await client.downloadPhoto(photoId)).status).toBe(404);
});

describe('an instance that is stopped', () => {
  let instance: ServerInstance;
  let instanceClient: ApiClient;
  /** The same account on an instance that keeps running. */
  let client: ApiClient;

  beforeEach(async () => {
    const session = await signIn(server);
    instance = await server.startInstance();
    instanceClient = createAuthorizedClient(instance.url, session.token);
    client = session;
  });

  async function startBlockedPush() {
    const bullets = buildBullets(100);
    const records = bullets.map(bullet => ({ ...bullet, baseUpdatedAt: null }));
    const lock = await lockTable(server.database, 'bullets');
    const response = instanceClient.push('bullets', records);
    await lock.waitForBlockedBackend();
    return { bullets, records, response, releaseLock: lock.release };
  }

  function killDuringRequest(response: Promise<unknown>) {
    return Promise.all([
      expect(response).rejects.toHaveProperty('code'),
      instance.stop('SIGKILL'),
    ]);
  }

  it('by SIGTERM answers the push in progress and exits with code 0', async () => {
    const { bullets, response, releaseLock } = await startBlockedPush();

    const exitCode = instance.stop('SIGTERM');
    await instance.waitForLog(/shutdown started/);
    await releaseLock();

    expect((await response).body.acceptedIds).toHaveLength(bullets.length);
    expect(await exitCode).toBe(0);
  });

  it('by SIGKILL loses nothing that it acknowledged', async () => {
    const bullets = buildBullets(100);
    const bytes = buildJpegBytes();
    await instanceClient.push('bullets', bullets);
    const { body } = await instanceClient.uploadPhoto(randomUUID(), bytes);

    await instance.stop('SIGKILL');

    expect(await client.pullAllRecords('bullets')).toEqual(bullets);
    expect((await client.downloadPhoto(body.remoteKey)).body).toEqual(bytes);
  });

  it('by SIGKILL during a push lets the repeated push store each record once', async () => {
    const { bullets, records, response, releaseLock } =
      await startBlockedPush();
    await killDuringRequest(response);
    await releaseLock();

    const { body } = await client.push('bullets', records);

    expect(body.acceptedIds).toHaveLength(bullets.length);
    expect(await client.pullAllRecords('bullets')).toEqual(bullets);
  });

  it('by SIGKILL during an upload leaves the stored file whole', async () => {
    const photoId = randomUUID();
    const bytes = buildJpegBytes();
    const { body } = await client.uploadPhoto(photoId, bytes);
    const upload = await startPartialUpload(instanceClient, photoId);

    await killDuringRequest(upload.response);

    expect((await client.downloadPhoto(body.remoteKey)).body).toEqual(bytes);
  });
});
