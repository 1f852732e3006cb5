import { runEntryPoint } from '@reading-habit/production/process';
import { runDevServer } from '../devServer';
import { FEATURED_ACCOUNTS, getEmail } from './content/readers';
import { prepareDemoDirectory } from './prepareDirectory';

const DATA_DIRECTORY = '.data/demo';

runEntryPoint(async (environment) => {
  console.log(`Preparing the sample community in ${DATA_DIRECTORY}`);
  await prepareDemoDirectory(DATA_DIRECTORY);

  console.log('Sign in as:');
  for (const { handle, description } of FEATURED_ACCOUNTS) {
    console.log(`  ${getEmail(handle)}  ${description}`);
  }
  // Settings meant for another database must not reach the demo's.
  await runDevServer({ ...environment, DATABASE_URL: '', CATALOGUE_FILE: '' }, DATA_DIRECTORY);
});
