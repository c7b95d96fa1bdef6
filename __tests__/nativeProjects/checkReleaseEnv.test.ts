import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const VALID_ENV_FILE = 'API_BASE_URL=https://api.example.com\n';

function runCheck(envFileContent, requiredVariables = []) {
  const directory = mkdtempSync(join(tmpdir(), 'dotleaf-'));
  const envFile = join(directory, '.env');
  writeFileSync(envFile, envFileContent);
  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/checkReleaseEnv.ts', ...requiredVariables],
    { encoding: 'utf8', env: { ENVFILE: envFile } },
  );
  rmSync(directory, { recursive: true });
  return result;
}

it('accepts an HTTPS API_BASE_URL', () => {
  expect(runCheck(VALID_ENV_FILE).status).toBe(0);
});

it('fails for an HTTP API_BASE_URL', () => {
  expect(runCheck('API_BASE_URL=http://localhost:3000')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('must start with https://'),
  });
});

it('fails when a server secret would be embedded in the app', () => {
  expect(
    runCheck(`${VALID_ENV_FILE}SMTP_URL=smtp://user:secret@example.com`),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Remove SMTP_URL'),
  });
});

it('fails when a signing variable is missing', () => {
  expect(runCheck(VALID_ENV_FILE, ['DOTLEAF_KEY_ALIAS'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('DOTLEAF_KEY_ALIAS'),
  });
});
