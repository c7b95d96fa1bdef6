process.env.TZ = 'Europe/Lisbon';

// Packages that ship ES modules or untransformed React Native source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@?expo',
  '@exodus/bytes',
  'lucide',
  'fractional-indexing',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(.*/node_modules/)?(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-(reanimated|worklets)/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const sharedConfig = {
  transformIgnorePatterns,
  modulePathIgnorePatterns: ['<rootDir>/benchmarks/', '<rootDir>/build/'],
};

/** `.test.tsx` files and the native adapters' tests run once for each platform. */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/__tests__/**/*.test.tsx',
      '<rootDir>/__tests__/platform/**/*.test.ts',
    ],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPlatformTests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/platform/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
