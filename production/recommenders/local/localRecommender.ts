import type { Book } from '@reading-habit/core/books/contract';
import type { Db } from '@reading-habit/server/db/database';
import type {
  AlternativesRequest,
  Candidate,
  PathRequest,
  Recommender,
  RecommenderContext,
} from '@reading-habit/server/recommender';
import { startModelStore, type RefreshIntervals } from './modelStore';
import { createProfile } from './profile';
import { findBooks } from './queries';
import { rankBooks, type Match, type Models } from './ranking';
import { collectSubjectFacts } from './reasons/facts';
import { describeSeriesStep } from './reasons/messages';
import { ReasonWriter } from './reasons/reasonWriter';
import { selectAlternatives, selectPathMatches } from './selection';
import { findSeriesSteps } from './series';

const REFRESH_INTERVALS: RefreshIntervals = {
  catalogueCheckMs: 5000,
  coFinishingMs: 15 * 60_000,
};

interface StartedState {
  db: Db;
  getModels(): Models;
}

/** The default recommender. It learns from this server's own database and contacts nothing else. */
export class LocalRecommender implements Recommender {
  private state?: StartedState;

  constructor(private readonly refreshIntervals = REFRESH_INTERVALS) {}

  async start(context: RecommenderContext): Promise<void> {
    const getModels = await startModelStore(context, this.refreshIntervals);
    this.state = { db: context.db, getModels };
  }

  async recommendPath({ source }: PathRequest): Promise<Candidate[]> {
    const { db, getModels } = this.getState();
    const ranking = await rankBooks(db, getModels(), source);
    const seriesSteps = await findSeriesSteps(db, ranking.source);
    const seriesCandidates = seriesSteps.map((book, index) => ({
      book: { id: book.id },
      reason: describeSeriesStep(ranking.source, book, seriesSteps[index - 1]),
      isRelated: false,
    }));
    const { before, after } = selectPathMatches(ranking, seriesSteps);
    const candidates = await this.explainMatches(source, before, after);
    return candidates.toSpliced(before.length, 0, ...seriesCandidates);
  }

  async recommendAlternatives({
    source,
    kind,
    excludedBookIds,
  }: AlternativesRequest): Promise<Candidate[]> {
    const { db, getModels } = this.getState();
    const ranking = await rankBooks(db, getModels(), source);
    const matches = selectAlternatives(ranking, kind, excludedBookIds);
    return kind === 'leadUp'
      ? this.explainMatches(source, matches, [])
      : this.explainMatches(source, [], matches);
  }

  /** Writes the reasons for the books that are to be read `before` and `after` the source. */
  private async explainMatches(
    source: Book,
    before: Match[],
    after: Match[],
  ): Promise<Candidate[]> {
    const { db, getModels } = this.getState();
    const matches = [...before, ...after];
    const books = await findBooks(
      db,
      matches.map((match) => match.book.id),
    );
    const writer = new ReasonWriter();
    return matches.flatMap((match) => {
      const book = books.find(({ id }) => id === match.book.id);
      if (!book) return [];
      const reason = writer.writeReason({
        ...collectSubjectFacts(source, book, getModels().catalogue.subjectIndex),
        source: createProfile(source),
        book: createProfile(book),
        isBeforeSource: before.includes(match),
        isCoFinished: match.isCoFinished,
      });
      return { book: { id: book.id }, reason, isRelated: true };
    });
  }

  private getState(): StartedState {
    if (!this.state) throw new Error('LocalRecommender.start has not completed');
    return this.state;
  }
}
