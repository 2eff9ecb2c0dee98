const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { checkForRelease, settings } = require('./scripts/settings');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  watchFolders: [
    path.join(__dirname, '../node_modules'),
    path.join(__dirname, '../core'),
  ],
  // Babel writes the settings into the code, so a change has to miss the cache.
  cacheVersion: JSON.stringify(settings),
  transformer: {
    // Every build passes through here, from Gradle, Xcode or the command line.
    getTransformOptions(entryFiles, options) {
      if (!options.dev) checkForRelease();
      return defaults.transformer.getTransformOptions(entryFiles, options);
    },
  },
});
