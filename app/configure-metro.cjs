const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** A generated project is not an npm workspace, so Metro does not detect the repository root. */
module.exports = function configureMetro(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  const repositoryRoot = join(__dirname, '..');
  return { ...config, watchFolders: [repositoryRoot] };
};
