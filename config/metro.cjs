const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The dev entry and the benchmark's empty app are projects inside this one.
  config.watchFolders = [join(__dirname, '..')];
  // Skia's engine for the browser.
  config.resolver.assetExts.push('wasm');
  // A module runs when it is first used, so screens that aren't open cost no start-up time.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
