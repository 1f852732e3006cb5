import type { postEndpoints } from '@reading-habit/core/posts/contract';
import { getVisibleBook } from '../books/queries';
import type { Handlers } from '../http/handler';
import { listComments } from './commentQueries';
import { createComment, deleteComment } from './commentWrites';
import { listBookPosts, listFeedPosts } from './feeds';
import { setPostLike } from './likes';
import { createPost, deletePost } from './postWrites';
import { getVisiblePost } from './queries';

export const postHandlers: Handlers<typeof postEndpoints> = {
  listPosts: (context, { input: { feed, ...pageInput }, viewer }) =>
    listFeedPosts(context.db, { feed, viewerId: viewer.id }, pageInput),

  async listBookPosts(context, { input: { bookId, ...pageInput }, viewer }) {
    const page = await listBookPosts(context.db, { bookId, viewerId: viewer.id }, pageInput);
    // Only an empty page can be that of an unknown book.
    if (page.items.length === 0) await getVisibleBook(context.db, bookId, viewer.id);
    return page;
  },

  getPost: (context, { input: { postId }, viewer }) =>
    getVisiblePost(context.db, { postId, viewerId: viewer.id }),

  createPost: (context, { input, viewer }) =>
    context.transaction((tx) => createPost(tx, viewer.id, input)),

  deletePost: (context, { input: { postId }, viewer }) =>
    context.transaction((tx) => deletePost(tx, viewer.id, postId)),

  setPostLike: (context, { input: { postId, isLiked }, viewer }) =>
    context.transaction((tx) => setPostLike(tx, { userId: viewer.id, postId }, isLiked)),

  listComments: (context, { input: { postId, ...pageInput }, viewer }) =>
    listComments(context.db, { postId, viewerId: viewer.id }, pageInput),

  createComment: (context, { input, viewer }) =>
    context.transaction((tx) => createComment(tx, viewer.id, input)),

  deleteComment: (context, { input: { commentId }, viewer }) =>
    context.transaction((tx) => deleteComment(tx, viewer.id, commentId)),
};
