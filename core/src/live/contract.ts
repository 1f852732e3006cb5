import * as v from 'valibot';
import type { ChallengeEvent } from '../challenges/contract';
import type { ErrorBody } from '../errors';
import { MAX_ID_LENGTH } from '../limits';
import type { LogEvent } from '../log/contract';
import type { NotificationEvent } from '../notifications/contract';
import type { PostEvent } from '../posts/contract';
import type { ReminderEvent } from '../reminders/contract';
import type { ReviewEvent } from '../reviews/contract';
import type { RewardEvent } from '../rewards/contract';
import type { ThoughtEvent } from '../thoughts/contract';

export const LIVE_PATH = '/live';

export const LIVE_LIMITS = {
  maxMessageBytes: 2048,
  maxMessagesPerMinute: 300,
  maxTopicsPerSocket: 50,
  maxConnectsPerMinute: 120,
} as const;

/** WebSocket close code for an invalid or revoked token. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Every event that the server publishes. */
export type LiveEvent =
  | ChallengeEvent
  | LogEvent
  | NotificationEvent
  | PostEvent
  | ReminderEvent
  | ReviewEvent
  | RewardEvent
  | ThoughtEvent;

/** Who may subscribe to each kind of topic. A socket joins its own `user` topic on authentication. */
export const TOPIC_ACCESS = {
  book: 'guest',
  post: 'reader',
  thoughts: 'reader',
  user: 'owner',
} as const satisfies Record<string, TopicAccess>;

export type TopicAccess = 'guest' | 'reader' | 'owner';
export type TopicKind = keyof typeof TOPIC_ACCESS;
export type Topic = `${TopicKind}:${string}`;

const TOPIC_KINDS = Object.keys(TOPIC_ACCESS);
const MAX_TOPIC_LENGTH = MAX_ID_LENGTH + 32;

export function getTopicKind(topic: Topic): TopicKind {
  return topic.slice(0, topic.indexOf(':')) as TopicKind;
}

const topicSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_TOPIC_LENGTH),
  v.regex(
    new RegExp(`^(${TOPIC_KINDS.join('|')}):.+$`),
    `Expected "<kind>:<id>", where kind is one of ${TOPIC_KINDS.join(', ')}`,
  ),
  v.transform((topic) => topic as Topic),
);

export const clientMessageSchema = v.variant('type', [
  v.object({ type: v.literal('authenticate'), token: v.string() }),
  v.object({ type: v.literal('subscribe'), topic: topicSchema }),
  v.object({ type: v.literal('unsubscribe'), topic: topicSchema }),
  v.object({ type: v.literal('ping') }),
]);
export type ClientMessage = v.InferOutput<typeof clientMessageSchema>;

export type ServerMessage =
  | (LiveEvent & { topic: Topic })
  | { type: 'subscribed'; topic: Topic }
  | { type: 'pong' }
  | ({ type: 'error' } & ErrorBody);
