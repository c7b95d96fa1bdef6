import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';
import { reportErrors } from './reportErrors';

const NATIVE_SOURCE_DIRECTORIES = ['android', 'apple', 'ios'];

function hasNativeSource(packageName: string): boolean {
  return NATIVE_SOURCE_DIRECTORIES.some(directory =>
    existsSync(join('node_modules', packageName, directory)),
  );
}

function listLocalModules(): string[] {
  return readdirSync('modules', { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
}

function runAutolinking<Result>(command: string, platform: string): Result {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', command, '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  return JSON.parse(output) as Result;
}

function listLinkedPackages(platform: 'ios' | 'android'): string[] {
  const expoConfig = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const reactNativeConfig = runAutolinking<{
    dependencies: Record<string, { platforms: Record<string, object | null> }>;
  }>('react-native-config', platform);
  return [
    ...expoConfig.modules.map(({ packageName }) => packageName),
    ...Object.entries(reactNativeConfig.dependencies)
      .filter(([, { platforms }]) => platforms[platform])
      .map(([packageName]) => packageName),
  ];
}

const expectedPackages = [
  ...Object.keys(dependencies).filter(hasNativeSource),
  ...listLocalModules(),
];

for (const platform of ['ios', 'android'] as const) {
  const linkedPackages = listLinkedPackages(platform);
  const missingPackages = expectedPackages.filter(
    name => !linkedPackages.includes(name),
  );
  const linkedCount = expectedPackages.length - missingPackages.length;
  console.log(
    `${platform}: ${linkedCount} of ${expectedPackages.length} native packages are linked`,
  );
  reportErrors(
    missingPackages.map(
      name => `Autolinking does not resolve ${name} for ${platform}.`,
    ),
  );
}
