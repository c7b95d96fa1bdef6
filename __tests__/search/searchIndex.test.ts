import {
  createBullet,
  createBulletTombstone,
} from '../../src/records/factories';
import { searchEntries } from '../../test/searchEntries';
import { storeEntry } from '../../test/storeEntry';
import { createTestDevice, loadTestStores } from '../../test/testDevice';

let device, stores, garden, shed;

beforeEach(async () => {
  device = await createTestDevice();
  shed = await storeEntry(device, 'Shed', '', {
    updatedAt: '2020-01-01T00:00:00.000Z',
  });
  garden = await storeEntry(device, 'Garden', '- paint fence\n- paint gate');
  stores = await loadTestStores(device);
  await searchEntries(stores, 'paint');
});

function saveFirstBullet(fields) {
  const [before] = garden.bullets;
  stores.database.saveChanges({
    bullets: [{ before, after: { ...before, ...fields } }],
  });
}

describe('a search right after a write', () => {
  it('finds edited text and not the text that it replaced', async () => {
    saveFirstBullet({ text: 'trim hedge' });

    expect(await searchEntries(stores, 'hedge')).toEqual([
      'Garden: trim hedge',
    ]);
    expect(await searchEntries(stores, 'fence')).toEqual([]);
  });

  it('finds a new bullet', async () => {
    const after = createBullet({
      entryId: shed.entry.id,
      parentId: null,
      sortKey: 'a0',
      text: 'rake',
    });
    stores.database.saveChanges({ bullets: [{ before: null, after }] });

    expect(await searchEntries(stores, 'rake')).toEqual(['Shed: rake']);
  });

  it('finds a new title', async () => {
    const after = { ...shed.entry, title: 'Barn' };
    stores.database.saveChanges({ entries: [{ before: shed.entry, after }] });

    expect(await searchEntries(stores, 'barn')).toEqual(['Barn']);
  });

  it('leaves out a deleted bullet', async () => {
    saveFirstBullet(createBulletTombstone(garden.bullets[0]));

    expect(await searchEntries(stores, 'fence')).toEqual([]);
  });

  it('finds a bullet only in the entry that it moved to', async () => {
    saveFirstBullet({ entryId: shed.entry.id });

    expect(await searchEntries(stores, 'fence')).toEqual(['Shed: paint fence']);
  });

  it('follows a new order of the bullets', async () => {
    saveFirstBullet({ sortKey: 'a9' });

    expect(await searchEntries(stores, 'paint')).toEqual([
      'Garden: paint gate',
    ]);
  });

  it('leaves out a deleted entry until it is restored', async () => {
    await stores.entryActions.deleteEntry(garden.entry.id);
    expect(await searchEntries(stores, 'gate')).toEqual([]);

    device.sqlite.run('UPDATE entries SET deleted = 0');
    expect(await searchEntries(stores, 'gate')).toEqual(['Garden: paint gate']);
  });
});

it.each([
  'DELETE FROM bullets',
  'DELETE FROM entries',
  'UPDATE bullets SET deleted = 1',
])('keeps no indexed text after %s', sql => {
  device.sqlite.run(sql);

  expect(
    device.sqlite.exec("SELECT 1 FROM searchIndex WHERE instr(lines, 'fence')"),
  ).toEqual([]);
});

it.each([
  ['whose parent is missing', () => shed.entry.id],
  ['in a cycle', () => garden.bullets[0].id],
])('finds a bullet %s', async (_, getParentId) => {
  saveFirstBullet({ parentId: getParentId() });

  expect(await searchEntries(stores, 'fence')).toEqual(['Garden: paint fence']);
});

it('searches beside an entry that has no text', async () => {
  await storeEntry(device, '', '- _');

  expect(await searchEntries(stores, 'gate')).toEqual(['Garden: paint gate']);
});

it('finds the bullet after one that contains a line feed', async () => {
  saveFirstBullet({ text: 'two\nlines' });

  expect(await searchEntries(stores, 'gate')).toEqual(['Garden: paint gate']);
});

it.each([
  ['many entries', 50, 'tool'],
  ['long entries', 3, `${'a'.repeat(9_000)}\n`.repeat(12) + 'tool'],
])('indexes %s in several transactions', async (_, entryCount, outlineText) => {
  for (let index = 0; index < entryCount; index += 1) {
    await storeEntry(device, 'List', outlineText);
  }
  const executeBatch = jest.spyOn(device.connection, 'executeBatch');

  await searchEntries(stores, 'tool');

  expect(executeBatch.mock.calls.length).toBeGreaterThan(1);
  expect(executeBatch.mock.calls.flat(2)).toHaveLength(entryCount);
});
