import {
  describeAuthorChange,
  DETAIL_CLAUSES,
  LINK_CLAUSES,
  WEAK_LINK_CLAUSES,
  type Clause,
  type ReasonFacts,
} from './messages';

/** Writes the reasons of one reply, and avoids repeating its own wording. */
export class ReasonWriter {
  private readonly useCounts = new Map<Clause, number>();
  private readonly usedTexts = new Set<string>();

  writeReason(facts: ReasonFacts): string {
    const link =
      this.chooseText(LINK_CLAUSES, facts) ??
      this.chooseText(WEAK_LINK_CLAUSES, facts) ??
      describeAuthorChange(facts);
    return `${link}${this.chooseText(DETAIL_CLAUSES, facts) ?? ''}.`;
  }

  /** Returns the text of the first of the least-used clauses that is true and not yet written. */
  private chooseText(clauses: Clause[], facts: ReasonFacts): string | undefined {
    const getUseCount = (clause: Clause): number => this.useCounts.get(clause) ?? 0;
    const orderedClauses = clauses.toSorted(
      (first, second) => getUseCount(first) - getUseCount(second),
    );
    for (const clause of orderedClauses) {
      const text = clause(facts);
      if (!text || this.usedTexts.has(text)) continue;
      this.useCounts.set(clause, getUseCount(clause) + 1);
      this.usedTexts.add(text);
      return text;
    }
    return undefined;
  }
}
