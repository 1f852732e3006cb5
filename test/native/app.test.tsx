import { readdirSync } from 'node:fs';

const SUITE_SUFFIX = '.suite.tsx';

// Jest loads every module afresh for each test file, and loading the app takes far longer than
// most suites do. So this is the only test file, and each suite is a describe block in it.
const suitePaths = readdirSync(__dirname, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith(SUITE_SUFFIX))
  .sort();

for (const suitePath of suitePaths) {
  describe(suitePath.replace(SUITE_SUFFIX, ''), () => {
    jest.requireActual(`./${suitePath}`);
  });
}
