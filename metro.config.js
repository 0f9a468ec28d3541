const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const EXCLUDED_DIRECTORIES = ['android', 'ios', 'server', 'web', 'test-results', 'vendor'];

/** Anchored to the project root, because packages have directories with the same names. */
function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

/**
 * Debug builds request one bundle per `import()`. Expo's runtime replaces the loader of those bundles
 * with one that throws unless Expo CLI is the server, so Metro serves a single bundle instead.
 */
function disableLazyBundling(url) {
  return url.replace('lazy=true', 'lazy=false');
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: EXCLUDED_DIRECTORIES.map(createDirectoryPattern) },
  server: { rewriteRequestUrl: disableLazyBundling },
});
