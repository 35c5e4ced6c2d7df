const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Function builds contain their own package.json, and the development data changes constantly. */
const BLOCKED_DIRECTORIES = ['build', '.dev-data'];

function createDirectoryPattern(directoryName) {
  const escapedPath = path.join(__dirname, directoryName).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...BLOCKED_DIRECTORIES.map(createDirectoryPattern),
    ],
  },
});
