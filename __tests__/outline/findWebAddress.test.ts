import { findWebAddress } from '../../src/outline/findWebAddress';

it.each([
  ['see https://example.com/a?b=1#c now', 'https://example.com/a?b=1#c'],
  ['Www.example.com', 'https://www.example.com'],
  ['Http://example.com/A', 'http://example.com/A'],
  ['is it https://example.com?!', 'https://example.com'],
  ['(https://example.com/a).', 'https://example.com/a'],
  [
    '[a](https://example.com/Leaf_(botany))',
    'https://example.com/Leaf_(botany)',
  ],
  ['“https://example.com”', 'https://example.com'],
  ['https://example.com。次', 'https://example.com'],
  ['https://example.com\u200f، ثم', 'https://example.com'],
  ['https://a.example https://b.example', 'https://a.example'],
])('finds the address in %j', (text, expectedAddress) => {
  expect(findWebAddress(text)).toBe(expectedAddress);
});

it.each([
  '',
  'example.com',
  'awww.nice',
  'www...',
  'https://',
  'https://...',
  'ftp://example.com',
  'tel:123',
])('returns null for %j', text => {
  expect(findWebAddress(text)).toBeNull();
});
