import { readdirSync } from 'node:fs';
import path from 'node:path';

/**
 * Loads each file under `directory` whose name ends in `suffix` as a describe block. Jest loads every
 * module afresh for each test file, which takes longer than the tests of most files do.
 */
export function describeFiles(directory: string, suffix: string, cleanUpFile = () => {}) {
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(suffix))
    .sort();

  for (const filePath of filePaths) {
    describe(filePath.slice(0, -suffix.length), () => {
      jest.requireActual(path.join(directory, filePath));
      afterAll(cleanUpFile);
    });
  }
}
