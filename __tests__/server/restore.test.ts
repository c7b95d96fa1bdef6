import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createAuthorizedClient, signIn } from '../../test/server/apiClient';
import { buildEntry } from '../../test/server/fixtures';
import {
  startTestServer,
  type TestServer,
} from '../../test/server/startTestServer';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../test/server/testDatabase';

const HOSTING_GUIDE_PATH = path.join(__dirname, '../../docs/hosting.md');

let server: TestServer;
let backup: TestDatabase | undefined;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => Promise.all([server.close(), backup?.drop()]));

it('changes only syncEpoch with the restore step in docs/hosting.md', async () => {
  const [restoreSql] = readFileSync(HOSTING_GUIDE_PATH, 'utf8').match(
    /UPDATE server_state [^']+/,
  )!;
  const { push, pull, token } = await signIn(server);
  await push('entries', [buildEntry()]);
  const originalPage = (await pull('entries')).body;
  await server.stop();
  backup = await createTestDatabase(server.database.name);
  const { url } = await server.startInstance({ DATABASE_URL: backup.url });
  const restoredClient = createAuthorizedClient(url, token);
  expect((await restoredClient.pull('entries')).body).toEqual(originalPage);

  await backup.query(restoreSql);

  expect((await restoredClient.pull('entries')).body).toEqual({
    ...originalPage,
    syncEpoch: expect.not.stringContaining(originalPage.syncEpoch),
  });
});
