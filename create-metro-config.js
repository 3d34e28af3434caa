const { getDefaultConfig } = require('expo/metro-config');

/** Builds the Metro configuration for the production root or the `dev/` root. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const { assetExts, sourceExts } = config.resolver;

  // `dev/` imports `src/`, which is outside its project root.
  config.watchFolders = [__dirname];

  config.transformer.babelTransformerPath =
    require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = assetExts.filter((name) => name !== 'svg');
  config.resolver.sourceExts = [...sourceExts, 'svg'];

  return config;
}

module.exports = { createMetroConfig };
