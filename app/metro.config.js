const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repository = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Packages are hoisted, and core is plain TypeScript. Metro sees no other workspace.
  watchFolders: ['node_modules', 'core'].map(folder =>
    path.join(repository, folder),
  ),
});
