import { findCaretAbove, findCaretBelow } from '../../src/outline/carets';
import { changesVisibleRows } from '../../src/outline/recordEffects';
import { listVisibleRows } from '../../src/outline/visibleRows';
import { createRecordSet } from '../../src/records/factories';
import { buildOutline, findNode } from '../../test/buildOutline';
import { findBulletId } from '../../test/outline/commands';

const OUTLINE_TEXT = `
  - a >
    - a1
      - a11
  - [x] b
    - b1
`;

function formatRows(outline) {
  return listVisibleRows(outline, 'ltr').map(
    ({ bulletId, depth, hiddenCount }) =>
      '  '.repeat(depth) +
      outline.bulletsById.get(bulletId).text +
      (hiddenCount > 0 ? ` (${hiddenCount})` : ''),
  );
}

describe('listVisibleRows', () => {
  it('hides and counts all descendants of a collapsed bullet', () => {
    expect(formatRows(buildOutline(OUTLINE_TEXT))).toEqual([
      'a (2)',
      'b',
      '  b1',
    ]);
  });

  it('hides completed subtrees when hidesCompleted is set', () => {
    const outline = buildOutline(OUTLINE_TEXT);
    outline.view.hidesCompleted = true;

    expect(formatRows(outline)).toEqual(['a (2)']);
  });

  it('shows the descendants of a zoomed bullet from depth 0', () => {
    const outline = buildOutline(OUTLINE_TEXT);
    outline.view.zoomedBulletId = findBulletId(outline, 'a');

    expect(formatRows(outline)).toEqual(['a1', '  a11']);
  });

  it('folds the dragged subtree into one row', () => {
    const outline = buildOutline(OUTLINE_TEXT);
    outline.view.draggedBulletId = findBulletId(outline, 'b');

    expect(formatRows(outline)).toEqual(['a (2)', 'b (1)']);
  });

  it.each([
    [
      'its first strong character',
      '',
      '12 שלום a\n(a) שלום',
      'rtl',
      ['rtl', 'ltr'],
    ],
    [
      'the row above',
      'Notes',
      'خضار\n12\na\n_',
      'ltr',
      ['rtl', 'rtl', 'ltr', 'ltr'],
    ],
    ['the visible row above', '', 'a >\n  خضار\n12', 'rtl', ['ltr', 'ltr']],
    ['the title', 'قائمة', '12', 'ltr', ['rtl']],
    ['the device', '2027', '😀', 'rtl', ['rtl']],
  ])(
    "takes a row's direction from %s",
    (_, title, outlineText, deviceDirection, expected) => {
      const rows = listVisibleRows(
        buildOutline(outlineText, { title }),
        deviceDirection,
      );

      expect(rows.map(({ direction }) => direction)).toEqual(expected);
    },
  );
});

describe('moving the caret between rows', () => {
  const outline = buildOutline(OUTLINE_TEXT, { title: 'Notes' });
  const getFieldId = text =>
    text === 'Notes' ? outline.entry.id : findBulletId(outline, text);
  const getCaret = text => ({ fieldId: getFieldId(text), offset: text.length });

  it.each([
    ['Notes', 'a'],
    ['a', 'b'],
    ['b', 'b1'],
  ])('goes between %s and %s', (above, below) => {
    expect(findCaretBelow(outline, getFieldId(above))).toEqual(getCaret(below));
    expect(findCaretAbove(outline, getFieldId(below))).toEqual(getCaret(above));
  });

  it('stops at the title and at the last row', () => {
    expect(findCaretAbove(outline, getFieldId('Notes'))).toBeNull();
    expect(findCaretBelow(outline, getFieldId('b1'))).toBeNull();
  });
});

it.each([
  [{ text: '1 apple' }, false],
  [{ completed: true }, false],
  [{ text: '1 תפוח' }, true],
  [{ collapsed: true }, true],
])('changesVisibleRows for %j is %p', (fields, expected) => {
  const outline = buildOutline('- 1\n  - 2');
  const bullets = [{ ...findNode(outline, '1').bullet, ...fields }];

  expect(changesVisibleRows(outline, createRecordSet({ bullets }), 'ltr')).toBe(
    expected,
  );
});
