import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../scripts/expoCli';

const OUTPUT_DIRECTORY = 'build/preview';

function buildPreview() {
  execFileSync(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export:embed',
      '--platform=web',
      '--entry-file=dev/preview.tsx',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${OUTPUT_DIRECTORY}/preview.js`,
      `--assets-dest=${OUTPUT_DIRECTORY}`,
    ],
    { env: EXPO_ENVIRONMENT },
  );
  const page = readFileSync('dev/public/index.html', 'utf8');
  writeFileSync(
    `${OUTPUT_DIRECTORY}/index.html`,
    page.replace(/\/dev\/preview\.bundle[^"]*/, '/preview.js'),
  );
}

/** Builds and serves the preview, unless PREVIEW_URL names one that `npm run dev` is serving. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return;
  }
  buildPreview();
  const server = createServer(sirv(OUTPUT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close().closeAllConnections();
}
