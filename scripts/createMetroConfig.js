const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = join(__dirname, '..');

/** `projectRoot` is the directory of the production entry or of the development entry. */
function createMetroConfig(projectRoot) {
  return withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [repositoryRoot] },
    {
      input: join(repositoryRoot, 'src/global.css'),
      configPath: join(repositoryRoot, 'tailwind.config.ts'),
      // NativeWind's default of 14 would shrink the 4 px grid to 3.5 px on phones.
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
}

module.exports = { createMetroConfig };
