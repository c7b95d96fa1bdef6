import { parseDeepLink } from '../../src/navigation/deepLinks';

it.each([
  [
    'dotleaf://new',
    { name: 'Editor', params: { entryId: expect.any(String), isNew: true } },
  ],
  ['dotleaf://search/?source=widget', { name: 'Search' }],
  [
    'Dotleaf://entry/AB-12#top',
    { name: 'Editor', params: { entryId: 'ab-12' } },
  ],
])('reads %s', (url, expectedDestination) => {
  expect(parseDeepLink(url)).toEqual(expectedDestination);
});

it.each([
  '',
  'dotleaf://',
  'dotleaf://newer',
  'dotleaf://entry/',
  'dotleaf://entry/a/b',
  'other://new',
])('returns null for %j', url => {
  expect(parseDeepLink(url)).toBeNull();
});
