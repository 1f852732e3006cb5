import type { ContentKind } from '@reading-habit/core/moderation/rules';
import type { Post } from '@reading-habit/core/posts/contract';
import { messages as thoughtMessages } from '../thoughts/messages';
import { messages } from './messages';

export type PostWording = typeof thoughtMessages.wording & {
  postKind: ContentKind;
  commentKind: ContentKind;
};

/** Thoughts share the posts' components, but readers know them as thoughts with replies. */
export function getPostWording({ type }: Pick<Post, 'type'>): PostWording {
  return type === 'thought'
    ? { ...thoughtMessages.wording, postKind: 'thought', commentKind: 'reply' }
    : { ...messages, postKind: 'post', commentKind: 'comment' };
}
