import { sql, type RawBuilder } from 'kysely';
import { selectBlockFilterIds, type ViewerParams } from './readers';

/** The rows that each stored count covers. Each table has an index on its parent and `userId`. */
const COUNTED_ROWS = {
  'posts.likeCount': sql`"postLikes" as "counted" where "postId" = "posts"."id"`,
  'posts.commentCount': sql`"comments" as "counted"
    where "postId" = "posts"."id" and "counted"."hidden" = 0`,
  'roadmaps.companionCount': sql`"companions" as "counted" where "roadmapId" = "roadmaps"."id"`,
};

/**
 * A stored count, less the rows of readers across a block from the viewer. A suspended reader's
 * rows are not subtracted, because the stored count omits them already.
 */
export function selectVisibleCount(
  countColumn: keyof typeof COUNTED_ROWS,
  params: ViewerParams,
): RawBuilder<number> {
  const storedCount = sql.ref(countColumn);
  const blockedUserIds = selectBlockFilterIds(params);
  const blockedRowCount = sql`(
    select count(*) from ${COUNTED_ROWS[countColumn]}
    and "counted"."userId" in ${blockedUserIds}
    and (select "suspendedAt" from "users" where "users"."id" = "counted"."userId") is null
  )`;
  return sql<number>`${storedCount} - case
    when ${storedCount} > 0 and exists ${blockedUserIds} then ${blockedRowCount} else 0
  end`;
}
