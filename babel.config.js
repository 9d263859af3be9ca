// Jest evaluates every imported module again for each test file, and a test uses few of them.
// In these paths an import is therefore evaluated on first use. Everywhere else, such as in
// device/, whose tests assert what loads at start-up, imports are evaluated as on a phone.
const lazyImportOverride = {
  test: ['./app', './components', './node_modules'],
  exclude: /\.test\.tsx?$/,
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.env('test') ? [lazyImportOverride] : [],
});
