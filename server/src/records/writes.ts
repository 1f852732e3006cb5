import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import {
  goalChangeSchema,
  NOTE_DEFAULTS,
  noteChangeSchema,
  type Goal,
  type Note,
} from '@reading-habit/core/log/rows';
import { MAX_NOTES_PER_BOOK } from '@reading-habit/core/records/fields';
import { parseInput } from '../http/input';
import type { LogWriter } from '../log/LogWriter';
import type { Push } from '../log/push';
import { countBookNotes, selectGoal, selectNote, toGoal, toNote } from './queries';

async function assertBelowNoteLimit({ tx, owner }: LogWriter, bookId: string): Promise<void> {
  const [row] = await countBookNotes(tx.db, { userId: owner.id, bookId });
  if (row && row.noteCount >= MAX_NOTES_PER_BOOK) {
    throw new ApiError('limit_exceeded', `A book can have at most ${MAX_NOTES_PER_BOOK} notes`);
  }
}

export async function applyNote({ writer, applied }: Push, row: unknown): Promise<void> {
  const change = parseInput(noteChangeSchema, row);
  const [storedRow] = await selectNote(writer.tx.db, { userId: writer.owner.id, id: change.id });
  const previous = storedRow && toNote(storedRow);
  if (previous && change.updatedAt <= previous.updatedAt) return;

  const current: Note = { ...NOTE_DEFAULTS, ...previous, ...change };
  if (previous && previous.bookId !== current.bookId) {
    throw new ApiError('invalid_input', `bookId: Expected "${previous.bookId}", as first stored`);
  }
  if (!current.text && !current.deleted) {
    throw new ApiError('invalid_input', 'text: Must not be empty unless the note is deleted');
  }
  const bookEntries = await writer.cache.listBookEntries(current.bookId);
  if (bookEntries.length === 0) throw createNotFoundError('logged book', current.bookId);

  const isAdded = !current.deleted && (!previous || previous.deleted);
  if (isAdded) await assertBelowNoteLimit(writer, current.bookId);

  await writer.writeNote(current);
  applied.notes.push({ previous, current });
}

export async function applyGoal({ writer, applied }: Push, row: unknown): Promise<void> {
  const change = parseInput(goalChangeSchema, row);
  const [storedRow] = await selectGoal(writer.tx.db, { userId: writer.owner.id, id: change.id });
  const previous = storedRow && toGoal(storedRow);
  if (previous && change.updatedAt <= previous.updatedAt) return;

  const current: Goal = { deleted: false, ...previous, ...change };
  await writer.writeGoal(current);
  applied.goals.push({ previous, current });
}
