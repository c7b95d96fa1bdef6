import { randomUUID } from 'node:crypto';
import { generateCode } from '../../server/secrets';
import {
  JSON_HEADERS,
  signIn,
  type SignedInClient,
} from '../../test/server/apiClient';
import { buildBullet, buildJpegBytes } from '../../test/server/fixtures';
import {
  startTestServer,
  type TestServer,
} from '../../test/server/startTestServer';

const NOTE_TEXT = 'Surprise party';

let server: TestServer;
let client: SignedInClient;

beforeAll(async () => {
  server = await startTestServer();
  client = await signIn(server);
});
afterAll(() => server.close());

it('keeps a downloaded photo out of HTTP caches', async () => {
  const upload = await client.uploadPhoto(randomUUID(), buildJpegBytes());

  const download = await client.downloadPhoto(upload.body.remoteKey);

  expect(download.headers['cache-control']).toBe('no-store');
});

it('generates codes of six digits that start with any digit', () => {
  const codes = Array.from({ length: 1000 }, generateCode);

  expect(codes.filter(code => !/^\d{6}$/.test(code))).toEqual([]);
  expect(new Set(codes.map(code => code[0])).size).toBe(10);
});

it('stores no code or token in plain form', async () => {
  await client.requestCode(client.email);

  const rows = await server.database.query(`
    SELECT hash FROM sign_in_codes
    UNION ALL SELECT token_hash FROM access_tokens
    UNION ALL SELECT refresh_token_hash FROM sessions`);

  const storedText = rows.map(row => row.hash).join();
  expect(rows.length).toBeGreaterThanOrEqual(3);
  expect(storedText).not.toContain(server.getLastCode(client.email));
  expect(storedText).not.toContain(client.token);
  expect(storedText).not.toContain(client.refreshToken);
});

describe('the log', () => {
  let log: string;
  let loggedClient: SignedInClient;

  beforeAll(async () => {
    const instance = await server.startInstance();
    loggedClient = await signIn({ ...server, url: instance.url });
    const { push, refreshSession, send, token, refreshToken } = loggedClient;
    await refreshSession(refreshToken);
    await push('bullets', [buildBullet({ text: NOTE_TEXT })]);
    await push('bullets', [buildBullet({ text: NOTE_TEXT, sortKey: '' })]);
    await send('POST', '/sync/push', `{"text": ${NOTE_TEXT}`, JSON_HEADERS);
    await send('GET', `/unknown?token=${token}`);
    await server.database.query(
      'ALTER TABLE bullets ADD CHECK (false) NOT VALID',
    );
    await push('bullets', [buildBullet({ text: NOTE_TEXT })]);
    await instance.stop();
    log = instance.readLog();
  });

  it('reports a failed query without the row that PostgreSQL quotes', () => {
    expect(log).toContain('violates check constraint');
    expect(log).not.toContain('Failing row');
  });

  it('holds no note text', () => {
    expect(log).not.toContain(NOTE_TEXT);
  });

  it('holds no token', () => {
    expect(log).not.toContain(loggedClient.token);
    expect(log).not.toContain(loggedClient.refreshToken);
  });

  it('holds no code', () => {
    // The lookbehind excludes the fraction of a response time.
    expect(log).not.toMatch(
      new RegExp(`(?<![.\\d])${server.getLastCode(loggedClient.email)}\\b`),
    );
  });
});
