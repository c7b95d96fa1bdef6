import fc from 'fast-check';
import { bulletSchema, entrySchema } from '../../protocol/records';
import { deleteSubtree } from '../../src/outline/deleteCommands';
import { moveToEntry } from '../../src/outline/moveCommands';
import { createOutline, updateOutline } from '../../src/outline/outline';
import { parseLines } from '../../src/outline/parseLines';
import { changesVisibleRows } from '../../src/outline/recordEffects';
import {
  getChildDepth,
  getFieldText,
  getPhotos,
  listSubtrees,
} from '../../src/outline/traversal';
import { listVisibleRows } from '../../src/outline/visibleRows';
import { createId } from '../../src/records/factories';
import { applyUndoableEdit } from '../../test/buildOutline';
import {
  ENTRY,
  createActionArbitrary,
  preservingAction,
  recordUpdate,
  startRecords,
} from '../../test/outline/arbitraries';

fc.configureGlobal({ seed: 20270108, numRuns: 150 });

const removingAction = createActionArbitrary([
  deleteSubtree,
  (_, node) => moveToEntry(node, createId(), 'a0'),
]);
const ACTION_COUNT = { maxLength: 30, size: 'max' } as const;
const preservingActions = fc.array(preservingAction, ACTION_COUNT);
const anyActions = fc.array(
  fc.oneof({ weight: 12, arbitrary: preservingAction }, removingAction),
  ACTION_COUNT,
);

function checkProperty(stepsArbitrary, check) {
  fc.assert(
    fc.property(startRecords, stepsArbitrary, ({ bullets, photos }, steps) => {
      check(createOutline(ENTRY, bullets, photos), steps);
    }),
  );
}

/** Yields after each action that applies. */
function* runActions(outline, actions) {
  for (const action of actions) {
    const nodes = listSubtrees(outline.rootNodes);
    const node = nodes[action.nodeIndex % nodes.length];
    const edit = node && action.command(outline, node, action);
    if (edit) {
      yield { action, edit, undoEdit: applyUndoableEdit(outline, edit) };
    }
  }
}

function serializeTree(outline) {
  return listSubtrees(outline.rootNodes)
    .map(({ bullet: { id, text, completed, collapsed }, parent, direction }) =>
      JSON.stringify([
        id,
        parent?.bullet.id,
        text,
        completed,
        collapsed,
        direction,
        getPhotos(outline, id),
      ]),
    )
    .concat(outline.entry.title);
}

function rebuildOutline({ entry, bulletsById, photosById }) {
  return createOutline(
    entry,
    [...bulletsById.values()].reverse(),
    [...photosById.values()].reverse(),
  );
}

function getAllText(outline) {
  return (
    outline.entry.title +
    listSubtrees(outline.rootNodes)
      .map(({ bullet }) => bullet.text)
      .join('')
  );
}

const sortCharacters = text =>
  Array.from(text.replace(/\s/g, '')).sort().join('');

describe('any sequence of commands', () => {
  it('keeps every character', () => {
    checkProperty(preservingActions, (outline, actions) => {
      let expectedText = getAllText(outline);
      for (const { action } of runActions(outline, actions)) {
        expectedText += action.text;
      }
      expect(sortCharacters(getAllText(outline))).toBe(
        sortCharacters(expectedText),
      );
    });
  });

  it('keeps every photo, at most 10 to a bullet', () => {
    checkProperty(preservingActions, (outline, actions) => {
      const listStrips = () =>
        Array.from(outline.nodesById.keys(), id => getPhotos(outline, id));
      const photoCount = listStrips().flat().length;
      Array.from(runActions(outline, actions));
      expect(listStrips().flat()).toHaveLength(photoCount);
      expect(listStrips().filter(({ length }) => length > 10)).toEqual([]);
    });
  });

  it('makes no cycle and passes no depth limit', () => {
    checkProperty(anyActions, (outline, actions) => {
      const initialReparentedIds = outline.reparentedNodes.map(
        ({ bullet }) => bullet.id,
      );
      Array.from(runActions(outline, actions), () => {
        const { reparentedNodes } = rebuildOutline(outline);
        expect(
          reparentedNodes
            .map(({ bullet }) => bullet.id)
            .filter(id => !initialReparentedIds.includes(id)),
        ).toEqual([]);
        expect(
          Math.max(
            ...listSubtrees(outline.rootNodes).map(({ parent }) =>
              getChildDepth(parent),
            ),
          ),
        ).toBeLessThanOrEqual(8);
      });
    });
  });

  it('writes only records that the server accepts', () => {
    checkProperty(anyActions, (outline, actions) => {
      Array.from(runActions(outline, actions));
      expect(entrySchema.safeParse(outline.entry).error).toBeUndefined();
      for (const bullet of outline.bulletsById.values()) {
        expect(bulletSchema.safeParse(bullet).error).toBeUndefined();
      }
    });
  });

  it('puts the caret inside an existing field', () => {
    checkProperty(anyActions, (outline, actions) => {
      for (const { edit } of runActions(outline, actions)) {
        const { fieldId = ENTRY.id, offset = 0 } = edit.caret ?? {};
        expect([ENTRY.id, ...outline.nodesById.keys()]).toContain(fieldId);
        expect(getFieldText(outline, fieldId).slice(0, offset)).toHaveLength(
          offset,
        );
      }
    });
  });

  it('is undone to the start and redone to the end', () => {
    checkProperty(anyActions, (outline, actions) => {
      const applyInReverse = edits =>
        edits.reverse().map(edit => applyUndoableEdit(outline, edit));
      const startTree = serializeTree(outline);
      const undoEdits = Array.from(
        runActions(outline, actions),
        step => step.undoEdit,
      );
      const endTree = serializeTree(outline);

      const redoEdits = applyInReverse(undoEdits);
      expect(serializeTree(outline)).toEqual(startTree);

      applyInReverse(redoEdits);
      expect(serializeTree(outline)).toEqual(endTree);
    });
  });

  it('leaves the tree that its records rebuild', () => {
    checkProperty(anyActions, (outline, actions) => {
      Array.from(runActions(outline, actions), () =>
        expect(serializeTree(outline)).toEqual(
          serializeTree(rebuildOutline(outline)),
        ),
      );
    });
  });
});

describe('any sequence of record updates', () => {
  const updates = fc.array(recordUpdate, ACTION_COUNT);

  it('leaves the tree that its records rebuild', () => {
    checkProperty(updates, (outline, recordSets) => {
      for (const records of recordSets) {
        updateOutline(outline, records);
        expect(serializeTree(outline)).toEqual(
          serializeTree(rebuildOutline(outline)),
        );
      }
    });
  });

  it('reports every change of the visible rows', () => {
    checkProperty(updates, (outline, recordSets) => {
      let rows = listVisibleRows(outline, 'ltr');
      for (const records of recordSets) {
        const changesRows = changesVisibleRows(outline, records, 'ltr');
        if (updateOutline(outline, records) || changesRows) {
          rows = listVisibleRows(outline, 'ltr');
        }
        expect(rows).toEqual(listVisibleRows(outline, 'ltr'));
      }
    });
  });
});

it('parses any text into storable lines that keep its letters', () => {
  const unit = fc.constantFrom(
    ...'ab😀א \t\n\r\u2028\0-*•~',
    '\ud83d',
    '~~',
    '[ ]',
    '1.',
  );
  const listLetters = text => text.match(/[ab😀א]/gu);
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), text => {
      const parsedText = parseLines(text, Infinity)
        .lines.map(line => line.text)
        .join('');
      expect(listLetters(parsedText)).toEqual(listLetters(text));
      expect(parsedText).not.toMatch(/[\0\n\r\u2028\p{Cs}]/u);
    }),
  );
});
