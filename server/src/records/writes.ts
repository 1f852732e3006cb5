import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import {
  goalChangeSchema,
  NOTE_DEFAULTS,
  noteChangeSchema,
  type Goal,
  type Note,
} from '@reading-habit/core/log/rows';
import { parseInput } from '../http/input';
import type { Push } from '../log/push';
import { selectGoal, selectNote, toGoal, toNote } from './queries';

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
  const bookEntries = await writer.listBookEntries(current.bookId);
  if (bookEntries.length === 0) throw createNotFoundError('logged book', current.bookId);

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
