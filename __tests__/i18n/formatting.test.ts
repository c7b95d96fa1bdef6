import { formatDate } from '../../src/i18n/formatDate';

// As on Hermes, the plural rules come from the polyfill.
delete Intl.PluralRules;
const { createI18n } = jest.requireActual('../../src/i18n/createI18n');

it.each([
  ['en-US', 1, '1 bullet'],
  ['en-US', 1200, '1,200 bullets'],
  ['fr-FR', 0, '0 bullets'],
  ['ar-EG', 0, 'لا بنود'],
  ['ar-EG', 2, 'بندان'],
  ['ar-EG', 3, '٣ بنود'],
  ['ar-EG', 11, '١١ بندًا'],
  ['ar-EG', 100, '١٠٠ بند'],
  ['ar-EG-u-nu-latn', 3, '3 بنود'],
  ['he-IL', 2, 'שני סעיפים'],
  ['he-IL', 20, '20 סעיפים'],
  ['ur-PK', 3, '\u200e3 bullets'],
])('in %s, counts %d bullets as %s', (languageTag, count, expected) => {
  expect(createI18n(languageTag).t('common.bulletCount', { count })).toBe(
    expected,
  );
});

it('keeps the full stop at the end of an English sentence on a Persian device', () => {
  expect(createI18n('fa-IR').t('common.actionFailed')).toBe(
    'That didn’t work. Try again.\u200e',
  );
});

describe('formatDate', () => {
  // Lisbon is one hour ahead of UTC in July.
  it.each([
    ['2027-07-08T14:05Z', 'en-US', false, '3:05 PM'],
    ['2027-07-08T14:05Z', 'en-US', true, '15:05'],
    ['2027-07-08T14:05Z', 'en-GB', null, '15:05'],
    ['2027-07-07T23:05Z', 'en-US', true, '00:05'],
    ['2027-07-07T23:05Z', 'en-GB', false, '12:05 am'],
    ['2027-07-07T22:59Z', 'en-US', false, 'Jul 7'],
    ['2026-12-18T12:00Z', 'en-US', false, '12/18/26'],
    ['2026-12-18T12:00Z', 'en-GB', true, '18/12/26'],
    ['2027-07-08T14:05Z', 'ar-EG', false, '٣:٠٥ م'],
    ['2027-01-05T12:00Z', 'ar-EG', false, '٥ يناير'],
    ['2027-01-05T12:00Z', 'he-IL', true, '5 בינו׳'],
  ])(
    'formats %s in %s with uses24HourClock %p as %s',
    (timestamp, languageTag, uses24HourClock, expected) => {
      const text = formatDate(timestamp, {
        getCurrentTime: () => Date.parse('2027-07-08T18:00Z'),
        getLocale: () => ({ languageTag, uses24HourClock, direction: 'ltr' }),
      });

      expect(text.replace(/\s/g, ' ')).toBe(expected);
    },
  );
});
