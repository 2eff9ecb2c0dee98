const shippedUntransformed = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!${shippedUntransformed.join('|')})`,
  ],
  // A file's first render also compiles much of React Native.
  testTimeout: 120_000,
  // A worker grows with each file that it runs, to several gigabytes.
  workerIdleMemoryLimit: '1GB',
};
