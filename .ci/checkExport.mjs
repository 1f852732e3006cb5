// Fails unless the export has a bundle for each platform, none of which holds dev or test code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const STAND_IN_PATTERN = /^\/(dev|test|bench)\//;
const PRODUCTION_ENTRY = '/app/index.ts';

const [exportDirectory] = process.argv.slice(2);

/** Returns the bundled files, as paths from the repository root. */
function listBundledSources(platform) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

for (const platform of ['ios', 'android', 'web']) {
  const sources = listBundledSources(platform);
  // Also proves that the paths have the form that STAND_IN_PATTERN expects.
  assert(sources.includes(PRODUCTION_ENTRY), `The ${platform} bundle lacks ${PRODUCTION_ENTRY}`);
  const standIns = sources.filter((source) => STAND_IN_PATTERN.test(source));
  assert.deepEqual(standIns, [], `The ${platform} bundle holds ${standIns.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, no stand-in`);
}
