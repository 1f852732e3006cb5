import {
  describeAuthorChange,
  DETAIL_CLAUSES,
  LINK_CLAUSES,
  type Clause,
  type ReasonFacts,
} from './messages';
import { getSharedSubjects, type BookProfile } from './profile';
import type { Match } from './ranking';
import { isSpecificSubject, toSubjectPhrase } from './subjectPhrases';
import type { TermIndex } from './termIndex';
import { getSubjectWeight } from './terms';

const LEADING_SUBJECT_COUNT = 3;
/** "history" and "historical fiction" would be redundant side by side. */
const SHARED_STEM_LENGTH = 5;

function hasSharedStem(first: string, second: string): boolean {
  return first
    .split(' ')
    .some((word) => word !== 'the' && second.includes(word.slice(0, SHARED_STEM_LENGTH)));
}

/** Writes the reasons of one reply, and avoids repeating its own wording and subjects. */
export class ReasonWriter {
  private readonly useCounts = new Map<Clause | string, number>();

  constructor(
    private readonly source: BookProfile,
    private readonly subjectIndex: TermIndex,
  ) {}

  writeReason({ book, isCoFinished }: Match, isBeforeSource: boolean): string {
    const facts: ReasonFacts = {
      source: this.source,
      book,
      isBeforeSource,
      isCoFinished,
      sharedSubjects: this.chooseSharedSubjects(book).map(toSubjectPhrase),
      newSubject: this.findNewSubjects(book).map(toSubjectPhrase)[0],
    };
    const link = this.chooseClause(LINK_CLAUSES, facts) || describeAuthorChange(facts);
    return `${link}${this.chooseClause(DETAIL_CLAUSES, facts)}.`;
  }

  /** Returns the first of the least-used true clauses, or an empty string. */
  private chooseClause(clauses: Clause[], facts: ReasonFacts): string {
    const [clause] = clauses
      .filter((candidate) => candidate(facts))
      .sort((first, second) => this.getUseCount(first) - this.getUseCount(second));
    if (!clause) return '';
    this.recordUse(clause);
    return clause(facts) || '';
  }

  private chooseSharedSubjects(book: BookProfile): string[] {
    const [bestSubject, ...otherSubjects] = getSharedSubjects(this.source, book)
      .filter(isSpecificSubject)
      .sort((first, second) => this.scoreSubject(book, second) - this.scoreSubject(book, first));
    if (!bestSubject) return [];
    const secondSubject = otherSubjects.find((subject) => !hasSharedStem(subject, bestSubject));
    const subjects = secondSubject ? [bestSubject, secondSubject] : [bestSubject];
    for (const subject of subjects) this.recordUse(subject);
    return subjects;
  }

  /** Prefers a subject that leads both books' lists, is rare, and has not been named yet. */
  private scoreSubject(book: BookProfile, subject: string): number {
    const prominence =
      getSubjectWeight(this.source.subjects.indexOf(subject)) *
      getSubjectWeight(book.subjects.indexOf(subject));
    const frequency = Math.cbrt(1 + this.subjectIndex.countDocuments(subject));
    return prominence / frequency / Math.sqrt(1 + this.getUseCount(subject));
  }

  private findNewSubjects(book: BookProfile): string[] {
    return book.subjects
      .slice(0, LEADING_SUBJECT_COUNT)
      .filter(isSpecificSubject)
      .filter((subject) => !this.source.subjects.some((known) => hasSharedStem(subject, known)));
  }

  private getUseCount(wording: Clause | string): number {
    return this.useCounts.get(wording) ?? 0;
  }

  private recordUse(wording: Clause | string): void {
    this.useCounts.set(wording, this.getUseCount(wording) + 1);
  }
}
