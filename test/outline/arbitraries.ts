import fc from 'fast-check';
import { deleteBackward } from '../../src/outline/deleteCommands';
import { focusTrailingBullet } from '../../src/outline/insertCommands';
import {
  indentBullet,
  moveBulletDown,
  moveBulletUp,
  moveSubtree,
  outdentBullet,
} from '../../src/outline/moveCommands';
import {
  collapseAll,
  expandAll,
  markAllIncomplete,
  toggleCollapsed,
  toggleCompleted,
} from '../../src/outline/stateCommands';
import {
  replaceBulletText,
  replaceTitleText,
} from '../../src/outline/textCommands';
import { getChildren, listSubtrees } from '../../src/outline/traversal';
import { createBullet, createEntry } from '../../src/records/factories';
import { buildEntryRecords } from '../buildOutline';
import { EVERY_DEPTH, buildPhoto, formatDepths } from './commands';

const BULLET_COUNT = 12;

const formatId = index =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const ENTRY = createEntry('2027-01-08T09:41:00.000Z', formatId(100));

const bulletIndex = fc.nat(BULLET_COUNT - 1);

function createBiasedArbitrary(usualValue, otherValues) {
  return fc.oneof(
    { weight: 7, arbitrary: fc.constant(usualValue) },
    otherValues,
  );
}

/** Most bullets are the child of the previous one, so that some trees pass the depth limit. */
function createBulletArbitrary(index) {
  return fc
    .record({
      entryId: createBiasedArbitrary(
        ENTRY.id,
        fc.constantFrom(ENTRY.id, formatId(101)),
      ),
      parentId: createBiasedArbitrary(
        index === 0 ? null : formatId(index - 1),
        fc.option(fc.nat(BULLET_COUNT).map(formatId)),
      ),
      sortKey: fc.constantFrom('a0', 'a1', 'a2', 'Zz', '0', 'a00', 'z'),
      text: fc.constantFrom('a', 'אב', '', '1'),
      deleted: createBiasedArbitrary(false, fc.boolean()),
      collapsed: createBiasedArbitrary(false, fc.boolean()),
      completed: fc.boolean(),
    })
    .map(fields =>
      createBullet({
        ...fields,
        id: formatId(index),
        ...(fields.deleted && { text: '', purged: true }),
      }),
    );
}

const photos = fc.uniqueArray(
  fc
    .tuple(fc.nat(3), bulletIndex, fc.boolean())
    .map(([photoIndex, index, deleted]) => ({
      ...buildPhoto(formatId(index)),
      id: formatId(200 + photoIndex),
      deleted,
    })),
  { selector: ({ id }) => id, maxLength: 3 },
);

/** Records with orphans, cycles, over-deep bullets, tombstones and invalid sort keys. */
const inconsistentRecords = fc.record({
  bullets: fc.tuple(
    ...Array.from({ length: BULLET_COUNT }, (_, index) =>
      createBulletArbitrary(index),
    ),
  ),
  photos,
});

const validRecords = fc
  .tuple(fc.constantFrom([0], EVERY_DEPTH), fc.array(fc.nat(8)))
  .map(depths => {
    const { bullets } = buildEntryRecords(
      formatDepths(...depths.flat()),
      ENTRY,
    );
    const photoOwners = bullets
      .slice(-3)
      .flatMap(({ id }) => Array(4).fill(id));
    return { bullets, photos: photoOwners.map(buildPhoto) };
  });

export const startRecords = fc.oneof(validRecords, inconsistentRecords);

/** What a sync can deliver at once. */
export const recordUpdate = fc.record({
  entries: fc.constant([]),
  bullets: fc.uniqueArray(bulletIndex.chain(createBulletArbitrary), {
    selector: ({ id }) => id,
    maxLength: 4,
  }),
  photos,
});

function createInsertion(fieldText, seed, text) {
  const characters = Array.from(fieldText);
  const start = characters
    .slice(0, seed % (characters.length + 1))
    .join('').length;
  return { start, end: start, text };
}

function moveToPosition(outline, node, { seed }) {
  const parents = [null, ...listSubtrees(outline.rootNodes)];
  const parent = parents[seed % parents.length];
  const index = (seed >> 8) % (getChildren(outline, parent).length + 1);
  return moveSubtree(outline, node, { parent, index });
}

function insertBulletText(outline, node, { seed, text }) {
  return replaceBulletText(
    outline,
    node,
    createInsertion(node.bullet.text, seed, text),
  );
}

function insertTitleText(outline, _, { seed, text }) {
  return replaceTitleText(
    outline,
    createInsertion(outline.entry.title, seed, text),
  );
}

export function createActionArbitrary(commands, texts = ['']) {
  return fc.record({
    command: fc.constantFrom(...commands),
    nodeIndex: fc.nat(),
    seed: fc.nat(),
    text: fc.constantFrom(...texts),
  });
}

/** Any action except those whose purpose is to remove content. */
export const preservingAction = fc.oneof(
  createActionArbitrary([
    indentBullet,
    outdentBullet,
    moveBulletUp,
    moveBulletDown,
  ]),
  createActionArbitrary([deleteBackward, moveToPosition]),
  createActionArbitrary([
    toggleCollapsed,
    toggleCompleted,
    collapseAll,
    expandAll,
    markAllIncomplete,
    focusTrailingBullet,
  ]),
  createActionArbitrary(
    [insertBulletText, insertBulletText, insertTitleText],
    [
      'x',
      '😀',
      '\n',
      '\ny',
      'y\n',
      'p\n\tq\n\t\tr\ns',
      'word '.repeat(45),
      'z'.repeat(9_999),
    ],
  ),
);
