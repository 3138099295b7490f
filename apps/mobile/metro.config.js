const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const WORKSPACE_ROOT = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(WORKSPACE_ROOT, 'node_modules'), path.join(WORKSPACE_ROOT, 'packages')],
});
