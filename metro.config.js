const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module is evaluated on first use, so start-up evaluates no parser.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Metro's cache is shared between checkouts, and a DOM component's entry holds an absolute path.
config.cacheVersion = __dirname;

module.exports = config;
