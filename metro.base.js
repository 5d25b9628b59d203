const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Shared by the two project roots: the repository (production) and dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('bin');
  return withNativeWind(config, {
    input: './global.css',
    configPath: './tailwind.config.ts',
    // The native default of 14 differs from the browser's.
    inlineRem: 16,
  });
}

module.exports = { createMetroConfig };
