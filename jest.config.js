// Name prefixes of the packages that publish untranspiled code.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'color',
  'expo',
  'immer',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const createProject = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    '^(src|dev)/(.*)$': '<rootDir>/$1/$2',
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  },
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
