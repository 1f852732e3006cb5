import type { Book } from '@reading-habit/core/books/contract';
import { listCredibleSubjects } from '../subjects';
import type { TermIndex } from '../termIndex';
import { extractSubjectTerms } from '../terms';
import { isSubgenre } from './genres';
import { findMotifs } from './motifs';
import { isGenre, isTopic, toSubjectPhrase } from './subjectPhrases';

/** What the subjects and descriptions say about a suggested book and the source, as phrases. */
export interface SubjectFacts {
  sharedGenre?: string;
  /** Most telling first. */
  sharedTopics: string[];
  ownGenre?: string;
  /** Topics of the suggested book alone. */
  ownTopics: string[];
}

/** Later subjects are too unreliable to state unless both books have them. */
const LEADING_SUBJECT_COUNT = 5;
/** One passing mention in one description does not make a topic. */
const MIN_OWN_MOTIF_MENTIONS = 2;
const STEM_LENGTH = 6;
/** Genres that are named only when a book has no other. */
const BROAD_GENRES = ['classics', 'literary fiction', 'history'];

function listStems(subject: string): string[] {
  return toSubjectPhrase(subject)
    .toLowerCase()
    .replace(/^(the|an?) /, '')
    .split(' ')
    .map((word) => word.slice(0, STEM_LENGTH));
}

/** Returns true for "russian literature" and "russia", for example. */
function includesSubject(subject: string, includedSubject: string): boolean {
  return listStems(includedSubject).every((stem) => listStems(subject).includes(stem));
}

function removeRedundantSubjects(subjects: string[], namedSubjects: string[]): string[] {
  return subjects.filter((subject, index) =>
    [...namedSubjects, ...subjects.slice(0, index)].every(
      (other) => !includesSubject(other, subject) && !includesSubject(subject, other),
    ),
  );
}

function chooseGenre(subjects: string[]): string | undefined {
  const genres = subjects.filter(isGenre);
  const leadingGenre = genres.find((genre) => !BROAD_GENRES.includes(genre));
  if (!leadingGenre) return genres[0];
  return genres.find((genre) => isSubgenre(genre, leadingGenre)) ?? leadingGenre;
}

export function collectSubjectFacts(
  source: Book,
  book: Book,
  subjectIndex: TermIndex,
): SubjectFacts {
  const sourceWeights = extractSubjectTerms({ subjects: listCredibleSubjects(source.subjects) });
  const bookWeights = extractSubjectTerms({ subjects: listCredibleSubjects(book.subjects) });
  // Prefers a subject that is rare and leads both books' lists.
  const scoreSubject = (subject: string): number =>
    ((sourceWeights.get(subject) ?? 0) * (bookWeights.get(subject) ?? 0)) /
    Math.sqrt(1 + subjectIndex.countDocuments(subject));
  const sharedSubjects = [...bookWeights.keys()]
    .filter((subject) => sourceWeights.has(subject))
    .sort((first, second) => scoreSubject(second) - scoreSubject(first));
  const sourceMotifs = findMotifs(`${source.title}. ${source.description ?? ''}`);
  const sharedMotifs = findMotifs(book.description).filter((motif) => sourceMotifs.includes(motif));
  const sharedGenre = chooseGenre(sharedSubjects);
  const sharedTopics = [...sharedSubjects.filter(isTopic), ...sharedMotifs];

  const leadingSubjects = [...bookWeights.keys()].slice(0, LEADING_SUBJECT_COUNT);
  const ownGenre = chooseGenre(leadingSubjects);
  const ownTopics = [
    ...leadingSubjects.filter(isTopic),
    ...findMotifs(book.description, MIN_OWN_MOTIF_MENTIONS),
  ];
  const namedGenres = [sharedGenre, ownGenre].filter((genre) => genre !== undefined);
  const namedSubjects = [...sourceWeights.keys(), ...sourceMotifs, ...namedGenres];

  return {
    sharedGenre: sharedGenre && toSubjectPhrase(sharedGenre),
    sharedTopics: removeRedundantSubjects(sharedTopics, namedGenres).map(toSubjectPhrase),
    ownGenre: ownGenre && toSubjectPhrase(ownGenre),
    ownTopics: removeRedundantSubjects(ownTopics, namedSubjects).map(toSubjectPhrase),
  };
}
