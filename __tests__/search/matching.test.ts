import fc from 'fast-check';
import { normalizeText } from '../../src/search/normalizeText';
import { searchEntries } from '../../test/searchEntries';
import { storeEntry } from '../../test/storeEntry';
import { createTestDevice, loadTestStores } from '../../test/testDevice';

async function searchNotes(outlineText, query) {
  const device = await createTestDevice();
  await storeEntry(device, 'Notes', outlineText);
  return searchEntries(await loadTestStores(device), query);
}

it.each([
  ['ENC', 'paint fence'],
  [' fence ', 'fence'],
  ['creme brulee', 'Crème Brûlée'],
  ['crème', 'creme'],
  ['viet', 'Việt'],
  ['οδος', 'ΟΔΌΣΤΡΩΜΑ'],
  ['елка', 'Ёлка'],
  ['محمد', 'مُحَمَّد'],
  ['جميل', 'جمـــيل'],
  ['احمد', 'أحمد'],
  ['שלום', 'שָׁלוֹם'],
  ["don't", 'don’t'],
  ['“a”', '"a"'],
  ['strasse', 'Straße'],
  ['isik', 'Işık'],
  ['lodz', 'Łódź'],
  ['ore', 'øre'],
  ['が', 'か\u3099'],
  ['5 kg', '5\u00a0kg'],
  ['a\0b', 'ab'],
  ['%', '50%'],
  ['a_b', 'a_b'],
  ['\\n', 'C:\\notes'],
  ["' OR '", "a' or 'b"],
])('%j finds %j', async (query, text) => {
  expect(await searchNotes(text, query)).toEqual([`Notes: ${text}`]);
});

it.each([
  ['か', 'が'],
  ['ハン', 'パン'],
  ['ขาว', 'ข้าว'],
  ['कल', 'काल'],
  ['=', '≠'],
  ['a%c', 'abc'],
  ['a_c', 'abc'],
  ['xence', 'fence'],
  ['paint fence', 'paint\nfence'],
  ['paint\nfence', 'paint\nfence'],
  ['paintfence', 'paint\nfence'],
])('%j does not find %j', async (query, outlineText) => {
  expect(await searchNotes(outlineText, query)).toEqual([]);
});

it('finds an entry by its title', async () => {
  expect(await searchNotes('- milk', 'note')).toEqual(['Notes']);
});

it('prefers the first matching bullet in display order, even a hidden one', async () => {
  expect(await searchNotes('- _ >\n  - note 1\n- note 2', 'note')).toEqual([
    'Notes: note 1',
  ]);
});

it('agrees with a scan of every title and bullet', async () => {
  const unit = fc.constantFrom(...'aAéßsяЯ😀%');
  const word = fc.string({ unit, minLength: 1, maxLength: 4 });
  const line = fc
    .tuple(fc.nat(2), word)
    .map(([depth, text]) => '\t'.repeat(depth) + text);
  const entries = fc.array(fc.tuple(word, fc.array(line)), { maxLength: 5 });

  await fc.assert(
    fc.asyncProperty(entries, fc.array(word), async (entryTexts, queries) => {
      const device = await createTestDevice();
      const newestFirst = [];
      for (const [title, lines] of entryTexts) {
        device.state.clockOffsetMs += 1000;
        newestFirst.unshift(await storeEntry(device, title, lines.join('\n')));
      }
      const stores = await loadTestStores(device);

      for (const query of queries) {
        const isMatch = text =>
          normalizeText(text).includes(normalizeText(query));
        const expected = newestFirst.flatMap(
          ({ entry: { title }, bullets }) => {
            const bullet = bullets.find(({ text }) => isMatch(text));
            return bullet
              ? `${title}: ${bullet.text}`
              : [title].filter(isMatch);
          },
        );
        expect(await searchEntries(stores, query)).toEqual(expected);
      }
    }),
    { seed: 20270108, numRuns: 60 },
  );
});
