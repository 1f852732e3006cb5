import type { LocalDate } from '@reading-habit/core/dates';
import { SESSION_DEFAULTS, type LogEntry, type ReadingSession } from '@reading-habit/core/log/rows';
import { isSessionEligible } from '@reading-habit/core/log/rules';
import type { DeviceClock } from '../../../services/device';
import type { LogReplica } from '../sync/LogReplica';
import type { Mutation } from '../sync/RevisionedRecords';

export interface SessionFields extends Pick<ReadingSession, 'date' | 'minutes' | 'pagesRead'> {
  note?: string | null;
}

type RecordingFields = Pick<ReadingSession, 'createdAt' | 'timeZone' | 'isEligible'>;

/** Prepares the edits of sessions, for `LogStore` to commit. */
export class SessionEdits {
  constructor(
    private readonly replica: LogReplica,
    private readonly clock: DeviceClock,
    private readonly accountCreatedAt: number,
  ) {}

  /** Returns the fields of a session on `date` that is recorded now. */
  getRecordingFields(date: LocalDate): RecordingFields {
    const createdAt = this.replica.getTime();
    const timeZone = this.clock.getTimeZone();
    const isEligible = isSessionEligible({ date, createdAt, timeZone }, this.accountCreatedAt);
    return { createdAt, timeZone, isEligible };
  }

  prepareCreation(id: string, entry: LogEntry, fields: SessionFields): Mutation[] {
    return this.prepareSession({
      ...SESSION_DEFAULTS,
      ...fields,
      ...this.getRecordingFields(fields.date),
      id,
      entryId: entry.id,
      startId: entry.startId,
    });
  }

  /** A changed date counts as recorded now, so it earns only what a new session would. */
  prepareUpdate(previous: ReadingSession, fields: Partial<SessionFields>): Mutation[] {
    const session = { ...previous, ...fields };
    if (session.date === previous.date) return this.prepareSession(session);
    return this.prepareSession({ ...session, ...this.getRecordingFields(session.date) });
  }

  prepareDeletion(session: ReadingSession): Mutation[] {
    return this.prepareSession({ ...session, note: null, deleted: true });
  }

  private prepareSession(session: Omit<ReadingSession, 'updatedAt'>): Mutation[] {
    return this.replica.tables.sessions.prepareEdit(session, this.replica.getTime());
  }
}
