import type { BookSummary } from '@reading-habit/core/books/contract';
import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import type { Photo } from '@reading-habit/core/photos/contract';
import type { Post, SharedPrivateBook } from '@reading-habit/core/posts/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { AUTHOR_COLUMNS, toAuthor, type AuthorRow } from '../accounts/authors';
import { findVisibleBooks } from '../books/queries';
import type { Db } from '../db/database';
import { prepareQuery } from '../db/preparedQuery';
import type { Schema } from '../db/schema';
import { toPhoto } from '../photos/queries';
import { selectVisibleCount } from '../visibility/counts';
import { isUnlockedFor, isVisibleTo, type ViewerParams } from '../visibility/filter';
import type { PostRow } from './tables';

export type PostViewerParams = ViewerParams & { postId: string };

/** `text` and the counts are as the viewer sees them. */
export type VisiblePostRow = Omit<PostRow, 'userId' | 'idempotencyKey' | 'text'> &
  AuthorRow & { text: string | null; isLiked: 0 | 1 };

const STORED_COLUMNS = [
  'posts.id',
  'posts.type',
  'posts.bookId',
  'posts.percent',
  'posts.isSpoiler',
  'posts.hidden',
  'posts.createdAt',
  'posts.roadmapId',
  'posts.privateBook',
  'posts.photos',
] as const;

function selectIsLiked({ viewerId }: ViewerParams): RawBuilder<0 | 1> {
  return sql`case when "posts"."likeCount" = 0 then 0 else (
    select count(*) from "postLikes"
    where "postId" = "posts"."id" and "postLikes"."userId" = ${viewerId}
  ) end`;
}

/** The stored count omits hidden comments, but the viewer still sees their own. */
function selectCommentCount(params: ViewerParams): RawBuilder<number> {
  return sql`${selectVisibleCount('posts.commentCount', params)} + (
    select count(*) from "comments"
    where "postId" = "posts"."id" and "comments"."userId" = ${params.viewerId}
      and "comments"."hidden" = 1
  )`;
}

/** The base of every query that returns posts to a client. */
export function selectVisiblePosts(
  db: Db,
  params: ViewerParams,
): SelectQueryBuilder<Schema, 'posts', VisiblePostRow> {
  return db
    .selectFrom('posts')
    .leftJoin('users', 'users.id', 'posts.userId')
    .select([...STORED_COLUMNS, ...AUTHOR_COLUMNS])
    .select((eb) => [
      eb.case().when(isUnlockedFor(params)).then(eb.ref('posts.text')).end().as('text'),
      selectIsLiked(params).as('isLiked'),
      selectVisibleCount('posts.likeCount', params).as('likeCount'),
      selectCommentCount(params).as('commentCount'),
    ])
    .where(isVisibleTo('posts', params, 'users.id'));
}

export function parsePostPhotos({ photos }: Pick<PostRow, 'photos'>): Photo[] {
  return photos ? (JSON.parse(photos) as Photo[]).map(toPhoto) : [];
}

export function findLinkedBooks(db: Db, rows: VisiblePostRow[]): Promise<Map<string, BookSummary>> {
  const bookIds = rows.flatMap(({ bookId }) => bookId ?? []);
  return findVisibleBooks(db, bookIds, null);
}

export function toPost(row: VisiblePostRow, booksById: Map<string, BookSummary>): Post {
  const author = toAuthor(row);
  const arePhotosServed = row.hidden === 0 && author.id !== null;
  return {
    id: row.id,
    type: row.type,
    text: row.text,
    percent: row.percent,
    isSpoiler: row.isSpoiler === 1,
    book: row.bookId ? (booksById.get(row.bookId) ?? null) : null,
    privateBook: row.privateBook ? (JSON.parse(row.privateBook) as SharedPrivateBook) : null,
    roadmapId: author.id === null ? null : row.roadmapId,
    photos: arePhotosServed ? parsePostPhotos(row) : [],
    likeCount: row.likeCount,
    isLiked: row.isLiked === 1,
    commentCount: row.commentCount,
    hidden: row.hidden === 1,
    createdAt: row.createdAt,
    author,
  };
}

const selectPost = prepareQuery((db, params: PostViewerParams) =>
  selectVisiblePosts(db, params).where('posts.id', '=', params.postId),
);

const selectPostId = prepareQuery((db, params: PostViewerParams) =>
  db
    .selectFrom('posts')
    .select('id')
    .where('id', '=', params.postId)
    .where(isVisibleTo('posts', params)),
);

const selectUnlockedPostId = prepareQuery((db, params: PostViewerParams) =>
  db.selectFrom('posts').select('id').where('id', '=', params.postId).where(isUnlockedFor(params)),
);

export async function findVisiblePost(db: Db, params: PostViewerParams): Promise<Post | undefined> {
  const [row] = await selectPost(db, params);
  return row && toPost(row, await findLinkedBooks(db, [row]));
}

/** Throws `not_found` unless the viewer may see the post. */
export async function getVisiblePost(db: Db, params: PostViewerParams): Promise<Post> {
  const post = await findVisiblePost(db, params);
  if (!post) throw createNotFoundError('post', params.postId);
  return post;
}

/** Throws `thought_locked` for a thought whose text the viewer may not read. */
export async function assertPostUnlocked(db: Db, params: PostViewerParams): Promise<void> {
  if ((await selectUnlockedPostId(db, params)).length > 0) return;
  const message = `Thought "${params.postId}" is beyond this account's progress: reveal it first`;
  throw new ApiError('thought_locked', message);
}

export async function isPostVisible(db: Db, params: PostViewerParams): Promise<boolean> {
  return (await selectPostId(db, params)).length > 0;
}
