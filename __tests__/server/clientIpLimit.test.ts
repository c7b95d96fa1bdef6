import { createApiClient, createEmail } from '../../test/server/apiClient';
import {
  startTestServer,
  type ServerInstance,
  type TestServer,
} from '../../test/server/startTestServer';

let server: TestServer;
let proxiedInstance: ServerInstance;

beforeAll(async () => {
  server = await startTestServer();
  proxiedInstance = await server.startInstance({
    TRUSTED_PROXIES: '127.0.0.1',
  });
});
afterAll(() => server.close());
beforeEach(() => server.database.query('DELETE FROM code_requests'));

function insertCodeRequests(clientIp: string, requestCount: number) {
  return server.database.query(
    `INSERT INTO code_requests (email, client_ip, expires_at)
     SELECT gen_random_uuid(), $1, now() + interval '1 hour' FROM generate_series(1, $2)`,
    [clientIp, requestCount],
  );
}

async function getCodeRequestStatus(
  { url }: ServerInstance,
  forwardedFor?: string,
) {
  const client = createApiClient(
    url,
    forwardedFor ? { 'x-forwarded-for': forwardedFor } : {},
  );
  return (await client.requestCode(createEmail())).status;
}

it('sends a client IP 60 codes in an hour', async () => {
  await insertCodeRequests('127.0.0.1', 59);

  expect(await getCodeRequestStatus(server)).toBe(204);
  expect(await getCodeRequestStatus(server)).toBe(429);
});

it('ignores X-Forwarded-For by default', async () => {
  await insertCodeRequests('127.0.0.1', 60);

  expect(await getCodeRequestStatus(server, '192.0.2.1')).toBe(429);
});

it('counts each client behind a trusted proxy separately', async () => {
  await insertCodeRequests('192.0.2.1', 60);

  expect(await getCodeRequestStatus(proxiedInstance, '192.0.2.1')).toBe(429);
  expect(await getCodeRequestStatus(proxiedInstance, '192.0.2.2')).toBe(204);
});

it('uses only the address that the trusted proxy appended', async () => {
  await insertCodeRequests('192.0.2.1', 60);

  expect(
    await getCodeRequestStatus(proxiedInstance, '192.0.2.2, 192.0.2.1'),
  ).toBe(429);
});
