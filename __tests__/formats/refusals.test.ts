import { strToU8, zipSync } from 'fflate';
import {
  MAX_IMPORTED_LINE_COUNT,
  MAX_TEXT_FILE_BYTES,
} from '../../src/formats/importError';
import { buildEntryRecords } from '../../test/buildOutline';
import {
  importOnEmptyDevice,
  loadTransferApp,
} from '../../test/formats/transferDevice';

const JSON_NAME = 'dotleaf-export.json';
const FLAGS_OFFSET = 8;
const CHECKSUM_OFFSET = 16;
const SIZE_OFFSET = 24;

const { entry, bullets } = buildEntryRecords('- a\n- b', { title: 'Plan' });

function buildJson(fields = {}) {
  return JSON.stringify({
    format: 'dotleaf',
    version: 1,
    entries: [entry],
    bullets,
    photos: [],
    ...fields,
  });
}

function buildZip(members = {}) {
  return Buffer.from(
    zipSync({ [JSON_NAME]: strToU8(buildJson()), ...members }),
  );
}

/** Overwrites 4 bytes of the first header in the central directory. */
function setDirectoryField(zip: Buffer, offset: number, value: number) {
  zip.writeUInt32LE(value, zip.indexOf('PK\x01\x02') + offset);
  return zip;
}

it.each([
  ['an empty file', 'emptyFile', 'a.txt', ''],
  ['only blank lines', 'emptyFile', 'a.md', ' \r\n\n'],
  ['a PDF', 'unsupportedFormat', 'a.pdf', '%PDF-1.7'],
  ['Latin-1 text', 'invalidEncoding', 'a.txt', Buffer.from('café', 'latin1')],
  [
    'UTF-16 with no byte-order mark',
    'invalidEncoding',
    'a.txt',
    Buffer.from('ab', 'utf16le'),
  ],
  [
    'too many lines',
    'tooManyLines',
    'a.txt',
    'a\n'.repeat(MAX_IMPORTED_LINE_COUNT + 1),
  ],
  ['truncated JSON', 'invalidJson', 'a.json', buildJson().slice(0, -20)],
  ['the JSON of another app', 'foreignJson', 'a.json', '{"version":2}'],
  [
    'a newer version',
    'newerVersion',
    'a.json',
    buildJson({ version: 2, entries: 0 }),
  ],
  [
    'an id that is a path',
    'invalidRecord',
    'a.json',
    buildJson({ entries: [{ ...entry, id: '../a' }] }),
  ],
  [
    'a repeated id',
    'invalidRecord',
    'a.json',
    buildJson({ bullets: [...bullets, ...bullets] }),
  ],
  [
    'a bullet with no entry',
    'invalidRecord',
    'a.json',
    buildJson({ entries: [] }),
  ],
  ['truncated OPML', 'invalidXml', 'a.opml', '<opml><body><outline text="a"/>'],
  ['other XML', 'foreignXml', 'a.xml', '<rss><outline text="a"/></rss>'],
  [
    'entity expansion',
    'xmlEntities',
    'a.opml',
    '<!DOCTYPE opml [<!ENTITY a "x"><!ENTITY b "&a;&a;">]><opml><outline text="&b;"/></opml>',
  ],
  ['a truncated ZIP', 'invalidZip', 'a.zip', buildZip().subarray(0, -10)],
  [
    'a wrong checksum',
    'invalidZip',
    'a.zip',
    setDirectoryField(buildZip(), CHECKSUM_OFFSET, 1),
  ],
  ['text named as a ZIP', 'invalidZip', 'a.zip', 'Not found'],
  [
    'the ZIP of another app',
    'foreignZip',
    'a.zip',
    zipSync({ 'a.md': strToU8('a') }),
  ],
  [
    'an encrypted ZIP',
    'unsupportedZip',
    'a.zip',
    setDirectoryField(buildZip(), FLAGS_OFFSET, 1),
  ],
  [
    'a parent path',
    'unsafeZipPath',
    'a.zip',
    buildZip({ 'photos/../../a': strToU8('a') }),
  ],
  [
    'a Windows parent path',
    'unsafeZipPath',
    'a.zip',
    buildZip({ '..\\a': strToU8('a') }),
  ],
  [
    'an absolute path',
    'unsafeZipPath',
    'a.zip',
    buildZip({ '/a': strToU8('a') }),
  ],
  [
    'a ZIP bomb',
    'zipTooLarge',
    'a.zip',
    setDirectoryField(buildZip(), SIZE_OFFSET, MAX_TEXT_FILE_BYTES + 1),
  ],
])('refuses %s with %s and imports nothing', async (_, code, name, content) => {
  const { result, entries } = await importOnEmptyDevice({ name, content });

  expect(result).toEqual({
    status: 'refused',
    error: expect.objectContaining({ code }),
  });
  expect(entries).toEqual([]);
});

it('imports the ZIP that the refused ones are derived from', async () => {
  const { entries } = await importOnEmptyDevice({
    name: 'a.zip',
    content: buildZip(),
  });

  expect(entries).toEqual(['Plan\n- a\n- b']);
});

it('refuses a text file over the limit after reading only its signature', async () => {
  const app = await loadTransferApp();
  const readBytes = jest.spyOn(app.device.services.fileSystem, 'readBytes');

  const result = await app.importFile({
    name: 'a.txt',
    content: new Uint8Array(MAX_TEXT_FILE_BYTES + 1),
  });

  expect(result).toHaveProperty('error.code', 'fileTooLarge');
  expect(readBytes.mock.calls.map(([, range]) => range?.length)).toEqual([4]);
});

it('stops inflating a member at its declared size', async () => {
  const zip = buildZip({
    [JSON_NAME]: strToU8(JSON.stringify([...Array(200_000).keys()])),
  });
  const app = await loadTransferApp();
  const readBytes = jest.spyOn(app.device.services.fileSystem, 'readBytes');

  const result = await app.importFile({
    name: 'a.zip',
    content: setDirectoryField(zip, SIZE_OFFSET, 100),
  });

  const readByteCount = readBytes.mock.calls.reduce(
    (sum, [, range]) => sum + range!.length,
    0,
  );
  expect(result).toHaveProperty('error.code', 'invalidZip');
  expect(readByteCount).toBeLessThan(zip.length / 2);
});

it('reports a file that the picker cannot copy', async () => {
  const app = await loadTransferApp();
  app.device.services.pickDocument = () =>
    Promise.reject(new Error('keepLocalCopy failed'));

  expect(await app.runTransfer('import')).toHaveProperty(
    'error.code',
    'unavailableFile',
  );
});

it('names the size of a ZIP whose end lies past the read limit of Android', async () => {
  const app = await loadTransferApp();
  app.device.services.fileSystem.getFileSize = async () => 3 * 2 ** 30;

  const result = await app.importFile({ name: 'a.zip', content: buildZip() });

  expect(result).toHaveProperty('error.code', 'zipPastReadLimit');
});
