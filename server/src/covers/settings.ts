import * as v from 'valibot';
import {
  createIntegerSetting,
  createUrlSetting,
  parseSettings,
  type Environment,
} from '../settings';
import type { CoverSourceKind } from './tables';

export const ISBN_PLACEHOLDER = '{isbn}';

const requestLimitSetting = createIntegerSetting(1, 100_000);

// The default limits are within Open Library's.
const settingsSchema = v.object({
  COVER_URL_TEMPLATE: v.optional(
    v.pipe(
      createUrlSetting(['https', 'http']),
      v.check(
        (url) => url.includes(ISBN_PLACEHOLDER) && !new URL(url).host.includes(ISBN_PLACEHOLDER),
        `must have ${ISBN_PLACEHOLDER} in its path or query`,
      ),
    ),
  ),
  COVER_ISBN_REQUEST_LIMIT: v.optional(requestLimitSetting, '100'),
  COVER_URL_REQUEST_LIMIT: v.optional(requestLimitSetting, '300'),
});

export interface CoverService {
  urlTemplate: string;
  origin: string;
  /** Requests in any `REQUEST_WINDOW_MS`, by all server processes together. */
  requestLimits: Record<CoverSourceKind, number>;
}

/** Returns null when no service is set. */
export function parseCoverService(environment: Environment): CoverService | null {
  const settings = parseSettings(settingsSchema, environment);
  if (!settings.COVER_URL_TEMPLATE) return null;
  return {
    urlTemplate: settings.COVER_URL_TEMPLATE,
    origin: new URL(settings.COVER_URL_TEMPLATE).origin,
    requestLimits: {
      isbn: settings.COVER_ISBN_REQUEST_LIMIT,
      url: settings.COVER_URL_REQUEST_LIMIT,
    },
  };
}
