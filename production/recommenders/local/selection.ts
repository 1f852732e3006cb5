import { MAX_ALTERNATIVES, MAX_GENERATED_STEPS } from '@reading-habit/core/roadmaps/rules';
import type { AlternativeKind } from '@reading-habit/server/recommender';
import { isSameWorkOrSeries } from './editions';
import { hasSharedAuthor, isSameForm, type BookProfile } from './profile';
import type { Match, Ranking } from './ranking';

const CLOSEST_MATCH_COUNT = 3;
/** The smallest difference in difficulty that a reader would notice. */
const DIFFICULTY_STEP = 0.3;
/** A source book above this difficulty gets a lead-up. */
const DEMANDING_DIFFICULTY = 0.7;
/** How far below the closest matches a book may score when it is chosen for its difficulty. */
const MAX_SCORE_DROP = 1.5;
/** Smaller, because a loosely related book that is merely long makes a poor ending. */
const MAX_FINAL_SCORE_DROP = 0.75;

/** The books around the source and its series, each list from approachable to demanding. */
interface PathMatches {
  before: Match[];
  after: Match[];
}

/** Collects matches so that no author, work or series occurs twice among them. */
class MatchSelection {
  readonly matches: Match[] = [];

  constructor(private readonly ranking: Ranking) {}

  addBestMatch(accepts: (book: BookProfile) => boolean, minScore?: number): void {
    const match = this.ranking.findBestMatch((book) => accepts(book) && this.isNew(book), minScore);
    if (match) this.matches.push(match);
  }

  private isNew(book: BookProfile): boolean {
    const { source } = this.ranking;
    if (book.id === source.id || isSameWorkOrSeries(source, book)) return false;
    return !this.matches.some(
      (match) => hasSharedAuthor(match.book, book) || isSameWorkOrSeries(match.book, book),
    );
  }
}

function isLeadUp(book: BookProfile, target: BookProfile): boolean {
  const isShorter = book.pageCount !== null && book.pageCount < (target.pageCount ?? Infinity);
  const isEasier = book.difficulty <= target.difficulty - DIFFICULTY_STEP;
  // The form of a target without subjects is unknown.
  return isShorter && isEasier && (target.subjects.length === 0 || isSameForm(book, target));
}

/** Only a book that is easier and shorter delays the one that the reader chose. */
function shouldPrecedeVolume(book: BookProfile, firstVolume: BookProfile): boolean {
  if (!firstVolume.series || book.firstAuthorKey !== firstVolume.firstAuthorKey) {
    return isLeadUp(book, firstVolume);
  }
  // The author's earlier book can be a prelude to the series, and a later one a spin-off.
  const isEarlier = (book.publishedYear ?? Infinity) < (firstVolume.publishedYear ?? -Infinity);
  return isEarlier && book.difficulty <= firstVolume.difficulty;
}

/** Together, the returned books are no longer than the volume that they delay. */
function selectPrecedingMatches(matches: Match[], firstVolume: BookProfile): Match[] {
  const precedingMatches: Match[] = [];
  let remainingPageCount = firstVolume.pageCount ?? Infinity;
  for (const match of matches) {
    const pageCount = match.book.pageCount ?? 0;
    if (pageCount > remainingPageCount || !shouldPrecedeVolume(match.book, firstVolume)) continue;
    precedingMatches.push(match);
    remainingPageCount -= pageCount;
  }
  return precedingMatches;
}

/**
 * Chooses, in order of priority: the closest books by three other authors, one more by the source's
 * author, a lead-up if the source is demanding and has none yet, and a more demanding book to end on,
 * in the same form and for the next older audience at most.
 */
export function selectPathMatches(ranking: Ranking, seriesSteps: BookProfile[]): PathMatches {
  const { source } = ranking;
  const [firstVolume = source] = seriesSteps;
  const selection = new MatchSelection(ranking);
  const { matches } = selection;
  const isByOtherAuthor = (book: BookProfile): boolean => !hasSharedAuthor(source, book);

  for (let count = 0; count < CLOSEST_MATCH_COUNT; count++) selection.addBestMatch(isByOtherAuthor);
  const closeScore = matches.at(-1)?.score ?? -Infinity;
  const minScore = closeScore - MAX_SCORE_DROP;
  // Without subjects, the author is the best evidence that there is.
  const minAuthorScore = source.subjects.length > 0 ? minScore : -Infinity;
  selection.addBestMatch((book) => book.firstAuthorKey === source.firstAuthorKey, minAuthorScore);

  const hasLeadUp = matches.some(({ book }) => isLeadUp(book, firstVolume));
  if (firstVolume.difficulty > DEMANDING_DIFFICULTY && !hasLeadUp) {
    selection.addBestMatch(
      (book) => isLeadUp(book, firstVolume) && isByOtherAuthor(book),
      minScore,
    );
  }
  const finalDifficulty = Math.max(
    source.difficulty + DIFFICULTY_STEP,
    ...matches.map(({ book }) => book.difficulty),
  );
  selection.addBestMatch(
    (book) =>
      book.difficulty > finalDifficulty &&
      book.audienceLevel <= source.audienceLevel + 1 &&
      isSameForm(book, source) &&
      isByOtherAuthor(book),
    closeScore - MAX_FINAL_SCORE_DROP,
  );

  const orderedMatches = matches
    .slice(0, MAX_GENERATED_STEPS - seriesSteps.length)
    .sort((first, second) => first.book.difficulty - second.book.difficulty);
  const before = selectPrecedingMatches(orderedMatches, firstVolume);
  return { before, after: orderedMatches.filter((match) => !before.includes(match)) };
}

export function selectAlternatives(
  ranking: Ranking,
  kind: AlternativeKind,
  excludedBookIds: string[],
): Match[] {
  const excludedIds = new Set(excludedBookIds);
  const selection = new MatchSelection(ranking);
  for (let count = 0; count < MAX_ALTERNATIVES; count++) {
    selection.addBestMatch((book) => {
      if (excludedIds.has(book.id)) return false;
      // A reader who rejects a book is unlikely to want its author's most similar one.
      return kind === 'leadUp'
        ? isLeadUp(book, ranking.source)
        : !hasSharedAuthor(ranking.source, book);
    });
  }
  return selection.matches;
}
