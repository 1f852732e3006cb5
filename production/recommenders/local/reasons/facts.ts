import type { Book } from '@reading-habit/core/books/contract';
import { hasNonFictionSubject } from '@reading-habit/core/books/subjects';
import type { TermIndex } from '../termIndex';
import { extractSubjectTerms } from '../terms';
import { findMotifs } from './motifs';
import { isGenre, isTopic, toSubjectPhrase } from './subjectPhrases';

/** What the subjects and descriptions say about a suggested book and the source, as phrases. */
export interface SubjectFacts {
  /** Most telling first. */
  sharedGenres: string[];
  sharedTopics: string[];
  ownGenres: string[];
  /** Topics of the suggested book alone. */
  ownTopics: string[];
}

/** Later subjects are too unreliable to state unless both books have them. */
const LEADING_SUBJECT_COUNT = 5;
/** One passing mention in one description does not make a topic. */
const MIN_OWN_MOTIF_MENTIONS = 2;
const STEM_LENGTH = 4;
/** Genres that are named only when a book has no other. */
const BROAD_GENRES = ['classics', 'literary fiction'];
/** Genres that a narrower one often implies, and that are therefore never named second. */
const PARENT_GENRE_PATTERN =
  /^(science fiction|fantasy|mystery|crime|suspense|thriller|drama|comics|graphic|children|realistic)/;

/** Returns true for "history" beside "historical fiction", for example. */
function isRedundant(subject: string, otherSubjects: string[]): boolean {
  const stems = subject
    .replace(/^(the|a) /, '')
    .split(' ')
    .map((word) => word.slice(0, STEM_LENGTH));
  return otherSubjects.some((other) => stems.some((stem) => other.includes(stem)));
}

function removeRedundantSubjects(subjects: string[], namedSubjects: string[] = []): string[] {
  return subjects.filter(
    (subject, index) => !isRedundant(subject, [...namedSubjects, ...subjects.slice(0, index)]),
  );
}

function chooseGenres(subjects: string[]): string[] {
  // Readers shelve some memoirs as historical fiction too.
  const isNonFiction = hasNonFictionSubject(subjects);
  const genres = subjects.filter(
    (subject) => isGenre(subject) && !(isNonFiction && subject.endsWith('fiction')),
  );
  const specificGenres = genres.filter((genre) => !BROAD_GENRES.includes(genre));
  return removeRedundantSubjects(specificGenres.length > 0 ? specificGenres : genres).filter(
    (genre, index) => index === 0 || !PARENT_GENRE_PATTERN.test(genre),
  );
}

export function collectSubjectFacts(
  source: Book,
  book: Book,
  subjectIndex: TermIndex,
): SubjectFacts {
  const sourceWeights = extractSubjectTerms(source);
  const bookWeights = extractSubjectTerms(book);
  // Prefers a subject that is rare and leads both books' lists.
  const scoreSubject = (subject: string): number =>
    ((sourceWeights.get(subject) ?? 0) * (bookWeights.get(subject) ?? 0)) /
    Math.sqrt(1 + subjectIndex.countDocuments(subject));
  const sharedSubjects = [...bookWeights.keys()]
    .filter((subject) => sourceWeights.has(subject))
    .sort((first, second) => scoreSubject(second) - scoreSubject(first));
  const sourceMotifs = findMotifs(source.description);
  const sharedMotifs = findMotifs(book.description).filter((motif) => sourceMotifs.includes(motif));
  const sharedGenres = chooseGenres(sharedSubjects);
  const sharedTopics = [...sharedSubjects.filter(isTopic), ...sharedMotifs];

  const leadingSubjects = [...bookWeights.keys()].slice(0, LEADING_SUBJECT_COUNT);
  const ownGenres = chooseGenres(leadingSubjects);
  const ownTopics = [
    ...leadingSubjects.filter(isTopic),
    ...findMotifs(book.description, MIN_OWN_MOTIF_MENTIONS),
  ];
  const namedSubjects = [...sourceWeights.keys(), ...sourceMotifs, ...ownGenres];

  return {
    sharedGenres: sharedGenres.map(toSubjectPhrase),
    sharedTopics: removeRedundantSubjects(sharedTopics, sharedGenres).map(toSubjectPhrase),
    ownGenres: ownGenres.map(toSubjectPhrase),
    ownTopics: removeRedundantSubjects(ownTopics, namedSubjects).map(toSubjectPhrase),
  };
}
