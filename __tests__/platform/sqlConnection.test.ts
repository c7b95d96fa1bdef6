const mockOpen = jest.fn();
const mockClose = jest.fn();
jest.mock('react-native-nitro-sqlite', () => ({
  open: mockOpen,
  NitroSQLite: { native: { close: mockClose } },
}));

const database = { executeAsync: jest.fn(), executeBatchAsync: jest.fn() };
let openSqlConnection;

function failNextOpen(message) {
  mockOpen.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

beforeEach(() => {
  jest.resetModules();
  jest.clearAllMocks();
  mockOpen.mockReturnValue(database);
  ({ openSqlConnection } = jest.requireActual(
    '../../src/platform/sqlConnection',
  ));
});

it('opens the database in the directory that the Android backup includes', async () => {
  await openSqlConnection();

  expect(mockOpen).toHaveBeenCalledWith({
    name: 'dotleaf.sqlite',
    location: 'database',
  });
});

it('reuses the open database', async () => {
  await openSqlConnection();
  await openSqlConnection();

  expect(mockOpen).toHaveBeenCalledTimes(1);
});

it('replaces a native connection left open by a JavaScript reload', async () => {
  failNextOpen('Database dotleaf.sqlite is already open.');

  await openSqlConnection();

  expect(mockClose).toHaveBeenCalledWith('dotleaf.sqlite');
  expect(mockOpen).toHaveBeenCalledTimes(2);
});

it('rejects when the database cannot be opened', async () => {
  failNextOpen('unable to open database file');

  await expect(openSqlConnection()).rejects.toThrow('unable to open');
});

it('returns the rows of a query', async () => {
  database.executeAsync.mockResolvedValue({ rows: { _array: [{ id: 1 }] } });
  const { runQuery } = await openSqlConnection();

  expect(await runQuery('SELECT ? AS id', [1])).toEqual([{ id: 1 }]);
  expect(database.executeAsync).toHaveBeenCalledWith('SELECT ? AS id', [1]);
});

it('omits an empty parameters array from a batch', async () => {
  const { executeBatch } = await openSqlConnection();

  await executeBatch([
    { sql: 'DELETE FROM a', parameters: [] },
    { sql: 'DELETE FROM b WHERE id = ?', parameters: [1] },
  ]);

  expect(database.executeBatchAsync).toHaveBeenCalledWith([
    { query: 'DELETE FROM a' },
    { query: 'DELETE FROM b WHERE id = ?', params: [1] },
  ]);
});
