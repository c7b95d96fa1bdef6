import { getTextDirection, isolateText } from '../../src/utils/textDirection';

it.each([
  ['milk', 'ltr'],
  ['牛乳', 'ltr'],
  ['3. חלב milk', 'rtl'],
  ['«حليب»', 'rtl'],
  ['\u200fmilk', 'rtl'],
  ['١٢٣ milk', 'ltr'],
  ['12:30 😀', null],
  ['', null],
])('gives %j the direction %p', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});

it('isolates only text that has right-to-left characters', () => {
  expect(['milk', 'a חלב'].map(isolateText)).toEqual([
    'milk',
    '\u2068a חלב\u2069',
  ]);
});
