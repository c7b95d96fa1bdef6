import * as fs from '@dr.pogodin/react-native-fs';
import { fileSystem } from '../../src/platform/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  appendFile: jest.fn(),
  exists: jest.fn(async path => path === '/existing'),
  moveFile: jest.fn(),
  read: jest.fn(async () => '/wA='),
  readFile: jest.fn(async () => '/wA='),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('reads a whole file as base64', async () => {
  expect([...(await fileSystem.readBytes('/a'))]).toEqual([255, 0]);
  expect(fs.readFile).toHaveBeenCalledWith('/a', 'base64');
});

it('passes the length of a range before its offset', async () => {
  await fileSystem.readBytes('/a', { offset: 7, length: 2 });

  expect(fs.read).toHaveBeenCalledWith('/a', 2, 7, 'base64');
});

it('returns no bytes for a range of length 0', async () => {
  expect(
    await fileSystem.readBytes('/a', { offset: 7, length: 0 }),
  ).toHaveLength(0);
});

it.each([
  ['writeBytes', 'writeFile'],
  ['appendBytes', 'appendFile'],
])(
  '%s passes only the bytes of a subarray to %s',
  async (method, libraryMethod) => {
    await fileSystem[method]('/a', Uint8Array.of(1, 255, 0, 1).subarray(1, 3));

    expect(fs[libraryMethod]).toHaveBeenCalledWith('/a', '/wA=', 'base64');
  },
);

it('moves a file to a new path', async () => {
  await fileSystem.moveFile('/existing', '/new');

  expect(fs.moveFile).toHaveBeenCalledWith('/existing', '/new');
});

it('rejects a move onto an existing file', async () => {
  await expect(fileSystem.moveFile('/a', '/existing')).rejects.toThrow(
    'already exists',
  );
  expect(fs.moveFile).not.toHaveBeenCalled();
});

it('unlinks only a path that exists', async () => {
  await fileSystem.deletePath('/missing');
  await fileSystem.deletePath('/existing');

  expect(fs.unlink.mock.calls).toEqual([['/existing']]);
});
