const { readdirSync } = require('node:fs');
const { join } = require('node:path');

// device/ and store/ are absent, because their tests replace or reload modules.
const SHARED_DIRECTORIES = 'api app components config constants dev hooks utils'.split(' ');

/** Returns the absolute paths of the test files that can share one module registry. */
function listTestPaths() {
  return SHARED_DIRECTORIES.map((name) => join(__dirname, '../..', name))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((path) => join(directory, path)),
    )
    .filter((path) => /\.test\.tsx?$/.test(path))
    .sort();
}

module.exports = { listTestPaths, SHARED_DIRECTORIES };
