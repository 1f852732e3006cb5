import type { ApiClient } from '@reading-habit/core/client';
import type { Post } from '@reading-habit/core/posts/contract';
import type { DemoAccounts } from './accounts';
import { POSTS, type DemoThread } from './content/posts';
import { THOUGHTS } from './content/thoughts';
import { uploadDrawing } from './images/upload';
import type { Timeline } from './Timeline';

const HOURS_BETWEEN_COMMENTS = 0.2;

function scheduleThread(
  timeline: Timeline,
  accounts: DemoAccounts,
  { author, hoursAgo, likedBy = [], comments = [], reports = [] }: DemoThread,
  createPost: (api: ApiClient) => Promise<Post>,
): void {
  let postId: string;
  timeline.addHoursAgo(hoursAgo, async () => {
    postId = (await createPost(accounts.getApi(author))).id;
    for (const handle of likedBy) await accounts.getApi(handle).setPostLike({ postId });
    for (const { reporter, reason } of reports) {
      await accounts
        .getApi(reporter)
        .createReport({ targetType: 'post', targetId: postId, reason });
    }
  });

  for (const [index, comment] of comments.entries()) {
    timeline.addHoursAgo(hoursAgo - (index + 1) * HOURS_BETWEEN_COMMENTS, async () => {
      const api = accounts.getApi(comment.author);
      const { id: targetId } = await api.createComment({ postId, text: comment.text });
      for (const { reporter, reason } of comment.reports ?? []) {
        await accounts.getApi(reporter).createReport({ targetType: 'comment', targetId, reason });
      }
    });
  }
}

export function schedulePosts(timeline: Timeline, accounts: DemoAccounts): void {
  for (const post of POSTS) {
    const { type, text, bookId, isSpoiler, drawings = [] } = post;
    scheduleThread(timeline, accounts, post, async (api) => {
      const photoIds = await Promise.all(drawings.map((svg) => uploadDrawing(api, svg)));
      return api.createPost({ type, text, bookId, isSpoiler, photoIds });
    });
  }
}

export function scheduleThoughts(timeline: Timeline, accounts: DemoAccounts): void {
  for (const thought of THOUGHTS) {
    const { bookId, percent, text } = thought;
    scheduleThread(timeline, accounts, thought, (api) =>
      api.createThought({ bookId, percent, text }),
    );
  }
}
