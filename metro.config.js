const { readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache keys do not cover the Babel configuration.
  cacheVersion: readFileSync(require.resolve('./babel.config'), 'utf8'),
  // Playwright deletes directories here, which crashes Metro's file watcher.
  resolver: { blockList: [/\/test-results(\/|$)/] },
  // The default is an absolute path, which gives each clone its own cache keys.
  transformer: {
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
