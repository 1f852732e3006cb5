import { toSeriesKey } from '@reading-habit/core/books/text';
import Sqlite from 'better-sqlite3';
import type { Edition, Work } from './documents';
import type { DumpLine } from './dumpLine';

/** Bounds the memory of one work. */
const MAX_EDITIONS_PER_WORK = 10_000;

// The dumps do not tell a series from a publisher's imprint, but an imprint has many authors.
const MAX_SERIES_AUTHORS = 3;
const MIN_SERIES_WORKS_PER_AUTHOR = 2;

// Rows are appended and indexed afterwards: one sort on disk is far faster than random inserts.
const CREATE_TABLES = `
  pragma cache_size = -32000;
  pragma temp_store = file;
  create table works (id text, authorId text, data text);
  create table editions (workId text, isInLanguage integer, data text);
  create table authors (id text, name text);
  create table readingLog (workId text);
  create table volumes (seriesKey text, workId text);
  create table series (seriesKey text primary key);
  begin;`;

const CREATE_INDEXES = `
  commit;
  create index worksById on works (id);
  create index editionsByWork on editions (workId, isInLanguage);
  create index authorsById on authors (id);
  create index readingLogByWork on readingLog (workId);`;

const INSERT_SERIES = `
  insert into series
  select seriesKey from volumes join works on works.id = workId
  group by seriesKey
  having count(distinct authorId) between 1 and ${MAX_SERIES_AUTHORS}
    and count(distinct workId) >= ${MIN_SERIES_WORKS_PER_AUTHOR} * count(distinct authorId)`;

const SELECT_RANKED_WORKS = `
  select id, (select count(*) from readingLog where workId = id) as readerCount
  from (
    select id from works where not :isLanguageRequired
    union select workId from editions where isInLanguage or not :isLanguageRequired
  )
  order by readerCount desc, (select count(*) from editions where workId = id) desc, id`;

export interface StagedWork {
  id: string;
  /** Undefined if only editions describe the work. */
  work: Work | undefined;
  editions: Edition[];
  /** The work's lines in the reading log. */
  readerCount: number;
}

/** Joins the dumps on disk, so that memory does not grow with them. */
export class StagingDatabase {
  // With no file name, SQLite uses a temporary file that disappears even if the process is killed.
  private readonly db = new Sqlite('').exec(CREATE_TABLES);
  private readonly insertWork = this.db.prepare('insert into works values (?, ?, ?)');
  private readonly insertEdition = this.db.prepare('insert into editions values (?, ?, ?)');
  private readonly insertAuthor = this.db.prepare('insert into authors values (?, ?)');
  private readonly insertReadingLogLine = this.db.prepare('insert into readingLog values (?)');
  private readonly insertVolume = this.db.prepare('insert into volumes values (?, ?)');
  private readonly selectSeries = this.prepareLookup('select * from series where seriesKey = ?');
  private readonly selectWork = this.prepareLookup('select data from works where id = ?');
  private readonly selectAuthorName = this.prepareLookup('select name from authors where id = ?');
  private readonly selectEditions = this.prepareLookup(
    `select data from editions where workId = ? limit ${MAX_EDITIONS_PER_WORK}`,
  );

  /** An empty `languages` keeps every work. */
  constructor(private readonly languages: string[]) {}

  addLine(line: DumpLine): void {
    if (line.kind === 'work') {
      this.insertWork.run(line.id, line.work.authorIds[0] ?? null, JSON.stringify(line.work));
    }
    if (line.kind === 'author' && line.name) this.insertAuthor.run(line.id, line.name);
    if (line.kind === 'readingLog') this.insertReadingLogLine.run(line.workId);
    if (line.kind === 'edition') {
      const { id, edition } = line;
      const isInLanguage = edition.languages.some((code) => this.languages.includes(code));
      this.insertEdition.run(edition.workId ?? id, Number(isInLanguage), JSON.stringify(edition));
      if (edition.series) this.insertVolume.run(toSeriesKey(edition.series.name), edition.workId);
    }
  }

  /** Call it once, after the last line and before any read. */
  createIndexes(): void {
    this.db.exec(CREATE_INDEXES).exec(INSERT_SERIES);
  }

  /** Yields the works that have an edition in one of the languages, best known first. */
  *iterateWorks(): Generator<StagedWork> {
    const rows = this.db
      .prepare<object, { id: string; readerCount: number }>(SELECT_RANKED_WORKS)
      .iterate({ isLanguageRequired: Number(this.languages.length > 0) });
    for (const { id, readerCount } of rows) {
      const workJson = this.selectWork.get(id);
      const editions = this.selectEditions.all(id).map((json) => JSON.parse(json) as Edition);
      yield {
        id,
        readerCount,
        editions,
        work: workJson ? (JSON.parse(workJson) as Work) : undefined,
      };
    }
  }

  listAuthorNames(authorIds: string[]): string[] {
    return [...new Set(authorIds.flatMap((id) => this.selectAuthorName.get(id) ?? []))];
  }

  /** False for a publisher's imprint. */
  isSeries(name: string): boolean {
    return this.selectSeries.get(toSeriesKey(name)) !== undefined;
  }

  close(): void {
    this.db.close();
  }

  private prepareLookup(query: string): Sqlite.Statement<[string], string> {
    return this.db.prepare<[string], string>(query).pluck();
  }
}
