const SCREEN_TEST_PATTERN = '<rootDir>/{src,test}/**/*.test.tsx';

/** Packages that publish ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@gorhom',
  '@shopify/flash-list',
  '@exodus/bytes',
  'three',
];

const sharedConfig = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/setup/emptyModule.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/build', '<rootDir>/dev/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const createScreenProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [SCREEN_TEST_PATTERN],
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@testing-library/react-native/dont-cleanup-after-each',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/mockLibraries.ts',
    '<rootDir>/test/setup/setUpScreenTests.ts',
  ],
});

module.exports = {
  testTimeout: 300_000,
  // Each screen test file grows a worker's heap, and freeing a large one outlasts Jest's exit timeout.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,test,dev,scripts}/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
