import type { BookSummary } from '@reading-habit/core/books/contract';
import { getSubjectWeight } from './terms';

const TYPICAL_PAGE_COUNT = 320;
/** Prose from before this year gets harder with age, up to `MAX_AGE_DIFFICULTY`. */
const MODERN_PROSE_YEAR = 1960;
const YEARS_PER_DIFFICULTY_POINT = 150;
const MAX_AGE_DIFFICULTY = 1.5;

/** Subjects that mark each audience, youngest first. Any other book is for adults. */
const AUDIENCE_PATTERNS = [/^picture books?$/, /^(children|juvenile|middle grade)/, /^young adult/];
const SPECULATIVE_PATTERN = /fantasy|science fiction|paranormal|horror|dystopia|^magic$/;
const LITERARY_PATTERN = /^(classics|literary fiction)$/;
const FORM_PATTERNS = [/^(graphic novels?|comics|manga)$/, /^plays$/, /^poetry$/];

const SUBJECT_DIFFICULTIES: [pattern: RegExp, difficulty: number][] = [
  [/^(graphic novels?|comics|manga)$/, -1],
  [/^(humou?r|comedy|romantic comedy|chick lit|cozy mystery|self.(help|improvement))$/, -0.4],
  [/^(thrillers?|adventure|whodunits|popular science)$/, -0.2],
  [/^(literary fiction|classics|history|politics|economics|hard science fiction)$/, 0.4],
  [/^(philosophy|theology|existentialism|physics|mathematics|poetry)$/, 0.7],
  [/^(post)?modernism$/, 1.2],
];

/** Returns 0 for picture books, 1 for children, 2 for young adults and 3 for adults. */
export function getAudienceLevel(subjects: string[]): number {
  const levels = subjects
    .map((subject) => AUDIENCE_PATTERNS.findIndex((pattern) => pattern.test(subject)))
    .filter((level) => level !== -1);
  // A picture book is usually filed under children's books first.
  return levels.includes(0) ? 0 : (levels[0] ?? AUDIENCE_PATTERNS.length);
}

/** Returns 0 for comics, 1 for plays, 2 for poetry and -1 for prose. */
export function getFormId(subjects: string[]): number {
  return FORM_PATTERNS.findIndex((pattern) => subjects.some((subject) => pattern.test(subject)));
}

export function hasSpeculativeSubject(subjects: string[]): boolean {
  return subjects.some((subject) => SPECULATIVE_PATTERN.test(subject));
}

export function hasLiterarySubject(subjects: string[]): boolean {
  return subjects.some((subject) => LITERARY_PATTERN.test(subject));
}

/** Estimates how demanding a book is. A typical modern novel is 0, and twice its length adds 1. */
export function estimateDifficulty({
  pageCount,
  publishedYear,
  subjects,
}: Pick<BookSummary, 'pageCount' | 'publishedYear' | 'subjects'>): number {
  const age = Math.max(0, MODERN_PROSE_YEAR - (publishedYear ?? MODERN_PROSE_YEAR));
  let difficulty =
    Math.log2((pageCount ?? TYPICAL_PAGE_COUNT) / TYPICAL_PAGE_COUNT) +
    Math.min(MAX_AGE_DIFFICULTY, age / YEARS_PER_DIFFICULTY_POINT) +
    (getAudienceLevel(subjects) - AUDIENCE_PATTERNS.length) / 2;
  for (const [pattern, subjectDifficulty] of SUBJECT_DIFFICULTIES) {
    const subjectIndex = subjects.findIndex((subject) => pattern.test(subject));
    if (subjectIndex !== -1) difficulty += subjectDifficulty * getSubjectWeight(subjectIndex);
  }
  return difficulty;
}
