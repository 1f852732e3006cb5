import * as v from 'valibot';
import { authorSchema } from '../accounts/contract';
import { bookSummarySchema } from '../books/contract';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import { photoSchema } from '../photos/contract';
import { hasVisibleCharacter } from '../reviews/rules';
import { createTextSchema, idSchema, timestampSchema } from '../schemas';

export const MAX_POST_LENGTH = 2000;
export const MAX_POST_PHOTOS = 4;
export const MAX_COMMENT_LENGTH = 500;

export const POST_TYPES = ['review', 'experience', 'recommendation'] as const;
export type PostType = (typeof POST_TYPES)[number];

export const FEED_NAMES = ['all', 'friends'] as const;
export type FeedName = (typeof FEED_NAMES)[number];

export function createVisibleTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    createTextSchema(1, maxLength),
    v.check(hasVisibleCharacter, "This can't be empty"),
  );
}

export const postTextSchema = createVisibleTextSchema(MAX_POST_LENGTH);
export const commentTextSchema = createVisibleTextSchema(MAX_COMMENT_LENGTH);

const photoIdsSchema = v.pipe(
  v.array(idSchema),
  v.maxLength(MAX_POST_PHOTOS, `Use at most ${MAX_POST_PHOTOS} photos`),
  v.check((photoIds) => new Set(photoIds).size === photoIds.length, 'Use each photo once'),
);

export const idempotencyKeySchema = v.pipe(
  idSchema,
  v.description('Chosen by the client. A repeat with the same key returns the first result.'),
);

/** All that a post reveals of a hand-added book. */
const sharedPrivateBookSchema = v.pick(bookSummarySchema, ['title', 'authors']);
export type SharedPrivateBook = v.InferOutput<typeof sharedPrivateBookSchema>;

const likeStateSchema = v.object({ likeCount: v.number(), isLiked: v.boolean() });
export type LikeState = v.InferOutput<typeof likeStateSchema>;

export const postSchema = v.object({
  id: v.string(),
  type: v.picklist([...POST_TYPES, 'thought']),
  /** Null for a thought that is locked for the viewer. */
  text: v.nullable(v.string()),
  /** A thought's position in its book. Null for every other type. */
  percent: v.nullable(v.number()),
  /** Clients cover the text and photos until the reader asks to see them. */
  isSpoiler: v.boolean(),
  /** A catalogue book. At most one of `book` and `privateBook` is set. */
  book: v.nullable(bookSummarySchema),
  privateBook: v.nullable(sharedPrivateBookSchema),
  /** For `getSharedRoadmap`, which decides whether the viewer may see it. */
  roadmapId: v.nullable(v.string()),
  photos: v.array(photoSchema),
  ...likeStateSchema.entries,
  commentCount: v.number(),
  /** True only in a response to the post's author. */
  hidden: v.boolean(),
  createdAt: timestampSchema,
  author: authorSchema,
});
export type Post = v.InferOutput<typeof postSchema>;

const commentSchema = v.object({
  id: v.string(),
  postId: v.string(),
  text: v.string(),
  /** True only in a response to the comment's author. */
  hidden: v.boolean(),
  createdAt: timestampSchema,
  author: authorSchema,
});
export type PostComment = v.InferOutput<typeof commentSchema>;

const newPostSchema = v.object({
  type: v.picklist(POST_TYPES),
  text: postTextSchema,
  isSpoiler: v.optional(v.boolean()),
  bookId: v.nullish(idSchema),
  /** Must be true when `bookId` is a hand-added book. */
  sharePrivateBook: v.optional(v.boolean(), false),
  /** A published roadmap, by any reader. */
  roadmapId: v.nullish(idSchema),
  photoIds: v.optional(photoIdsSchema, []),
  idempotencyKey: v.optional(idempotencyKeySchema),
});
export type NewPost = v.InferOutput<typeof newPostSchema>;

const newCommentSchema = v.object({
  postId: idSchema,
  text: commentTextSchema,
  idempotencyKey: v.optional(idempotencyKeySchema),
});
export type NewComment = v.InferOutput<typeof newCommentSchema>;

/** Published on the post's topic. A removal is a deletion or a hiding; subscribers cannot tell. */
export type PostEvent =
  | { type: 'comment.saved'; comment: PostComment }
  | { type: 'comment.removed'; commentId: string }
  /** Replaces every other event on a thought's topic. Subscribers refetch what they may read. */
  | { type: 'post.changed' }
  | { type: 'post.removed'; postId: string }
  | { type: 'post.restored'; postId: string };

export const postEndpoints = {
  listPosts: {
    summary: "List everyone's posts, or those of the reader's friends, newest first",
    method: 'GET',
    path: '/posts',
    access: 'reader',
    input: v.object({ feed: v.optional(v.picklist(FEED_NAMES), 'all'), ...pageInputEntries }),
    output: createPageSchema(postSchema),
  },
  listBookPosts: {
    summary: 'List the posts that link to a book, newest first',
    method: 'GET',
    path: '/books/:bookId/posts',
    access: 'reader',
    input: v.object({ bookId: idSchema, ...pageInputEntries }),
    output: createPageSchema(postSchema),
    errors: ['not_found'],
  },
  getPost: {
    summary: 'Get a post',
    method: 'GET',
    path: '/posts/:postId',
    access: 'reader',
    input: v.object({ postId: idSchema }),
    output: postSchema,
    errors: ['not_found'],
  },
  createPost: {
    summary: 'Create a post',
    method: 'POST',
    path: '/posts',
    access: 'reader',
    input: newPostSchema,
    output: postSchema,
    status: 201,
    errors: ['not_found', 'confirmation_required'],
  },
  deletePost: {
    summary: "Delete the reader's own post, with its photos, comments and likes",
    method: 'DELETE',
    path: '/posts/:postId',
    access: 'reader',
    input: v.object({ postId: idSchema }),
    errors: ['not_found'],
  },
  setPostLike: {
    summary: 'Like a post, or withdraw the like',
    method: 'PUT',
    path: '/posts/:postId/like',
    access: 'reader',
    input: v.object({ postId: idSchema, isLiked: v.optional(v.boolean(), true) }),
    output: likeStateSchema,
    errors: ['not_found'],
  },
  listComments: {
    summary: "List a post's comments, newest first",
    method: 'GET',
    path: '/posts/:postId/comments',
    access: 'reader',
    input: v.object({ postId: idSchema, ...pageInputEntries }),
    output: createPageSchema(commentSchema),
    errors: ['not_found', 'thought_locked'],
  },
  createComment: {
    summary: 'Comment on a post',
    method: 'POST',
    path: '/posts/:postId/comments',
    access: 'reader',
    input: newCommentSchema,
    output: commentSchema,
    status: 201,
    errors: ['not_found', 'thought_locked'],
  },
  deleteComment: {
    summary: "Delete the reader's own comment",
    method: 'DELETE',
    path: '/comments/:commentId',
    access: 'reader',
    input: v.object({ commentId: idSchema }),
    errors: ['not_found'],
  },
} satisfies Endpoints;
