import type { readerSuggestionEndpoints } from '@reading-habit/core/readerSuggestions/contract';
import {
  MAX_READER_SUGGESTIONS,
  SUGGESTION_REASON_TYPES,
} from '@reading-habit/core/readerSuggestions/rules';
import { queryInChunks } from '../db/chunks';
import type { Db } from '../db/database';
import type { Handlers } from '../http/handler';
import { loadAuthors } from '../readers/summaries';
import { isProfileVisibleTo } from '../visibility/readers';
import { findMatches, type Match } from './matches';

/** Keeps each reader's strongest match, strongest first. */
function rankMatches(matches: Match[]): Match[] {
  const getRank = ({ reason }: Match): number => SUGGESTION_REASON_TYPES.indexOf(reason.type);
  const matchesByUserId = new Map<string, Match>();
  for (const match of [...matches].sort((a, b) => getRank(a) - getRank(b))) {
    if (!matchesByUserId.has(match.userId)) matchesByUserId.set(match.userId, match);
  }
  return [...matchesByUserId.values()];
}

/** Keeps the other readers whose profile the viewer may see, and whom they do not follow yet. */
async function filterFollowableMatches(
  db: Db,
  viewerId: string,
  matches: Match[],
): Promise<Match[]> {
  const followedIds = db.selectFrom('follows').select('followeeId').where('userId', '=', viewerId);
  const userIds = matches.map(({ userId }) => userId);
  const rows = await queryInChunks(userIds, (chunk) =>
    db
      .selectFrom('users')
      .select('id')
      .where('id', 'in', chunk)
      .where('id', '!=', viewerId)
      .where('id', 'not in', followedIds)
      .where(isProfileVisibleTo('users.id', { viewerId }))
      .execute(),
  );
  const followableIds = new Set(rows.map(({ id }) => id));
  return matches.filter(({ userId }) => followableIds.has(userId));
}

export const readerSuggestionHandlers: Handlers<typeof readerSuggestionEndpoints> = {
  async suggestReaders({ db }, { viewer }) {
    const rankedMatches = rankMatches(await findMatches(db, viewer.id));
    const followableMatches = await filterFollowableMatches(db, viewer.id, rankedMatches);
    const matches = followableMatches.slice(0, MAX_READER_SUGGESTIONS);
    const userIds = matches.map(({ userId }) => userId);
    const getAuthor = await loadAuthors(db, userIds);
    return {
      suggestions: matches.map(({ userId, reason }) => ({ reader: getAuthor(userId), reason })),
    };
  },
};
