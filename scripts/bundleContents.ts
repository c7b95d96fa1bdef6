export interface SourceMap {
  /** Paths from the project root, with a leading slash. */
  sources: string[];
  sourcesContent: (string | null)[];
}

const DEVELOPMENT_MODULE_PATTERN =
  /^\/(dev|test)\/|\/node_modules\/react-native-web\//;
const PACKAGE_NAME_PATTERN = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;

export function listDevelopmentModules(sources: string[]): string[] {
  return sources.filter(source => DEVELOPMENT_MODULE_PATTERN.test(source));
}

/** Returns each package's name and the bytes of its bundled source text, largest first. */
export function listPackageSizes({
  sources,
  sourcesContent,
}: SourceMap): [string, number][] {
  const sizesByPackage = new Map<string, number>();
  sources.forEach((source, index) => {
    const packageName = PACKAGE_NAME_PATTERN.exec(source)?.[1] ?? 'dotleaf';
    const byteCount = Buffer.byteLength(sourcesContent[index] ?? '');
    sizesByPackage.set(
      packageName,
      (sizesByPackage.get(packageName) ?? 0) + byteCount,
    );
  });
  return [...sizesByPackage].sort(([, first], [, second]) => second - first);
}
