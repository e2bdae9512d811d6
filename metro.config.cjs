const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite and the Lottie player are WebAssembly on the web.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, so content that a learner never opens costs no start-up time.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
