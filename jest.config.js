const nativePreset = require('@react-native/jest-preset');

/** Patterns of the packages that publish ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@[^/]+/react-native-[^/]+',
  '@gorhom',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {...nativePreset.transform, '\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  // The first render of a file transforms React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      testMatch: ['**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/contract/'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/setUpAppTests.ts'],
      moduleNameMapper: {
        '\\.css$': '<rootDir>/test/setup/emptyStylesheet.ts',
        // Metro loads the package's source, through its `react-native` field.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
    },
    {
      ...sharedConfig,
      displayName: 'contract',
      testMatch: ['<rootDir>/test/contract/**/*.test.ts'],
      globalSetup: '<rootDir>/scripts/jest/startContractServer.ts',
      globalTeardown: '<rootDir>/scripts/jest/stopContractServer.ts',
    },
  ],
};
