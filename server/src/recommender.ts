import type { Book } from '@reading-habit/core/books/contract';
import type { Logger } from 'pino';
import type { BackgroundTasks } from './backgroundTasks';
import type { Db } from './db/database';

/** A suggested book. It is untrusted: the server checks it against the catalogue and cleans it. */
export interface Candidate {
  book: { id: string } | { title: string; author: string };
  /** One sentence for the reader. */
  reason: string;
  /** False for the source book and the rest of its series, true for the books around them. */
  isRelated: boolean;
}

export interface PathRequest {
  /** A catalogue book, or one that is private to the reader. */
  source: Book;
  signal: AbortSignal;
}

/** `replacement` is a similar book. `leadUp` is a shorter, more approachable one to read first. */
export type AlternativeKind = 'replacement' | 'leadUp';

export interface AlternativesRequest extends PathRequest {
  kind: AlternativeKind;
  excludedBookIds: string[];
}

export interface RecommenderContext {
  /** For reads only. */
  db: Db;
  logger: Logger;
  /** Runs the recommender's own refreshes until the server shuts down. */
  backgroundTasks: BackgroundTasks;
}

export interface Recommender {
  /**
   * Called once in each server process, after the catalogue is loaded and before the server listens.
   * Operator commands never call it.
   */
  start(context: RecommenderContext): Promise<void>;
  /** Returns up to 10 books in reading order, `source` among them. */
  recommendPath(request: PathRequest): Promise<Candidate[]>;
  /** Returns a few books to offer in place of `source`, best first. */
  recommendAlternatives(request: AlternativesRequest): Promise<Candidate[]>;
}
