import { setImmediate } from 'node:timers/promises';

/** The weight of each term in one document or query. */
export type TermWeights = Map<string, number>;

interface TermIndexOptions {
  maxDocumentCount: number;
  /** A document's further terms are dropped. */
  maxTermsPerDocument: number;
  /** A shorter vector is not scaled up fully, so that little evidence gives little similarity. */
  minVectorLength: number;
  /** Returns the inverse document frequency of a term that `matchCount` documents hold. */
  computeIdf(matchCount: number, documentCount: number): number;
}

const DOCUMENTS_PER_TURN = 1000;

/**
 * Scores documents by TF-IDF cosine similarity. The documents' terms are stored back to back in two
 * typed arrays, at 8 bytes an entry. Capacity that is never written uses no physical memory.
 */
export class TermIndex {
  private readonly termIds = new Map<string, number>();
  private readonly matchCountByTerm: number[] = [];
  private entryTermIds: Uint32Array;
  private entryWeights: Float32Array;
  /** A document's entries run from its own offset to the next one. */
  private readonly documentOffsets = [0];
  private idfByTerm: number[] = [];
  private documentCount = 0;

  constructor(private readonly options: TermIndexOptions) {
    const capacity = options.maxDocumentCount * options.maxTermsPerDocument;
    this.entryTermIds = new Uint32Array(capacity);
    this.entryWeights = new Float32Array(capacity);
  }

  addDocument(terms: TermWeights): void {
    let entry = this.getOffset(this.documentCount++);
    const entryLimit = entry + this.options.maxTermsPerDocument;
    for (const [term, weight] of terms) {
      if (entry === entryLimit) break;
      const termId = this.termIds.get(term) ?? this.addTerm(term);
      this.matchCountByTerm[termId] = (this.matchCountByTerm[termId] ?? 0) + 1;
      this.entryTermIds[entry] = termId;
      this.entryWeights[entry++] = weight;
    }
    this.documentOffsets.push(entry);
  }

  /** Turns each document into a normalized TF-IDF vector. Must follow the last `addDocument`. */
  async normalizeDocuments(): Promise<void> {
    this.idfByTerm = this.matchCountByTerm.map((matchCount) =>
      this.options.computeIdf(matchCount, this.documentCount),
    );
    for (let document = 0; document < this.documentCount; document++) {
      const offset = this.getOffset(document);
      const weights = this.entryWeights.subarray(offset, this.getOffset(document + 1));
      weights.forEach((weight, index) => {
        weights[index] = weight * this.getIdf(this.entryTermIds[offset + index] ?? 0);
      });
      const length = Math.max(Math.hypot(...weights), this.options.minVectorLength);
      weights.forEach((weight, index) => (weights[index] = weight / length));
      if (document % DOCUMENTS_PER_TURN === 0) await setImmediate();
    }
    this.removeZeroWeightTerms();
  }

  countDocuments(term: string): number {
    const termId = this.termIds.get(term);
    return termId === undefined ? 0 : (this.matchCountByTerm[termId] ?? 0);
  }

  /** Returns each document's similarity to `query`, from 0 to 1, in order of addition. */
  async scoreDocuments(query: TermWeights): Promise<Float32Array> {
    // Each scan gets its own turn of the event loop.
    await setImmediate();
    const queryWeights = new Float32Array(this.idfByTerm.length);
    let squareSum = 0;
    for (const [term, termWeight] of query) {
      const termId = this.termIds.get(term);
      if (termId === undefined) continue;
      const weight = termWeight * this.getIdf(termId);
      queryWeights[termId] = weight;
      squareSum += weight ** 2;
    }
    const queryLength = Math.max(Math.sqrt(squareSum), this.options.minVectorLength);
    const scores = new Float32Array(this.documentCount);
    for (let document = 0; document < scores.length; document++) {
      scores[document] = this.computeDotProduct(document, queryWeights) / queryLength;
    }
    return scores;
  }

  /** Stop words and words of a single document add nothing to a score, but cost memory and time. */
  private removeZeroWeightTerms(): void {
    const { entryTermIds, entryWeights } = this;
    let keptCount = 0;
    let entry = 0;
    for (let document = 1; document <= this.documentCount; document++) {
      for (const endOffset = this.getOffset(document); entry < endOffset; entry++) {
        if (entryWeights[entry] === 0) continue;
        entryTermIds[keptCount] = entryTermIds[entry] ?? 0;
        entryWeights[keptCount++] = entryWeights[entry] ?? 0;
      }
      this.documentOffsets[document] = keptCount;
    }
    this.entryTermIds = entryTermIds.slice(0, keptCount);
    this.entryWeights = entryWeights.slice(0, keptCount);
    for (const [term, termId] of this.termIds) {
      if (this.getIdf(termId) === 0) this.termIds.delete(term);
    }
  }

  private computeDotProduct(document: number, queryWeights: Float32Array): number {
    const { entryTermIds, entryWeights } = this;
    const endOffset = this.getOffset(document + 1);
    let sum = 0;
    for (let entry = this.getOffset(document); entry < endOffset; entry++) {
      sum += (entryWeights[entry] ?? 0) * (queryWeights[entryTermIds[entry] ?? 0] ?? 0);
    }
    return sum;
  }

  private addTerm(term: string): number {
    const termId = this.termIds.size;
    this.termIds.set(term, termId);
    return termId;
  }

  private getIdf(termId: number): number {
    return this.idfByTerm[termId] ?? 0;
  }

  private getOffset(document: number): number {
    return this.documentOffsets[document] ?? 0;
  }
}
