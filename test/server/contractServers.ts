import {
  insertAccessToken,
  insertSession,
} from '../../server/database/accountQueries';
import { generateToken } from '../../server/secrets';
import { createFakeApiServer } from '../fakeApiServer';
import {
  createEmail,
  createSignedInClient,
  type ApiServer,
  type SignedInClient,
} from './apiClient';
import { startTestServer, type TestServer } from './startTestServer';

export interface ContractServer extends ApiServer {
  /** Signs in without a code, by default to a new account. */
  createClient(email?: string): Promise<SignedInClient>;
  advanceTime(durationMs: number): Promise<void>;
  close(): Promise<void>;
}

const EXPIRING_TABLES = [
  'sign_in_codes',
  'code_requests',
  'sessions',
  'access_tokens',
];

/** Moves the stored expiry times back, because the real server's clock is PostgreSQL's. */
export async function advanceExpiryTime(
  { database }: TestServer,
  durationMs: number,
): Promise<void> {
  const statements = EXPIRING_TABLES.map(
    table =>
      `UPDATE ${table} SET expires_at = expires_at - interval '${durationMs / 1000} s'`,
  );
  await database.query(statements.join(';'));
}

async function startRealServer(): Promise<ContractServer> {
  const server = await startTestServer();
  return {
    ...server,
    async createClient(email = createEmail()) {
      const tokens = { token: generateToken(), refreshToken: generateToken() };
      const userId = await insertSession(
        server.database,
        email,
        tokens.refreshToken,
      );
      await insertAccessToken(server.database, tokens);
      return createSignedInClient(server.url, email, { ...tokens, userId });
    },
    advanceTime: durationMs => advanceExpiryTime(server, durationMs),
  };
}

async function startFakeServer(): Promise<ContractServer> {
  let offsetMs = 0;
  const server = createFakeApiServer({
    getTimeMs: () => Date.now() + offsetMs,
  });
  const listener = await server.listen();
  return {
    ...listener,
    createClient: async (email = createEmail()) =>
      createSignedInClient(listener.url, email, server.createSession(email)),
    getLastCode: server.getLastCode,
    async advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** For `describe.each`: both implementations of the API. */
export const CONTRACT_SERVERS = [
  { name: 'fake server', startServer: startFakeServer },
  { name: 'real server', startServer: startRealServer },
];
