import Share from 'react-native-share';
import { shareFiles } from '../../src/platform/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('passes encoded file URIs and disables failOnCancel', async () => {
  await shareFiles([
    { path: '/cache/Dotleaf export.txt', mimeType: 'text/plain' },
    { path: '/cache/Dotleaf export.json', mimeType: 'application/json' },
  ]);

  expect(Share.open).toHaveBeenCalledWith({
    urls: [
      'file:///cache/Dotleaf%20export.txt',
      'file:///cache/Dotleaf%20export.json',
    ],
    type: 'text/plain',
    failOnCancel: false,
  });
});
