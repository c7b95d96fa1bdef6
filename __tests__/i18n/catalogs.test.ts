import arabic from '../../src/i18n/ar';
import english from '../../src/i18n/en';
import hebrew from '../../src/i18n/he';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** These forms can say their number in words. */
const EXACT_COUNT_SUFFIX = /_(zero|one|two)$/;

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(key, text = '') {
  return (text.match(/{{.*?}}/g) ?? [])
    .filter(
      placeholder =>
        !(EXACT_COUNT_SUFFIX.test(key) && placeholder.startsWith('{{count')),
    )
    .sort();
}

const englishTexts = new Map(flattenCatalog(english));

describe.each([
  ['en', english],
  ['ar', arabic],
  ['he', hebrew],
])('the %s catalog', (language, catalog) => {
  const texts = flattenCatalog(catalog);

  it("has every English key, in each of the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    );

    expect(texts.map(([key]) => key).sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  it('has the placeholders of the English text', () => {
    for (const [key, text] of texts) {
      const englishText =
        englishTexts.get(key) ??
        englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));

      expect({ [key]: listPlaceholders(key, text) }).toEqual({
        [key]: listPlaceholders(key, englishText),
      });
    }
  });

  it('has no blank text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
