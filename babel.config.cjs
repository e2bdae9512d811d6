module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs modules as CommonJS, where import() needs a stand-in.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
