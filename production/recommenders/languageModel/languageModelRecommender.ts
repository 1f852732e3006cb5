import type { Db } from '@reading-habit/server/db/database';
import type {
  AlternativesRequest,
  Candidate,
  PathRequest,
  Recommender,
  RecommenderContext,
} from '@reading-habit/server/recommender';
import { requestJsonCompletion } from './chatCompletion';
import { createMessages, type Task } from './prompts';
import type { LanguageModelSettings } from './settings';
import { parseSuggestions, toCandidate } from './suggestions';

/** Asks a language model behind an OpenAI-compatible address. */
export class LanguageModelRecommender implements Recommender {
  private db?: Db;

  constructor(private readonly settings: LanguageModelSettings) {}

  async start({ db }: RecommenderContext): Promise<void> {
    this.db = db;
  }

  recommendPath(request: PathRequest): Promise<Candidate[]> {
    return this.requestCandidates('path', request);
  }

  /** `excludedBookIds` would reveal a reader's roadmap, so the server removes them afterwards. */
  recommendAlternatives(request: AlternativesRequest): Promise<Candidate[]> {
    return this.requestCandidates(request.kind, request);
  }

  private async requestCandidates(
    task: Task,
    { source, signal }: PathRequest,
  ): Promise<Candidate[]> {
    const { db } = this;
    if (!db) throw new Error('LanguageModelRecommender.start has not been called');
    const reply = await requestJsonCompletion(this.settings, createMessages(task, source), signal);
    return Promise.all(
      parseSuggestions(reply).map((suggestion) => toCandidate(db, source, suggestion)),
    );
  }
}
