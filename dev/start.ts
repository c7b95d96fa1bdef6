// `npm run dev`: Metro for the phone and the preview, the API, and an SMTP listener.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../scripts/expoCli';
import { parseSettings } from '../server/settings';
import { startServer } from '../server/startServer';
import { startCorsProxy } from './corsProxy';
import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
} from './developmentDatabase';
import { API_PORT, METRO_PORT, PREVIEW_API_PORT } from './ports';
import { startSmtpListener } from './smtpListener';

async function startApi(): Promise<void> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const smtpListener = await startSmtpListener({
    port: 0,
    onSignInCode: ({ recipient, code }) =>
      console.log(`Sign-in code for ${recipient}: ${code}`),
  });
  const server = await startServer(
    parseSettings({
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpListener.url,
      MAIL_FROM: 'Dotleaf <sign-in@example.com>',
      MEDIA_DIRECTORY: path.join(__dirname, '.media'),
      PORT: String(API_PORT),
      HOST: process.env.API_HOST,
      LOG_LEVEL: 'warn',
    }),
  );
  await startCorsProxy(server.url, PREVIEW_API_PORT);
  console.log(`API:     http://localhost:${API_PORT}`);
}

async function startDevelopment(): Promise<void> {
  await startApi().catch((error: Error) =>
    console.warn(`${error.message}\nThe app runs without sync.`),
  );
  console.log(`Preview: http://localhost:${METRO_PORT}`);

  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--port', String(METRO_PORT)],
    {
      stdio: 'inherit',
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_FOLDER: 'dev/public' },
    },
  );
  process.on('SIGINT', () => metro.kill()).on('SIGTERM', () => metro.kill());
  await once(metro, 'exit');
  process.exit(metro.exitCode);
}

void startDevelopment();
