import { createOutlines } from '../../src/outline/createOutlines';
import { outdentBullet } from '../../src/outline/moveCommands';
import { createOutline } from '../../src/outline/outline';
import { createBullet } from '../../src/records/factories';
import {
  buildEntryRecords,
  buildOutline,
  findNode,
} from '../../test/buildOutline';
import {
  EVERY_DEPTH,
  addPhotos,
  buildPhoto,
  findBulletId,
  formatDepths,
  insertIntoBullet,
  receiveBullet,
  runCommand,
} from '../../test/outline/commands';
import '../../test/outline/toEqualOutline';

const TOMBSTONE_FIELDS = { text: '', deleted: true, purged: true };

/** Each bullet's id is its text, and all have the same sortKey. */
function buildFromParentIds(parentIdsById) {
  const { entry } = buildEntryRecords('');
  const bullets = Object.entries(parentIdsById).map(([id, parentId]) =>
    createBullet({ id, text: id, entryId: entry.id, parentId, sortKey: 'a0' }),
  );
  return createOutline(entry, bullets, []);
}

function buildOverDeepOutline() {
  const outline = buildOutline(formatDepths(...EVERY_DEPTH, 0));
  receiveBullet(outline, '9', { parentId: findBulletId(outline, '8') });
  return outline;
}

it('orders siblings with equal sort keys by id', () => {
  expect(buildFromParentIds({ b: null, a: null })).toEqualOutline('- a\n- b');
});

it('shows a bullet with a missing parent at the root, and keeps its record', () => {
  const outline = buildFromParentIds({ a: 'missing', b: 'a' });

  expect(outline).toEqualOutline('- a\n  - b');
  expect(outline.bulletsById.get('a').parentId).toBe('missing');
});

it('shows the child of a deleted bullet at the root', () => {
  const outline = buildFromParentIds({ a: null, b: 'a', c: 'b' });

  receiveBullet(outline, 'b', TOMBSTONE_FIELDS);

  expect(outline).toEqualOutline('- a\n- c');
});

it('shows the smallest id of each cycle at the root', () => {
  expect(buildFromParentIds({ a: 'd', d: 'c', c: 'b', b: 'd', e: 'e' }))
    .toEqualOutline(`
    - b
      - c
        - d
          - a
    - e
  `);
});

it('shows a bullet past depth 8 at depth 8', () => {
  expect(buildOverDeepOutline()).toEqualOutline(
    formatDepths(...EVERY_DEPTH, 8),
  );
});

it('applies a command to a cycle as it is shown', () => {
  const outline = buildFromParentIds({ a: 'b', b: 'a' });

  expect(runCommand(outline, outdentBullet, 'b')).toEqualOutline('- a\n- b');
});

it('applies a command to over-deep bullets as they are shown', () => {
  expect(runCommand(buildOverDeepOutline(), outdentBullet, '7')).toEqualOutline(
    formatDepths(0, 1, 2, 3, 4, 5, 6, 6, 7, 7),
  );
});

describe('a tombstone with a live photo', () => {
  function buildOutlineWithTombstone() {
    const outline = buildOutline('- a\n  - a1');
    addPhotos(outline, 'a');
    receiveBullet(outline, 'a', TOMBSTONE_FIELDS);
    return outline;
  }

  it('is shown empty', () => {
    expect(buildOutlineWithTombstone()).toEqualOutline('- _\n  - a1');
  });

  it('is restored by typing', () => {
    const outline = insertIntoBullet(buildOutlineWithTombstone(), '|', 'b');

    expect(findNode(outline, 'b').bullet).toMatchObject({
      deleted: false,
      purged: false,
    });
  });
});

it('createOutlines gives each entry its own bullets and photos', () => {
  const first = buildEntryRecords('- a');
  const second = buildEntryRecords('- b\n- c');

  const outlines = createOutlines({
    entries: [first.entry, second.entry],
    bullets: [...second.bullets, ...first.bullets],
    photos: [buildPhoto(second.bullets[0].id), buildPhoto('missing')],
  });

  expect(
    outlines.map(({ nodesById, photosById }) => [
      nodesById.size,
      photosById.size,
    ]),
  ).toEqual([
    [1, 0],
    [2, 1],
  ]);
});
