import { selectVisibleComments } from '../../posts/commentQueries';
import { setCommentHidden } from '../../posts/commentWrites';
import { isPostVisible } from '../../posts/queries';
import type { TargetAdapter } from './adapter';

export const commentTarget: TargetAdapter = {
  async findContent(db, commentId) {
    const comment = await db
      .selectFrom('comments')
      .leftJoin('posts', 'posts.id', 'comments.postId')
      .select([
        'comments.userId',
        'comments.text',
        'posts.text as postText',
        'posts.type as postType',
      ])
      .where('comments.id', '=', commentId)
      .executeTakeFirst();
    if (!comment) return undefined;
    return {
      authorId: comment.userId,
      kind: comment.postType === 'thought' ? 'reply' : 'comment',
      context: comment.postText,
      snapshot: { text: comment.text, rating: null, photos: [] },
    };
  },

  async isVisible(db, commentId, viewerId) {
    const comment = await selectVisibleComments(db, { viewerId })
      .where('comments.id', '=', commentId)
      .executeTakeFirst();
    return comment !== undefined && isPostVisible(db, { postId: comment.postId, viewerId });
  },

  listByAuthor: (db, userId) =>
    db.selectFrom('comments').select('id').where('userId', '=', userId).execute(),

  setHidden: setCommentHidden,
};
