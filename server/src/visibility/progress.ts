import { sql, type Expression, type RawBuilder } from 'kysely';
import type { ViewerParams } from './readers';

/** A scalar subquery: the viewer's furthest percent over all their reads of a book, or else 0. */
export function selectReachedPercent(
  bookId: Expression<string>,
  { viewerId }: ViewerParams,
): RawBuilder<number> {
  return sql<number>`(
    select coalesce(max(case "entry"."status" when 'finished' then 100 else "entry"."percent" end), 0)
    from "logEntries" as "entry"
    where "entry"."bookId" = ${bookId} and "entry"."userId" = ${viewerId} and "entry"."deleted" = 0
  )`;
}

/** A predicate on `posts`. False for a thought that the viewer did not write, reach or reveal. */
export function isUnlockedFor(params: ViewerParams): RawBuilder<boolean> {
  return sql<boolean>`(
    "posts"."percent" is null
    or "posts"."userId" = ${params.viewerId}
    or "posts"."percent" <= ${selectReachedPercent(sql.ref('posts.bookId'), params)}
    or exists (
      select 1 from "thoughtReveals" as "reveal"
      where "reveal"."userId" = ${params.viewerId} and "reveal"."postId" = "posts"."id"
    )
  )`;
}
