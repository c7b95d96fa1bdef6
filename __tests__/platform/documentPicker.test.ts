import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { pickDocument } from '../../src/platform/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => [
    { uri: 'content://documents/1', name: 'Trip.opml' },
  ]),
}));

it('returns a copy in the cache directory with the original name', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/1/document' },
  ]);

  expect(await pickDocument()).toEqual({
    name: 'Trip.opml',
    path: '/cache/1/document',
  });
  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: 'content://documents/1', fileName: 'document' }],
    destination: 'cachesDirectory',
  });
});

it('returns null when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await pickDocument()).toBeNull();
});

it('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(pickDocument()).rejects.toThrow('ENOSPC');
});
