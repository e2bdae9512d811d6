const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite and the Lottie player are WebAssembly on the web.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, so content that a learner never opens costs no start-up time.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The server's address is compiled in, so a cached module must not outlive a change of it.
config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL ?? ''}`;

module.exports = config;
