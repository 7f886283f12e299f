const { getDefaultConfig } = require('expo/metro-config');

/** Evaluates each module at its first use, so that a cold start runs only what its screen needs. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
