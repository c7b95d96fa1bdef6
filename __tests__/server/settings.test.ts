import { parseSettings } from '../../server/settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://dotleaf@localhost/dotleaf',
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'sign-in@example.com',
  MEDIA_DIRECTORY: 'media',
  PORT: '3000',
};

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseSettings(ENVIRONMENT)).toEqual({
    ...ENVIRONMENT,
    PORT: 3000,
    HOST: '127.0.0.1',
    LOG_LEVEL: 'info',
  });
});

it('names every missing variable', () => {
  expect(() => parseSettings({})).toThrow(
    'DATABASE_URL is required; SMTP_URL is required; MAIL_FROM is required; MEDIA_DIRECTORY is required; PORT is required',
  );
});

it.each([
  ['DATABASE_URL', 'localhost'],
  ['SMTP_URL', 'https://example.com'],
  ['MEDIA_DIRECTORY', ''],
  ['PORT', ''],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
