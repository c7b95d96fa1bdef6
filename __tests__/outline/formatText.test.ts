import {
  formatEntryAsText,
  formatSubtreesAsText,
} from '../../src/outline/formatText';
import { buildOutline, findNode } from '../../test/buildOutline';
import { addPhotos, insertIntoTitle } from '../../test/outline/commands';
import '../../test/outline/toEqualOutline';

it('writes the title, then every bullet with its indent and completion', () => {
  const outline = buildOutline('- a >\n  - [x] b\n    - c', { title: 'Notes' });
  outline.view.hidesCompleted = true;

  expect(formatEntryAsText(outline)).toBe('Notes\n• a\n  • ~~b~~\n    • c');
});

it.each([
  ['', '- a', '• a'],
  ['Notes', '', 'Notes'],
])(
  'writes no blank line for title %j and bullets %j',
  (title, outlineText, expected) => {
    expect(formatEntryAsText(buildOutline(outlineText, { title }))).toBe(
      expected,
    );
  },
);

it('writes [photo] for each photo', () => {
  const outline = buildOutline('- [x] a\n- _');
  addPhotos(outline, 'a', 2);
  addPhotos(outline, '');

  expect(formatEntryAsText(outline)).toBe('• ~~a~~ [photo] [photo]\n• [photo]');
});

it('writes a subtree from depth 0', () => {
  const outline = buildOutline('- a\n  - b\n    - c');

  expect(formatSubtreesAsText(outline, [findNode(outline, 'b')])).toBe(
    '• b\n  • c',
  );
});

it('pastes back as the same outline', () => {
  const bulletsText = `
    - a
      - [x] done~
        - - 5 below zero
      - _
        - 1. first
    - שלום 😀
    - _`;
  const text = formatEntryAsText(buildOutline(bulletsText, { title: 'Notes' }));
  const outline = buildOutline('- _');

  insertIntoTitle(outline, '|', text);

  expect(outline).toEqualOutline(`
    # Notes${bulletsText}
  `);
});
