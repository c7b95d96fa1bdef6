import fc from 'fast-check';
import { buildSnippet } from '../../src/search/buildSnippet';
import { normalizeText } from '../../src/search/normalizeText';

function formatSnippet(text, query) {
  const snippet = buildSnippet(text, normalizeText(query));
  return snippet && `${snippet.before}[${snippet.match}]${snippet.after}`;
}

it.each([
  ['fence', 'Paint [FENCE] and fence'],
  ['cafe', 'Le [Café] noir'],
  ['cafe', 'e\u0301te\u0301 [cafe\u0301] noir'],
  ['strasse', 'Große [Straße] 5'],
  ['stras', '[Straß]e'],
  ['se', 'Stra[ße]'],
  ['izmir', 'İİ [İzmir]!'],
  ['محمد', 'قَالَ [مُحَمَّـدٌ] لي'],
  ['שלום', '[שָׁלוֹם] עולם'],
  ['😀', '😁[😀]😁'],
  ['👍', 'a[👍🏽]b'],
  ['👩', '[👨\u200d👩\u200d👧]'],
  ['क', '[कि]ताब'],
])('highlights %j as %j', (query, expectedSnippet) => {
  const text = expectedSnippet.replace(/[[\]]/g, '');

  expect(formatSnippet(text, query)).toBe(expectedSnippet);
});

it.each(['gate', ''])('returns null for the query %j', query => {
  expect(formatSnippet('fence', query)).toBeNull();
});

it('cuts long leading text at a word', () => {
  expect(
    formatSnippet('Ask them about sharing the cost of the fence', 'fence'),
  ).toBe('…the cost of the [fence]');
});

it('cuts long text between characters', () => {
  const flags = '🇵🇹'.repeat(50);

  expect(formatSnippet(`${flags}a-b${flags}`, '-')).toBe(
    `…${'🇵🇹'.repeat(5)}a[-]b${'🇵🇹'.repeat(29)}…`,
  );
});

it('covers the query with original text and never divides a surrogate pair', () => {
  const unit = fc.constantFrom(...'aßİé😀𝅗𝅥が한ـ Σ𐐀', '\u0301', '\u064e');
  const text = fc.string({ unit, maxLength: 130, size: 'max' });
  const queries = fc
    .string({ unit })
    .filter(query => normalizeText(query) !== '');
  fc.assert(
    fc.property(text, queries, text, (prefix, query, suffix) => {
      const originalText = `${prefix}.${query}.${suffix}`;
      const { before, match, after } = buildSnippet(
        originalText,
        normalizeText(query),
      );

      expect(normalizeText(match)).toContain(normalizeText(query));
      expect(originalText).toContain(
        (before + match + after).replaceAll('…', ''),
      );
      expect([before, match, after].join('|')).not.toMatch(/\p{Cs}/u);
    }),
    { seed: 20270108, numRuns: 500 },
  );
});
