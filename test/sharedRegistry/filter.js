const { listTestPaths } = require('./listTestPaths');

const suitePath = require.resolve('./suite.test.ts');

/** Jest's `filter`. If `selectedPaths` includes the shared suite, drops the files that it runs. */
module.exports = async function filterTestPaths(selectedPaths) {
  const coveredPaths = selectedPaths.includes(suitePath) ? listTestPaths() : [];
  const remainingPaths = selectedPaths.filter((path) => !coveredPaths.includes(path));
  return { filtered: remainingPaths.map((test) => ({ test })) };
};
