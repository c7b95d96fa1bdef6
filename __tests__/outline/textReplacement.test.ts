import fc from 'fast-check';
import {
  applyReplacement,
  findReplacement,
  findSelectionReplacement,
  getPreviousOffset,
  rebaseReplacement,
} from '../../src/outline/textReplacement';

describe('findReplacement', () => {
  it.each([
    ['an insertion', 'ac', 'abc', undefined, { start: 1, end: 1, text: 'b' }],
    ['a deletion', 'abc', 'ac', undefined, { start: 1, end: 2, text: '' }],
    [
      'a correction before the caret',
      'teh x',
      'the x',
      5,
      { start: 1, end: 3, text: 'he' },
    ],
    [
      'a repeated letter at the caret',
      'aa',
      'aaa',
      1,
      { start: 0, end: 0, text: 'a' },
    ],
    ['a whole emoji', '😀', '😁', undefined, { start: 0, end: 2, text: '😁' }],
  ])('finds %s', (_, previousText, nextText, caretOffset, expected) => {
    expect(findReplacement(previousText, nextText, caretOffset)).toEqual(
      expected,
    );
  });

  it('always gives the next text when it is applied', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'b', '😀', '😁') });
    fc.assert(
      fc.property(text, text, fc.nat(), (previousText, nextText, offset) => {
        const replacement = findReplacement(
          previousText,
          nextText,
          offset % (nextText.length + 1),
        );
        expect(applyReplacement(previousText, replacement)).toBe(nextText);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('findSelectionReplacement', () => {
  it('covers the whole selection, although the new text starts alike', () => {
    expect(
      findSelectionReplacement('milk', 'mint', { start: 0, end: 4 }),
    ).toEqual({ start: 0, end: 4, text: 'mint' });
  });

  it('returns null for a change outside the selection', () => {
    expect(
      findSelectionReplacement('ab', 'ax', { start: 0, end: 1 }),
    ).toBeNull();
  });
});

describe('rebaseReplacement', () => {
  it.each([
    ['before', 1, 1],
    ['inside', 3, 5],
    ['after', 6, 7],
  ])(
    'moves an insertion %s the earlier replacement',
    (_, offset, expectedOffset) => {
      const rebased = rebaseReplacement(
        { start: offset, end: offset, text: 'x' },
        { start: 2, end: 4, text: 'abc' },
      );

      expect(rebased).toEqual({
        start: expectedOffset,
        end: expectedOffset,
        text: 'x',
      });
    },
  );
});

describe('getPreviousOffset', () => {
  it.each([
    ['a', 0],
    ['a😀', 1],
    ['😀a', 2],
  ])('steps over the last code point of %s', (text, expectedOffset) => {
    expect(getPreviousOffset(text, text.length)).toBe(expectedOffset);
  });
});
