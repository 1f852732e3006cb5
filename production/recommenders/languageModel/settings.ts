import {
  createUrlSetting,
  isLoopbackUrl,
  OperatorError,
  parseSettings,
  type Environment,
} from '@reading-habit/server/settings';
import * as v from 'valibot';

export interface LanguageModelSettings {
  completionsUrl: URL;
  modelName: string;
  apiKey: string | undefined;
}

const settingsSchema = v.object({
  LLM_URL: createUrlSetting(['http', 'https']),
  LLM_MODEL: v.string(),
  LLM_API_KEY: v.optional(
    v.pipe(v.string(), v.regex(/^[!-~]+$/, 'must be printable ASCII without spaces')),
  ),
});

export function parseLanguageModelSettings(environment: Environment): LanguageModelSettings {
  const { LLM_URL, LLM_MODEL, LLM_API_KEY } = parseSettings(settingsSchema, environment);
  const completionsUrl = new URL(LLM_URL);
  if (completionsUrl.username || completionsUrl.password) {
    throw new OperatorError('LLM_URL must not contain credentials; set LLM_API_KEY instead');
  }
  if (LLM_API_KEY && completionsUrl.protocol !== 'https:' && !isLoopbackUrl(LLM_URL)) {
    throw new OperatorError('LLM_URL must be https or loopback when LLM_API_KEY is set');
  }
  completionsUrl.pathname = completionsUrl.pathname.replace(/\/?$/, '/chat/completions');
  return { completionsUrl, modelName: LLM_MODEL, apiKey: LLM_API_KEY };
}
