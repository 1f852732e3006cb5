import { parseConfig, type Config } from '@reading-habit/server/config';
import { parseSettings, type Environment } from '@reading-habit/server/settings';
import * as v from 'valibot';
import { loadOrCreateSessionSecret } from './sessionSecret';

const ALL_INTERFACES = '0.0.0.0';

const devSettingsSchema = v.object({
  DEV_LAN: v.optional(v.picklist(['0', '1'], 'must be 0 or 1'), '0'),
});

interface DevConfig extends Config {
  /** The server and Metro accept connections from the local network. */
  isLanEnabled: boolean;
}

/** The server's settings, with defaults for those that production requires. */
export function loadDevConfig(environment: Environment, dataDirectory: string): DevConfig {
  const isLanEnabled = parseSettings(devSettingsSchema, environment).DEV_LAN === '1';
  const config = parseConfig({
    LOG_LEVEL: 'warn',
    ...environment,
    HOST: isLanEnabled ? ALL_INTERFACES : environment.HOST,
    DATA_DIR: dataDirectory,
    SESSION_SECRET: environment.SESSION_SECRET || loadOrCreateSessionSecret(dataDirectory),
  });
  return { ...config, isLanEnabled };
}
