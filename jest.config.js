const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'd3-',
  'immer',
  'internmap',
  'p-limit',
  'react-error-boundary',
  'react-redux',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // The first screen test of a cold run also transforms React Native.
  testTimeout: 60000,
  // A process keeps the modules of every test file that it has run.
  workerIdleMemoryLimit: '1GB',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': require.resolve(
      '@react-native/jest-preset/jest/assetFileTransformer.js',
    ),
  },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};
