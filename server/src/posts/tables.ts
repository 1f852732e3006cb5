import type { Post } from '@reading-habit/core/posts/contract';
import type { Generated, Selectable } from 'kysely';

interface AuthoredColumns {
  id: string;
  /** Null once the author's account is erased. */
  userId: string | null;
  idempotencyKey: string | null;
  text: string;
  hidden: Generated<0 | 1>;
  createdAt: number;
}

export interface PostTables {
  /** Every write to a post's comments or likes first locks the post's row. */
  posts: AuthoredColumns & {
    type: Post['type'];
    /** Always a catalogue book. */
    bookId: string | null;
    /** A thought's position in its book. Null for every other type. */
    percent: number | null;
    isSpoiler: Generated<0 | 1>;
    /** JSON `{title, authors}`, copied from a hand-added book when it was shared. */
    privateBook: string | null;
    /** Not a foreign key: it outlives the roadmap, so the post can say that it is gone. */
    roadmapId: string | null;
    /** JSON array of `{id, width, height}`, copied from `photos` so that a feed needs no join. */
    photos: string | null;
    likeCount: Generated<number>;
    /** Counts the comments that are not hidden. */
    commentCount: Generated<number>;
  };
  comments: AuthoredColumns & { postId: string };
  postLikes: { postId: string; userId: string; createdAt: number };
}

export type PostRow = Selectable<PostTables['posts']>;
export type CommentRow = Selectable<PostTables['comments']>;
