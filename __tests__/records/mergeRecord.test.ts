import { createBullet, createEntry } from '../../src/records/factories';
import { mergeRecord } from '../../src/records/mergeRecord';
import { formatTimestamp } from '../../src/records/timestamps';

const BASE_RECORDS = {
  entries: { ...createEntry(formatTimestamp(0)), title: 'base' },
  bullets: createBullet({
    entryId: 'entry',
    parentId: null,
    sortKey: 'a0',
    text: 'base',
  }),
  photos: {
    id: 'photo',
    bulletId: 'bullet',
    order: 0,
    remoteKey: null,
    deleted: false,
    updatedAt: formatTimestamp(0),
  },
};
const TOMBSTONE = { text: '', deleted: true, purged: true };

/** The local version is the later one, unless the fields say otherwise. */
function mergeChanges(collection, localFields, remoteFields, hasBase = true) {
  const base = BASE_RECORDS[collection];
  return mergeRecord(
    collection,
    {
      base: hasBase ? base : null,
      local: { ...base, updatedAt: formatTimestamp(20), ...localFields },
      remote: { ...base, updatedAt: formatTimestamp(10), ...remoteFields },
    },
    'device',
  );
}

it('writes the result 1 ms after the later version', () => {
  expect(mergeChanges('bullets', {}, {}).record).toMatchObject({
    updatedAt: formatTimestamp(21),
    deviceId: 'device',
  });
});

it('takes each field from the side that changed it', () => {
  expect(
    mergeChanges('bullets', { completed: true }, { text: 'remote' }),
  ).toMatchObject({
    record: { completed: true, text: 'remote' },
    conflictBullet: null,
  });
});

it('takes a position whole from the later side', () => {
  const { record } = mergeChanges(
    'bullets',
    { sortKey: 'a5' },
    { entryId: 'other', parentId: 'parent' },
  );

  expect(record).toMatchObject({
    entryId: 'entry',
    parentId: null,
    sortKey: 'a5',
  });
});

it('puts the losing text beside the winner', () => {
  expect(
    mergeChanges('bullets', { text: 'local' }, { text: 'remote' }),
  ).toMatchObject({
    record: { text: 'local' },
    conflictBullet: {
      text: 'remote',
      sortKey: 'a0',
      conflictSourceId: BASE_RECORDS.bullets.id,
    },
  });
});

it('gives a tie to the server', () => {
  const local = { text: 'local', updatedAt: formatTimestamp(10) };

  expect(mergeChanges('bullets', local, { text: 'remote' }).record.text).toBe(
    'remote',
  );
});

it('keeps both texts when there is no base record', () => {
  expect(
    mergeChanges('bullets', { text: 'local' }, {}, false).conflictBullet.text,
  ).toBe('base');
});

it.each([
  ['equal', 'remote'],
  ['empty', ''],
])('makes no conflict copy of %s text', (_, text) => {
  expect(mergeChanges('bullets', { text }, { text: 'remote' })).toMatchObject({
    record: { text: 'remote' },
    conflictBullet: null,
  });
});

it('makes a losing title the first bullet', () => {
  const { conflictBullet } = mergeChanges(
    'entries',
    { title: 'local' },
    { title: 'remote' },
  );

  expect(conflictBullet).toMatchObject({
    text: 'remote',
    entryId: BASE_RECORDS.entries.id,
    parentId: null,
  });
  expect(conflictBullet.sortKey < 'Zz').toBe(true);
});

it.each([
  ['local', TOMBSTONE, { completed: true }],
  ['remote', { completed: true }, TOMBSTONE],
])(
  'takes the other side whole when the %s side is purged',
  (_, local, remote) => {
    expect(mergeChanges('bullets', local, remote).record).toMatchObject({
      text: 'base',
      completed: true,
      deleted: false,
    });
  },
);

it.each([
  [true, false, false],
  [false, true, false],
  [true, true, true],
])(
  'merges an entry’s deleted values %s and %s to %s',
  (local, remote, expected) => {
    expect(
      mergeChanges('entries', { deleted: local }, { deleted: remote }).record
        .deleted,
    ).toBe(expected);
  },
);

it('keeps a photo deleted when the other side only finished its upload', () => {
  expect(
    mergeChanges('photos', { deleted: true }, { remoteKey: 'key' }).record,
  ).toMatchObject({ deleted: true, remoteKey: 'key' });
});

it('keeps a deleted photo that the other side moved', () => {
  expect(
    mergeChanges('photos', { deleted: true }, { bulletId: 'other' }).record
      .deleted,
  ).toBe(false);
});
