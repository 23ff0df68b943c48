const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These directories change constantly while the preview runs and contain no modules.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/](\.preview-data|\.cache|screenshots|test-results)[\\/]/,
];

// A module is evaluated at its first use, so that a launch does not pay for every parser.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
