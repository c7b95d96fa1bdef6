import { randomUUID } from 'node:crypto';
import type { PullResponse } from '../../protocol/api';
import {
  createApiClient,
  createAuthorizedClient,
  createEmail,
  signIn,
  type ApiClient,
  type ApiResponse,
} from '../../test/server/apiClient';
import {
  buildBullet,
  buildBullets,
  buildIncorrectCode,
  buildJpegBytes,
} from '../../test/server/fixtures';
import {
  startTestServer,
  type TestServer,
} from '../../test/server/startTestServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ instanceCount: 2 });
});
afterAll(() => server.close());

/** Alternates between the two instances. */
function sendInParallel(
  requestCount: number,
  sendRequest: (client: ApiClient, index: number) => Promise<ApiResponse>,
  token = '',
) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      sendRequest(
        createAuthorizedClient(server.instances[index % 2]!.url, token),
        index,
      ),
    ),
  );
}

async function requestCode() {
  const email = createEmail();
  await createApiClient(server.url).requestCode(email);
  return { email, code: server.getLastCode(email) };
}

it('migrates once when two instances start together', () => {
  const migratingInstances = server.instances.filter(({ readLog }) =>
    readLog().includes('Migrating files'),
  );

  expect(migratingInstances).toHaveLength(1);
});

it('serves a photo that the other instance stored', async () => {
  const client = await signIn(server);
  const bytes = buildJpegBytes();
  const { body } = await client.uploadPhoto(randomUUID(), bytes);

  const secondClient = createAuthorizedClient(
    server.instances[1]!.url,
    client.token,
  );

  expect((await secondClient.downloadPhoto(body.remoteKey)).body).toEqual(
    bytes,
  );
});

it('accepts a code once under parallel requests', async () => {
  const { email, code } = await requestCode();

  const responses = await sendInParallel(10, client =>
    client.verifyCode(email, code),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

it('checks only 5 of 20 parallel attempts', async () => {
  const { email, code } = await requestCode();

  const responses = await sendInParallel(20, client =>
    client.verifyCode(email, buildIncorrectCode(code)),
  );

  expect(
    responses.filter(({ body }) => body.code === 'code_incorrect'),
  ).toHaveLength(5);
});

it('sends only 5 of 20 codes requested in parallel', async () => {
  const email = createEmail();

  const responses = await sendInParallel(20, client =>
    client.requestCode(email),
  );

  expect(responses.filter(({ status }) => status === 204)).toHaveLength(5);
});

it('accepts one of 20 parallel edits of the same version', async () => {
  const { push, token } = await signIn(server);
  const bullet = buildBullet();
  await push('bullets', [bullet]);

  const responses = await sendInParallel(
    20,
    (client, index) =>
      client.push('bullets', [
        {
          ...bullet,
          updatedAt: `${2030 + index}-01-01T00:00:00.000Z`,
          baseUpdatedAt: bullet.updatedAt,
        },
      ]),
    token,
  );

  expect(responses.flatMap(({ body }) => body.acceptedIds)).toEqual([
    bullet.id,
  ]);
});

it('skips no record when a device pulls during parallel pushes', async () => {
  const { pull, token } = await signIn(server);
  // A small push that starts after a large one would commit first without the lock.
  const pushes = Array.from({ length: 40 }, (_, index) =>
    buildBullets(index % 3 === 0 ? 200 : 1),
  );
  let isPushing = true;
  const pushResponses = sendInParallel(
    pushes.length,
    (client, index) => client.push('bullets', pushes[index]!),
    token,
  ).finally(() => (isPushing = false));

  const pages: PullResponse[] = [];
  let isComplete = false;
  while (!isComplete) {
    const wasPushing = isPushing;
    const { body } = await pull('bullets', pages.at(-1)?.cursor);
    pages.push(body);
    isComplete = !wasPushing && !body.hasMore;
  }

  await pushResponses;
  expect(pages.flatMap(page => page.records).length).toBe(pushes.flat().length);
});
