// Jest loads React Native and the app again for each test file, which takes longer than the tests
// do. This suite runs many files with one load.
import { relative } from 'node:path';

import { listTestPaths } from './listTestPaths';

for (const path of listTestPaths()) {
  describe(relative(process.cwd(), path), () => {
    require(path);
  });
}
