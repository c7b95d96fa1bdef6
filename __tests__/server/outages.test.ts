import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import {
  createApiClient,
  createEmail,
  signIn,
  type ApiServer,
  type SignedInClient,
} from '../../test/server/apiClient';
import { expectErrorResponse } from '../../test/server/expectErrorResponse';
import { buildEntry } from '../../test/server/fixtures';
import {
  startTestServer,
  type TestServer,
} from '../../test/server/startTestServer';
import { lockTable } from '../../test/server/tableLock';
import { startTcpProxy, type TcpProxy } from '../../test/server/tcpProxy';

let server: TestServer;
let databaseProxy: TcpProxy;
let smtpProxy: TcpProxy;
let proxiedServer: ApiServer;
let client: SignedInClient;

beforeAll(async () => {
  server = await startTestServer();
  databaseProxy = await startTcpProxy(server.database.url);
  smtpProxy = await startTcpProxy(server.smtpUrl);
  const { url } = await server.startInstance({
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpProxy.url,
  });
  proxiedServer = { ...server, url };
});
afterAll(() =>
  Promise.all([server.close(), databaseProxy.close(), smtpProxy.close()]),
);
beforeEach(async () => {
  databaseProxy.endOutage();
  smtpProxy.endOutage();
  client = await signIn(proxiedServer);
});

describe('a PostgreSQL outage', () => {
  it.each([
    ['the health check', () => client.send('GET', '/health')],
    ['a code request', () => client.requestCode(client.email)],
    ['a refresh', () => client.refreshSession(client.refreshToken)],
    ['a push', () => client.push('entries', [buildEntry()])],
  ])('makes %s a 503', async (_title, sendRequest) => {
    databaseProxy.startOutage();

    expectErrorResponse(await sendRequest(), 503, 'unavailable', 'PostgreSQL');
  });

  it('ends without a restart or a lost record', async () => {
    const entry = buildEntry();
    await client.push('entries', [entry]);
    await server.database.terminateConnections();
    databaseProxy.startOutage();
    expect((await client.pull('entries')).status).toBe(503);

    databaseProxy.endOutage();

    expect(await client.pullAllRecords('entries')).toEqual([entry]);
  });

  it.each([
    ['a statement', 'entries', () => client.push('entries', [buildEntry()])],
    ['a transaction', 'code_requests', () => client.requestCode(client.email)],
  ])('that interrupts %s gives a 503', async (_title, table, sendRequest) => {
    const lock = await lockTable(server.database, table);
    const response = sendRequest();
    const backendPid = await lock.waitForBlockedBackend();

    await server.database.query('SELECT pg_terminate_backend($1)', [
      backendPid,
    ]);

    expectErrorResponse(await response, 503, 'unavailable');
    await lock.release();
  });

  it('that resets the socket of a transaction leaves the server running', async () => {
    const lock = await lockTable(server.database, 'code_requests');
    const response = client.requestCode(client.email);
    await lock.waitForBlockedBackend();

    databaseProxy.startOutage();
    await Promise.all([response, lock.release()]);
    databaseProxy.endOutage();

    expect((await client.requestCode(client.email)).status).toBe(204);
  });

  it('at start ends the server with a message that names DATABASE_URL', async () => {
    databaseProxy.startOutage();

    await expect(
      server.startInstance({ DATABASE_URL: databaseProxy.url }),
    ).rejects.toThrow(/exited with code 1.*DATABASE_URL/s);
  });
});

describe('an SMTP outage', () => {
  it('makes a code request a 503', async () => {
    smtpProxy.startOutage();

    expectErrorResponse(
      await client.requestCode(client.email),
      503,
      'unavailable',
      'SMTP',
    );
  });

  it('leaves the last delivered code valid', async () => {
    await client.requestCode(client.email);
    smtpProxy.startOutage();

    await client.requestCode(client.email);

    expect(
      (await client.verifyCode(client.email, server.getLastCode(client.email)))
        .status,
    ).toBe(200);
  });

  it('does not use up the hourly limit', async () => {
    const email = createEmail();
    smtpProxy.startOutage();
    await Promise.all(
      Array.from({ length: 5 }, () => client.requestCode(email)),
    );

    smtpProxy.endOutage();

    await expect(signIn(proxiedServer, email)).resolves.toHaveProperty('token');
  });

  it('is not reported for a recipient that the SMTP server refuses', async () => {
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: (_address, _session, callback) =>
        callback(new Error('No such mailbox')),
    }).listen(0, '127.0.0.1');
    await once(smtpServer, 'listening');
    const { port } = smtpServer.address() as AddressInfo;
    const { url } = await server.startInstance({
      SMTP_URL: `smtp://127.0.0.1:${port}`,
    });

    const response = await createApiClient(url).requestCode(createEmail());

    smtpServer.close();
    expectErrorResponse(response, 400, 'invalid_request', 'email');
  });
});
