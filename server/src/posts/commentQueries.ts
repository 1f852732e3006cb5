import { createNotFoundError } from '@reading-habit/core/errors';
import type { Page, PageInput } from '@reading-habit/core/paging';
import type { PostComment } from '@reading-habit/core/posts/contract';
import type { SelectQueryBuilder } from 'kysely';
import { AUTHOR_COLUMNS, toAuthor, type AuthorRow } from '../accounts/authors';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import type { Schema } from '../db/schema';
import { isVisibleTo, type ViewerParams } from '../visibility/filter';
import { assertPostUnlocked, isPostVisible, type PostViewerParams } from './queries';
import type { CommentRow } from './tables';

/** The base of every query that returns comments. Their post must be visible and unlocked. */
export function selectVisibleComments(
  db: Db,
  params: ViewerParams,
): SelectQueryBuilder<Schema, 'comments', CommentRow & AuthorRow> {
  return db
    .selectFrom('comments')
    .leftJoin('users', 'users.id', 'comments.userId')
    .selectAll('comments')
    .select(AUTHOR_COLUMNS)
    .where(isVisibleTo('comments', params, 'users.id'));
}

export function toComment(row: CommentRow & AuthorRow): PostComment {
  return {
    id: row.id,
    postId: row.postId,
    text: row.text,
    hidden: row.hidden === 1,
    createdAt: row.createdAt,
    author: toAuthor(row),
  };
}

const selectCommentPage = prepareQuery((db, params: PostViewerParams & PageParams) =>
  selectVisibleComments(db, params)
    .where('comments.postId', '=', params.postId)
    .$call(limitToPage('comments.createdAt', 'comments.id', params)),
);

export async function listComments(
  db: Db,
  params: PostViewerParams,
  pageInput: PageInput,
): Promise<Page<PostComment>> {
  if (!(await isPostVisible(db, params))) throw createNotFoundError('post', params.postId);
  await assertPostUnlocked(db, params);
  const rows = await selectCommentPage(db, { ...params, ...toPageParams(pageInput) });
  return toPage(rows, pageInput, toComment);
}
