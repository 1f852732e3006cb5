import type { Note } from '@reading-habit/core/log/rows';
import { v4 as createUuid } from 'uuid';
import type { LogReplica } from '../log/sync/LogReplica';
import type { Mutation } from '../log/sync/RevisionedRecords';

export type NoteFields = Pick<Note, 'type' | 'text' | 'page'>;

/** The edits of notes and goals, with the guarantees of `LogStore`, which also reads them. */
export class RecordEditor {
  constructor(
    private readonly replica: LogReplica,
    private readonly commitEdit: (prepare: () => Mutation[]) => Promise<void>,
  ) {}

  addNote(bookId: string, fields: NoteFields): Promise<void> {
    const createdAt = this.replica.getTime();
    return this.commitEdit(() =>
      this.prepareNote({ ...fields, id: createUuid(), bookId, createdAt, deleted: false }),
    );
  }

  updateNote(note: Note, fields: NoteFields): Promise<void> {
    return this.commitEdit(() => this.prepareNote({ ...note, ...fields }));
  }

  deleteNote(note: Note): Promise<void> {
    return this.commitEdit(() => this.prepareNoteDeletion(note));
  }

  prepareNoteDeletion(note: Note): Mutation[] {
    return this.prepareNote({ ...note, text: '', deleted: true });
  }

  /** A `bookCount` of null removes the year's goal. */
  setGoal(year: number, bookCount: number | null): Promise<void> {
    const goal = { id: String(year), bookCount: bookCount ?? 1, deleted: bookCount === null };
    return this.commitEdit(() =>
      this.replica.tables.goals.prepareEdit(goal, this.replica.getTime()),
    );
  }

  private prepareNote(note: Omit<Note, 'updatedAt'>): Mutation[] {
    return this.replica.tables.notes.prepareEdit(note, this.replica.getTime());
  }
}
