import { runEntryPoint } from '@reading-habit/production/process';
import { runDevServer } from './devServer';

runEntryPoint((environment) => runDevServer(environment, environment.DATA_DIR || '.data/dev'));
