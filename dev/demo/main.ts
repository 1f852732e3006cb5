import { runEntryPoint } from '@reading-habit/production/process';
import { runDevServer } from '../devServer';
import { FEATURED_ACCOUNTS, getEmail } from './content/readers';
import { prepareDemoDirectory } from './prepareDirectory';

const DATA_DIRECTORY = '.data/demo';
/** The demo ignores these, so that it never reads or writes another installation's data. */
const STORAGE_SETTING_PATTERN = /^(DATABASE_URL|CATALOGUE_FILE|S3_\w+)$/;

runEntryPoint(async (environment) => {
  console.log(`Preparing the sample community in ${DATA_DIRECTORY}`);
  await prepareDemoDirectory(DATA_DIRECTORY);

  console.log('Sign in as:');
  for (const { handle, description } of FEATURED_ACCOUNTS) {
    console.log(`  ${getEmail(handle)}  ${description}`);
  }
  const settings = Object.entries(environment).filter(
    ([name]) => !STORAGE_SETTING_PATTERN.test(name),
  );
  await runDevServer(Object.fromEntries(settings), DATA_DIRECTORY);
});
