import type { Db } from '../db/database';
import { postgresIndex } from './postgresIndex';
import type { SearchIndex } from './searchIndex';
import { sqliteIndex } from './sqliteIndex';

export function getSearchIndex(db: Db): SearchIndex {
  return db.engine === 'postgres' ? postgresIndex : sqliteIndex;
}
