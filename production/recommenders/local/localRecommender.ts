import type { Book } from '@reading-habit/core/books/contract';
import type { Db } from '@reading-habit/server/db/database';
import type {
  AlternativesRequest,
  Candidate,
  PathRequest,
  Recommender,
  RecommenderContext,
} from '@reading-habit/server/recommender';
import { describeSeriesStep } from './messages';
import { startModelStore, type RefreshIntervals } from './modelStore';
import { rankBooks, type Match, type Models, type Ranking } from './ranking';
import { ReasonWriter } from './reasons';
import { selectAlternatives, selectPathMatches } from './selection';
import { findSeriesSteps } from './series';

const REFRESH_INTERVALS: RefreshIntervals = {
  catalogueCheckMs: 5000,
  coFinishingMs: 15 * 60_000,
};

function toCandidates(
  matches: Match[],
  writer: ReasonWriter,
  isBeforeSource: boolean,
): Candidate[] {
  return matches.map((match) => ({
    book: { id: match.book.id },
    reason: writer.writeReason(match, isBeforeSource),
    isRelated: true,
  }));
}

/** The default recommender. It learns from this server's own database and contacts nothing else. */
export class LocalRecommender implements Recommender {
  private state?: { db: Db; getModels(): Models };

  constructor(private readonly refreshIntervals = REFRESH_INTERVALS) {}

  async start(context: RecommenderContext): Promise<void> {
    const getModels = await startModelStore(context, this.refreshIntervals);
    this.state = { db: context.db, getModels };
  }

  async recommendPath({ source }: PathRequest): Promise<Candidate[]> {
    const { db, ranking, writer } = await this.prepareReply(source);
    const seriesSteps = await findSeriesSteps(db, ranking.source);
    const { before, after } = selectPathMatches(ranking, seriesSteps.length);
    return [
      ...toCandidates(before, writer, true),
      ...seriesSteps.map((book, index) => ({
        book: { id: book.id },
        reason: describeSeriesStep(ranking.source, book, seriesSteps[index - 1]),
        isRelated: false,
      })),
      ...toCandidates(after, writer, false),
    ];
  }

  async recommendAlternatives(request: AlternativesRequest): Promise<Candidate[]> {
    const { ranking, writer } = await this.prepareReply(request.source);
    const matches = selectAlternatives(ranking, request.kind, request.excludedBookIds);
    return toCandidates(matches, writer, request.kind === 'leadUp');
  }

  private async prepareReply(
    source: Book,
  ): Promise<{ db: Db; ranking: Ranking; writer: ReasonWriter }> {
    if (!this.state) throw new Error('LocalRecommender.start has not completed');
    const { db } = this.state;
    const models = this.state.getModels();
    const ranking = await rankBooks(db, models, source);
    return { db, ranking, writer: new ReasonWriter(ranking.source, models.catalogue.subjectIndex) };
  }
}
