import { parseBearerToken, parsePushRequest } from '../../protocol/requests';
import {
  buildBullet,
  buildEntry,
  buildPhoto,
} from '../../test/server/fixtures';

const VALID_RECORDS = {
  entries: buildEntry(),
  bullets: buildBullet(),
  photos: buildPhoto(),
};

function parseWithField(
  collection: keyof typeof VALID_RECORDS,
  fieldName: string,
  value: unknown,
) {
  const record = { ...VALID_RECORDS[collection], [fieldName]: value };
  return parsePushRequest({ collection, records: [record] }).records[0];
}

describe('parsePushRequest', () => {
  it.each([
    ['entries', 'title', 'x'.repeat(200)],
    ['bullets', 'text', 'x'.repeat(10_000)],
    ['bullets', 'sortKey', 'z'.repeat(200)],
    ['photos', 'bytes', 10 * 1024 * 1024],
  ] as const)(
    'accepts %s with %s at its limit',
    (collection, fieldName, value) => {
      expect(parseWithField(collection, fieldName, value)).toHaveProperty(
        fieldName,
        value,
      );
    },
  );

  it.each([
    ['entries', 'title', 'is 202 UTF-16 code units', '😀'.repeat(101)],
    [
      'entries',
      'id',
      'is in upper case',
      '3F2B8C1E-5D4A-4E6F-9A7B-0C1D2E3F4A5B',
    ],
    ['entries', 'updatedAt', 'has no milliseconds', '2027-01-08T09:41:00Z'],
    ['entries', 'updatedAt', 'has an offset', '2027-01-08T09:41:00.000+01:00'],
    [
      'entries',
      'baseUpdatedAt',
      'is no calendar date',
      '2027-02-30T09:41:00.000Z',
    ],
    ['bullets', 'text', 'is too long', 'x'.repeat(10_001)],
    ['bullets', 'text', 'contains NUL', 'a\0b'],
    ['bullets', 'sortKey', 'is empty', ''],
    ['bullets', 'entryId', 'is missing', undefined],
    ['photos', 'remoteKey', 'is a path', '../photo.jpg'],
    ['photos', 'width', 'is zero', 0],
  ] as const)(
    'refuses %s whose %s %s',
    (collection, fieldName, _reason, value) => {
      expect(() => parseWithField(collection, fieldName, value)).toThrow(
        `records[0].${fieldName}: `,
      );
    },
  );

  it.each([
    ['purged', false],
    ['deviceId', null],
    ['conflictSourceId', null],
  ])('defaults a missing %s to %s', (fieldName, expected) => {
    expect(parseWithField('bullets', fieldName, undefined)).toHaveProperty(
      fieldName,
      expected,
    );
  });

  it('refuses the second record with the same id', () => {
    const records = [
      VALID_RECORDS.bullets,
      buildBullet(),
      VALID_RECORDS.bullets,
    ];

    expect(() => parsePushRequest({ collection: 'bullets', records })).toThrow(
      'records[2].id: must be unique within records',
    );
  });
});

describe('parseBearerToken', () => {
  it('matches the scheme in any letter case', () => {
    expect(parseBearerToken('bearer aB-1_')).toBe('aB-1_');
  });

  it.each([undefined, 'Bearer', 'Basic abc', 'Bearer a b'])(
    'refuses %j',
    header => {
      expect(() => parseBearerToken(header)).toThrow('Authorization');
    },
  );
});
