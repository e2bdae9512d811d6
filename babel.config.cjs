const path = require('node:path');

// Metro's own inlining leaves default imports to run at once, and so every screen at the start.
const LAZY = { disableImportExportTransform: false, lazyImports: () => true };

// Metro also loads this file with no file to compile.
const isAppModule = (file) =>
  Boolean(file?.startsWith(path.join(__dirname, 'src')) && !file.endsWith('.test.js'));

module.exports = (api) => {
  const isJest = api.env('test');
  const engine = isJest ? { unstable_transformProfile: 'hermes-stable' } : {};
  return {
    presets: [['babel-preset-expo', engine]],
    // Jest runs modules as CommonJS, where import() needs a stand-in.
    plugins: isJest ? ['dynamic-import-node'] : [],
    overrides: [{ test: isAppModule, presets: [['babel-preset-expo', { ...engine, ...LAZY }]] }],
  };
};
