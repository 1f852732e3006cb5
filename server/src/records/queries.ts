import { goalSchema, noteSchema, type Goal, type Note } from '@reading-habit/core/log/rows';
import { prepareQuery } from '../db/preparedQuery';
import { buildAssignments, pickColumns } from '../log/queries';
import type { LogTables } from '../log/tables';

export const NOTE_COLUMNS = Object.keys(noteSchema.entries) as (keyof Note)[];
export const GOAL_COLUMNS = Object.keys(goalSchema.entries) as (keyof Goal)[];

interface RowKey {
  userId: string;
  id: string;
}

export function toNote(row: Pick<LogTables['logNotes'], keyof Note>): Note {
  return { ...row, deleted: row.deleted === 1 };
}

export function toGoal(row: Pick<LogTables['readingGoals'], keyof Goal>): Goal {
  return { ...row, deleted: row.deleted === 1 };
}

export const selectNote = prepareQuery((db, key: RowKey) =>
  db
    .selectFrom('logNotes')
    .select(NOTE_COLUMNS)
    .where('userId', '=', key.userId)
    .where('id', '=', key.id),
);

export const countBookNotes = prepareQuery((db, params: { userId: string; bookId: string }) =>
  db
    .selectFrom('logNotes')
    .select((eb) => eb.fn.countAll<number>().as('noteCount'))
    .where('userId', '=', params.userId)
    .where('bookId', '=', params.bookId)
    .where('deleted', '=', 0),
);

export const selectGoal = prepareQuery((db, key: RowKey) =>
  db
    .selectFrom('readingGoals')
    .select(GOAL_COLUMNS)
    .where('userId', '=', key.userId)
    .where('id', '=', key.id),
);

export const upsertNote = prepareQuery((db, row: LogTables['logNotes']) =>
  db
    .insertInto('logNotes')
    .values(pickColumns(row, [...NOTE_COLUMNS, 'userId', 'version']))
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet(buildAssignments(NOTE_COLUMNS)),
    ),
);

export const upsertGoal = prepareQuery((db, row: LogTables['readingGoals']) =>
  db
    .insertInto('readingGoals')
    .values(pickColumns(row, [...GOAL_COLUMNS, 'userId', 'version']))
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet(buildAssignments(GOAL_COLUMNS)),
    ),
);
