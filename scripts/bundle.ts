import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import {
  listDevelopmentModules,
  listPackageSizes,
  type SourceMap,
} from './bundleContents';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';
import { reportErrors } from './reportErrors';

const OUTPUT_DIRECTORY = 'build/bundles';
const LISTED_PACKAGE_COUNT = 10;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readOutputJson<Value>(path: string): Value {
  return JSON.parse(
    readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'),
  ) as Value;
}

function formatSize(byteCount: number): string {
  return `${Math.round(byteCount / 1000)} kB`;
}

function checkBundle(platform: string, bundlePath: string): void {
  const sourceMap = readOutputJson<SourceMap>(`${bundlePath}.map`);
  const { size } = statSync(join(OUTPUT_DIRECTORY, bundlePath));
  console.log(
    `\n${platform}: ${formatSize(size)} of Hermes bytecode, ${sourceMap.sources.length} modules`,
  );
  console.log('Largest packages, by source size:');
  const largestPackages = listPackageSizes(sourceMap).slice(
    0,
    LISTED_PACKAGE_COUNT,
  );
  for (const [packageName, byteCount] of largestPackages) {
    console.log(`${formatSize(byteCount).padStart(10)}  ${packageName}`);
  }
  reportErrors(
    listDevelopmentModules(sourceMap.sources).map(
      source =>
        `The ${platform} bundle contains the development module ${source}.`,
    ),
  );
}

execFileSync(
  process.execPath,
  [
    EXPO_CLI_PATH,
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ],
  {
    stdio: 'inherit',
    env: EXPO_ENVIRONMENT,
  },
);

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, bundle);
}
