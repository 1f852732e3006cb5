import type { PostRow } from '../posts/tables';

/** The thoughts themselves are rows of `posts`, and their replies are rows of `comments`. */
export interface ThoughtTables {
  /** Running totals of the thoughts that are not hidden, so a summary reads at most 101 rows. */
  thoughtCounts: { bookId: string; percent: number; count: number };
  /** The locked thoughts that each reader chose to read. */
  thoughtReveals: { userId: string; postId: string; createdAt: number };
}

export type ThoughtRow = PostRow & { bookId: string; percent: number };

export function isThoughtRow(post: PostRow): post is ThoughtRow {
  return post.percent !== null;
}
