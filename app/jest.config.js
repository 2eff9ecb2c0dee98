const shippedUntransformed = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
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
  // Its source, as Metro takes it: the CommonJS build logs errors under Jest.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!${shippedUntransformed.join('|')})`,
  ],
  // A file's first render also compiles much of React Native.
  testTimeout: 120_000,
};
