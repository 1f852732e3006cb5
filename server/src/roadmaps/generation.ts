import { once } from 'node:events';
import type { Book } from '@reading-habit/core/books/contract';
import { ApiError } from '@reading-habit/core/errors';
import type { Step } from '@reading-habit/core/roadmaps/contract';
import {
  MAX_ALTERNATIVES,
  MAX_GENERATED_STEPS,
  RECOMMENDER_TIMEOUT_MS,
} from '@reading-habit/core/roadmaps/rules';
import { getVisibleBook } from '../books/queries';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { AlternativeKind, Candidate } from '../recommender';
import { parseCandidates, resolveCandidates } from './candidates';

async function getSourceBook(db: Db, bookId: string, viewerId: string): Promise<Book> {
  const summary = await getVisibleBook(db, bookId, viewerId);
  const { description } = await db
    .selectFrom('books')
    .select('description')
    .where('id', '=', bookId)
    .executeTakeFirstOrThrow();
  return { ...summary, description };
}

/** Enforces the timeout even if the recommender ignores its signal. Any failure becomes a 503. */
async function callRecommender(
  { logger }: Context,
  recommend: (signal: AbortSignal) => Promise<Candidate[]>,
): Promise<Candidate[]> {
  const signal = AbortSignal.timeout(RECOMMENDER_TIMEOUT_MS);
  try {
    const response = await Promise.race([once(signal, 'abort'), recommend(signal)]);
    signal.throwIfAborted();
    return parseCandidates(response);
  } catch (error) {
    logger.warn({ err: error }, 'Recommender failed');
    throw new ApiError('recommender_unavailable', "Couldn't build a roadmap, try again");
  }
}

/** Always includes the source book, first if the recommender gave it no position. */
export async function generateSteps(
  context: Context,
  viewerId: string,
  bookId: string,
): Promise<Step[]> {
  const source = await getSourceBook(context.db, bookId, viewerId);
  const candidates = await callRecommender(context, (signal) =>
    context.recommender.recommendPath({ source, signal }),
  );
  const allSteps = await resolveCandidates(context.db, viewerId, candidates);
  const steps = allSteps.slice(0, MAX_GENERATED_STEPS);
  if (steps.some((step) => step.bookId === bookId)) return steps;

  const { description, ...book } = source;
  const sourceStep = { bookId, reason: null, isRelated: false, book };
  return [sourceStep, ...steps].slice(0, MAX_GENERATED_STEPS);
}

interface AlternativesQuery {
  bookId: string;
  kind: AlternativeKind;
  excludedBookIds: string[];
}

export async function generateAlternatives(
  context: Context,
  viewerId: string,
  { bookId, kind, excludedBookIds }: AlternativesQuery,
): Promise<Step[]> {
  const source = await getSourceBook(context.db, bookId, viewerId);
  const candidates = await callRecommender(context, (signal) =>
    context.recommender.recommendAlternatives({ source, kind, excludedBookIds, signal }),
  );
  const steps = await resolveCandidates(context.db, viewerId, candidates);
  return steps
    .filter((step) => step.bookId !== bookId && !excludedBookIds.includes(step.bookId))
    .slice(0, MAX_ALTERNATIVES);
}
