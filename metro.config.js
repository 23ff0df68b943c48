const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These directories change constantly while the preview runs and contain no modules.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/](\.preview-data|\.cache|screenshots|test-results)[\\/]/,
];

module.exports = config;
