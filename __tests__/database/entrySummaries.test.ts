import { selectDeletedPage } from '../../src/database/deletedEntries';
import { selectHomePage } from '../../src/database/entrySummaries';
import { buildLocalWriteStatements } from '../../src/database/recordSql';
import { createBulletTombstone } from '../../src/records/factories';
import { buildPhoto } from '../../test/outline/commands';
import { searchEntries } from '../../test/searchEntries';
import { storeEntry } from '../../test/storeEntry';
import { createTestDevice, loadTestStores } from '../../test/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

const readFirstPage = () =>
  selectHomePage(device.connection.runQuery, { limit: 30 });
const storeRecords = records =>
  device.connection.executeBatch(buildLocalWriteStatements(records));

it('counts the bullets that have text or a photo', async () => {
  const { bullets } = await storeEntry(
    device,
    '',
    '- removed\n- _\n- _\n- a >\n  - [x] b',
  );
  await storeRecords({
    bullets: [createBulletTombstone(bullets[0])],
    photos: [buildPhoto(bullets[1].id)],
  });

  expect(await readFirstPage()).toMatchObject([{ bulletCount: 3 }]);
});

it.each([
  [
    'the first top-level bullets',
    '- a\n  - a1\n- _\n- b\n- c\n- d\n- e',
    ['a', 'b', 'c', 'd'],
  ],
  [
    'nested bullets when no top-level one has text',
    '- _\n  - a\n  - b',
    ['a', 'b'],
  ],
])('previews %s', async (_, outlineText, previewTexts) => {
  await storeEntry(device, '', outlineText);

  expect(await readFirstPage()).toMatchObject([{ previewTexts }]);
});

it.each([
  [false, 1],
  [true, 0],
])(
  'for an untitled entry whose only photo has deleted %p, lists %d entries',
  async (deleted, entryCount) => {
    const { bullets } = await storeEntry(device, '', '- _');
    await storeRecords({ photos: [{ ...buildPhoto(bullets[0].id), deleted }] });

    expect(await readFirstPage()).toHaveLength(entryCount);
  },
);

it.each([
  ['Home', selectHomePage, false],
  ['Recently deleted', selectDeletedPage, true],
])(
  'continues a page of %s among entries with equal times',
  async (_, selectPage, deleted) => {
    const updatedAt = '2020-01-01T00:00:00.000Z';
    for (const pinned of [true, false, false, false]) {
      const pinnedAt = pinned ? updatedAt : null;
      await storeEntry(device, 'Notes', '', {
        updatedAt,
        deleted,
        pinned,
        pinnedAt,
      });
    }
    const { runQuery } = device.connection;
    const [, after, ...expectedPage] = await selectPage(runQuery, { limit: 4 });

    const page = await selectPage(runQuery, { after, limit: 4 });

    expect(page).toHaveLength(2);
    expect(page).toEqual(expectedPage);
  },
);

describe('query plans', () => {
  async function explainQueries(runQueries) {
    await storeEntry(device, 'Notes', '- a');
    const stores = await loadTestStores(device);
    const { runQuery } = device.connection;
    const { mock } = jest.spyOn(device.connection, 'runQuery');
    await runQueries(stores);
    const plans = await Promise.all(
      mock.calls.map(([sql, parameters]) =>
        runQuery(`EXPLAIN QUERY PLAN ${sql}`, parameters),
      ),
    );
    return plans
      .flat()
      .map(({ detail }) => detail)
      .join('\n');
  }

  it("read Home's page in index order", async () => {
    const plan = await explainQueries(readFirstPage);

    expect(plan).toContain('entriesInHomeOrder');
    expect(plan).not.toMatch(
      /SCAN (entries|bullets|photos)|B-TREE FOR ORDER BY/,
    );
  });

  it('scan no record table for a search', async () => {
    const plan = await explainQueries(stores => searchEntries(stores, 'a'));

    expect(plan).toContain('SCAN searchIndex');
    expect(plan).not.toMatch(/SCAN (entries|bullets|photos)/);
  });
});
