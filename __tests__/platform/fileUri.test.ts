import { getFilePath, getFileUri } from '../../src/platform/fileUri';

const PATH = '/cache/100% #1?é.txt';
const URI = 'file:///cache/100%25%20%231%3F%C3%A9.txt';

it('percent-encodes a path', () => {
  expect(getFileUri(PATH)).toBe(URI);
});

it('decodes a file URI', () => {
  expect(getFilePath(URI)).toBe(PATH);
});

it('throws for a content URI', () => {
  expect(() => getFilePath('content://media/1')).toThrow(
    'must start with file://',
  );
});
