import { setImmediate } from 'node:timers/promises';

/** The weight of each term in one document or query. */
export type TermWeights = Map<string, number>;

export interface TermIndexOptions {
  maxDocumentCount: number;
  /** A document's further terms are dropped. */
  maxTermsPerDocument: number;
  /** Returns the inverse document frequency of a term that `matchCount` documents hold. */
  computeIdf(matchCount: number, documentCount: number): number;
}

const NO_POSTING = -1;
const POSTINGS_PER_TURN = 50_000;

/**
 * An inverted index that scores documents by TF-IDF cosine similarity. A posting is one term of one
 * document. Each term's postings form a linked list in three typed arrays, at 12 bytes a posting.
 */
export class TermIndex {
  private readonly termIds = new Map<string, number>();
  private readonly firstPostingByTerm: number[] = [];
  private readonly documentCountByTerm: number[] = [];
  private readonly nextPostings: Int32Array;
  private readonly postingDocuments: Uint32Array;
  private readonly postingWeights: Float32Array;
  private documentNorms = new Float32Array();
  private postingCount = 0;
  private documentCount = 0;

  constructor(private readonly options: TermIndexOptions) {
    const capacity = options.maxDocumentCount * options.maxTermsPerDocument;
    this.nextPostings = new Int32Array(capacity);
    this.postingDocuments = new Uint32Array(capacity);
    this.postingWeights = new Float32Array(capacity);
  }

  addDocument(terms: TermWeights): void {
    const postingLimit = this.postingCount + this.options.maxTermsPerDocument;
    for (const [term, weight] of terms) {
      if (this.postingCount === postingLimit) break;
      const termId = this.termIds.get(term) ?? this.addTerm(term);
      const posting = this.postingCount++;
      this.nextPostings[posting] = this.firstPostingByTerm[termId] ?? NO_POSTING;
      this.postingDocuments[posting] = this.documentCount;
      this.postingWeights[posting] = weight;
      this.firstPostingByTerm[termId] = posting;
      this.documentCountByTerm[termId] = (this.documentCountByTerm[termId] ?? 0) + 1;
    }
    this.documentCount++;
  }

  /** Must follow the last `addDocument`. Yields to the event loop as it goes. */
  async computeNorms(): Promise<void> {
    const squareSums = new Float32Array(this.documentCount);
    let postingsThisTurn = 0;
    for (const termId of this.termIds.values()) {
      const idf = this.getIdf(termId);
      this.visitPostings(termId, (document, weight) => {
        squareSums[document] = (squareSums[document] ?? 0) + (weight * idf) ** 2;
        postingsThisTurn++;
      });
      if (postingsThisTurn < POSTINGS_PER_TURN) continue;
      postingsThisTurn = 0;
      await setImmediate();
    }
    this.documentNorms = squareSums.map(Math.sqrt);
  }

  countDocuments(term: string): number {
    const termId = this.termIds.get(term);
    return termId === undefined ? 0 : (this.documentCountByTerm[termId] ?? 0);
  }

  /** Returns each document's similarity to `query`, from 0 to 1, in order of addition. */
  scoreDocuments(query: TermWeights): Float32Array {
    const dotProducts = new Float32Array(this.documentCount);
    let querySquareSum = 0;
    for (const [term, queryWeight] of query) {
      const termId = this.termIds.get(term);
      if (termId === undefined) continue;
      const idf = this.getIdf(termId);
      if (idf === 0) continue;
      querySquareSum += (queryWeight * idf) ** 2;
      this.visitPostings(termId, (document, weight) => {
        dotProducts[document] = (dotProducts[document] ?? 0) + queryWeight * weight * idf * idf;
      });
    }
    const queryNorm = Math.sqrt(querySquareSum);
    return dotProducts.map((dotProduct, document) =>
      dotProduct === 0 ? 0 : dotProduct / (queryNorm * (this.documentNorms[document] ?? 1)),
    );
  }

  private addTerm(term: string): number {
    const termId = this.termIds.size;
    this.termIds.set(term, termId);
    return termId;
  }

  private getIdf(termId: number): number {
    return this.options.computeIdf(this.documentCountByTerm[termId] ?? 0, this.documentCount);
  }

  private visitPostings(termId: number, visit: (document: number, weight: number) => void): void {
    let posting = this.firstPostingByTerm[termId] ?? NO_POSTING;
    while (posting !== NO_POSTING) {
      visit(this.postingDocuments[posting] ?? 0, this.postingWeights[posting] ?? 0);
      posting = this.nextPostings[posting] ?? NO_POSTING;
    }
  }
}
