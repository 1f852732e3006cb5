import type { SharedPrivateBook } from '@reading-habit/core/posts/contract';
import { setPostHidden } from '../../posts/postWrites';
import { isPostVisible, parsePostPhotos } from '../../posts/queries';
import type { TargetAdapter } from './adapter';

export const postTarget: TargetAdapter = {
  async findContent(db, postId) {
    const post = await db
      .selectFrom('posts')
      .leftJoin('books', 'books.id', 'posts.bookId')
      .select(['posts.userId', 'posts.text', 'posts.photos', 'posts.privateBook', 'books.title'])
      .select('posts.type')
      .where('posts.id', '=', postId)
      .executeTakeFirst();
    if (!post) return undefined;

    const book = post.privateBook ? (JSON.parse(post.privateBook) as SharedPrivateBook) : post;
    const photos = parsePostPhotos(post).map(({ id, width, height }) => ({ id, width, height }));
    return {
      authorId: post.userId,
      kind: post.type === 'thought' ? 'thought' : 'post',
      context: book.title,
      snapshot: { text: post.text, rating: null, photos },
    };
  },

  isVisible: (db, postId, viewerId) => isPostVisible(db, { postId, viewerId }),

  listByAuthor: (db, userId) =>
    db.selectFrom('posts').select('id').where('userId', '=', userId).execute(),

  setHidden: setPostHidden,
};
