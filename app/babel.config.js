module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['API_URL', 'MAPBOX_TOKEN', 'BUGSNAG_KEY'] },
    ],
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Has to come last.
    'react-native-worklets/plugin',
  ],
};
