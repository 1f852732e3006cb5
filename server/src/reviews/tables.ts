import type { Generated, Selectable } from 'kysely';

export interface ReviewTotals {
  reviewCount: number;
  ratingCount: number;
  ratingSum: number;
}

export interface ReviewTables {
  /** Written by `writes.ts` alone, which keeps `reviewTotals` consistent with it. */
  reviews: {
    id: string;
    userId: string;
    bookId: string;
    text: string;
    rating: number | null;
    isSpoiler: Generated<0 | 1>;
    hidden: Generated<0 | 1>;
    createdAt: number;
    /** A deleted review stays as an empty tombstone, so that a rewrite inherits `hidden`. */
    deletedAt: number | null;
  };
  /** Running totals of each book's public reviews, so that its stats cost one row to read. */
  reviewTotals: ReviewTotals & { bookId: string };
}

export type ReviewRow = Selectable<ReviewTables['reviews']>;
