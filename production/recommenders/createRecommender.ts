import type { Recommender } from '@reading-habit/server/recommender';
import type { Environment } from '@reading-habit/server/settings';
import { LanguageModelRecommender } from './languageModel/languageModelRecommender';
import { parseLanguageModelSettings } from './languageModel/settings';
import { LocalRecommender } from './local/localRecommender';

export function createRecommender(environment: Environment): Recommender {
  return environment.LLM_URL
    ? new LanguageModelRecommender(parseLanguageModelSettings(environment))
    : new LocalRecommender();
}
