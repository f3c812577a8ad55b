const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** A generated project is not an npm workspace, so Metro does not detect the repository root. */
module.exports = function configureMetro(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  const repositoryRoot = join(__dirname, '..');
  // A debug build always requests lazy bundles, but a URL can't name a module outside the project directory.
  const rewriteRequestUrl = (url) => config.server.rewriteRequestUrl(url).replace('lazy=true', 'lazy=false');
  return { ...config, watchFolders: [repositoryRoot], server: { ...config.server, rewriteRequestUrl } };
};
