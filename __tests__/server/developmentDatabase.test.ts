import { createDatabaseIfMissing } from '../../dev/developmentDatabase';
import { startTcpProxy, type TcpProxy } from '../../test/server/tcpProxy';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../test/server/testDatabase';

let database: TestDatabase;
let proxy: TcpProxy;

beforeAll(async () => {
  database = await createTestDatabase();
  proxy = await startTcpProxy(database.url);
});
afterAll(() => Promise.all([database.drop(), proxy.close()]));

it('keeps a database that already exists', async () => {
  await database.query('CREATE TABLE sample AS SELECT 1 AS value');

  await createDatabaseIfMissing(database.url);

  expect(await database.query('SELECT value FROM sample')).toEqual([
    { value: 1 },
  ]);
});

it('names PostgreSQL and DATABASE_URL when the connection fails', async () => {
  proxy.startOutage();

  await expect(createDatabaseIfMissing(proxy.url)).rejects.toThrow(
    /PostgreSQL.*DATABASE_URL/,
  );
});
