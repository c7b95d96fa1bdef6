import { focusTrailingBullet } from '../../src/outline/insertCommands';
import { buildOutline, findNode } from '../../test/buildOutline';
import {
  addPhotos,
  insertIntoBullet,
  insertIntoTitle,
  listPhotoIds,
  receiveBullet,
  runEdit,
} from '../../test/outline/commands';
import '../../test/outline/toEqualOutline';

const GRAPHEMES = [
  ['an emoji', '😀'],
  ['a flag', '🇵🇹'],
  [
    'a tag sequence',
    '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}',
  ],
  ['a skin tone', '👍🏽'],
  ['a joined emoji', '👨\u200d👩\u200d👧'],
  ['a letter with combining marks', 'e\u0323\u0302'],
];

describe('typing in a bullet', () => {
  it.each([
    ['inserts at the caret', 'a|bc', 'x', '- ax|bc'],
    ['replaces a selection', 'a|b|c', 'xy', '- axy|c'],
    ['keeps a typed marker', '|abc', '- ', '- - |abc'],
    ['drops a NUL', 'a|bc', 'x\0y', '- axy|bc'],
    ['drops unpaired surrogates', 'a|bc', '\ude00😀\ud83d', '- a😀|bc'],
  ])('%s', (_, markedText, text, expectedOutline) => {
    expect(
      insertIntoBullet(buildOutline('- abc'), markedText, text),
    ).toEqualOutline(expectedOutline);
  });

  it('clears conflictSourceId', () => {
    const outline = buildOutline('- a');
    receiveBullet(outline, 'a', { conflictSourceId: outline.entry.id });

    insertIntoBullet(outline, 'a|', 'b');

    expect(findNode(outline, 'ab').bullet.conflictSourceId).toBeNull();
  });
});

describe('Return in a bullet', () => {
  const OUTLINE_TEXT = `
    - [x] ab
      - child
  `;

  it('adds a sibling below at the end of the text', () => {
    expect(insertIntoBullet(buildOutline(OUTLINE_TEXT), 'ab|', '\n'))
      .toEqualOutline(`
      - [x] ab
        - child
      - |
    `);
  });

  it('splits the text, and the children and completion stay with the first half', () => {
    expect(insertIntoBullet(buildOutline(OUTLINE_TEXT), 'a|b', '\n'))
      .toEqualOutline(`
      - [x] a
        - child
      - |b
    `);
  });

  it('leaves an empty sibling above at the start of the text', () => {
    expect(insertIntoBullet(buildOutline(OUTLINE_TEXT), '|ab', '\n'))
      .toEqualOutline(`
      - _
      - [x] |ab
        - child
    `);
  });

  it('keeps the photos with the first half', () => {
    const outline = buildOutline('- ab');
    const photoIds = addPhotos(outline, 'ab');

    insertIntoBullet(outline, 'a|b', '\n');

    expect(listPhotoIds(outline, 'a')).toEqual(photoIds);
  });

  it.each([
    ['CRLF', '\r\n'],
    ['a paragraph separator', '\u2029'],
    ['a dictated new paragraph', '\n\n'],
    ['600 blank lines', '\n \n'.repeat(600)],
  ])('treats %s as one Return', (_, text) => {
    expect(insertIntoBullet(buildOutline('- a'), 'a|', text)).toEqualOutline(
      '- a\n- |',
    );
  });
});

describe('the limit of 10,000 characters', () => {
  const prefix = 'a'.repeat(9_995);

  it('allows text of exactly that length', () => {
    expect(
      insertIntoBullet(buildOutline(prefix), `${prefix}|`, ' word'),
    ).toEqualOutline(`- ${prefix} word|`);
  });

  it('continues in the next bullet with the whole last word', () => {
    expect(
      insertIntoBullet(buildOutline(prefix), `${prefix}|`, ' words'),
    ).toEqualOutline(`- ${prefix} \n- words|`);
  });

  it('keeps the caret in the bullet when earlier typing pushes its end out', () => {
    const outline = buildOutline(`${prefix} word`);

    expect(insertIntoBullet(outline, `|${prefix} word`, 'x')).toEqualOutline(
      `- x|${prefix} \n- word`,
    );
  });

  it.each(GRAPHEMES)('never divides %s', (_, grapheme) => {
    for (
      let remainingLength = 1;
      remainingLength < grapheme.length;
      remainingLength += 1
    ) {
      const text = 'a'.repeat(10_000 - remainingLength);

      expect(
        insertIntoBullet(buildOutline(text), `${text}|`, grapheme),
      ).toEqualOutline(`- ${text}\n- ${grapheme}|`);
    }
  });

  it('divides a run of flags between two flags', () => {
    expect(
      insertIntoBullet(buildOutline('ab'), 'ab|', '🇵🇹'.repeat(2_500)),
    ).toEqualOutline(`- ab${'🇵🇹'.repeat(2_499)}\n- 🇵🇹|`);
  });

  it('divides a letter whose combining marks fill the bullet', () => {
    expect(
      insertIntoBullet(buildOutline('a'), 'a|', '\u0301'.repeat(10_000)),
    ).toEqualOutline(`- a${'\u0301'.repeat(9_999)}\n- \u0301|`);
  });
});

describe('typing in the title', () => {
  it('inserts at the caret, without NUL characters', () => {
    expect(insertIntoTitle(buildOutline('- _'), 'N|es', 'o\0t')).toEqualOutline(
      '# Not|es\n- _',
    );
  });

  it('moves to the first bullet on Return', () => {
    expect(insertIntoTitle(buildOutline('- a'), 'No|tes', '\n')).toEqualOutline(
      '# Notes\n- a|',
    );
  });

  it('adds a first bullet on Return when there is none', () => {
    expect(insertIntoTitle(buildOutline(''), 'Notes|', '\n')).toEqualOutline(
      '# Notes\n- |',
    );
  });

  it('moves text past the first line into a bullet', () => {
    expect(
      insertIntoTitle(buildOutline('- a'), 'Notes|', '\nmilk'),
    ).toEqualOutline('# Notes\n- milk|\n- a');
  });

  it('moves text past 200 characters into the empty first bullet', () => {
    const title = 'a'.repeat(200);

    expect(
      insertIntoTitle(buildOutline('- _'), `${title}|`, 'bc'),
    ).toEqualOutline(`# ${title}\n- bc|`);
  });

  it.each(GRAPHEMES)('never divides %s at the limit', (_, grapheme) => {
    const title = 'a'.repeat(199);

    expect(
      insertIntoTitle(buildOutline('- _'), `${title}|`, grapheme),
    ).toEqualOutline(`# ${title}\n- ${grapheme}|`);
  });
});

describe('focusTrailingBullet', () => {
  it.each([
    ['adds a bullet after text', '- a\n  - a1', '- a\n  - a1\n- |'],
    ['reuses an empty last row', '- a\n  - _', '- a\n  - |'],
    ['ignores a hidden empty bullet', '- a >\n  - _', '- a >\n  - _\n- |'],
  ])('%s', (_, outlineText, expectedOutline) => {
    const outline = buildOutline(outlineText);

    expect(runEdit(outline, focusTrailingBullet(outline))).toEqualOutline(
      expectedOutline,
    );
  });
});
