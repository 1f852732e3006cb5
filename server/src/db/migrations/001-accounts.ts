import { sql, type Kysely } from 'kysely';
import { notNull, primaryKey, referenceParent, zeroByDefault } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('nickname', 'text')
    .addColumn('nicknameKey', 'text', (column) => column.unique())
    .addColumn('bio', 'text')
    .addColumn('avatarPhotoId', 'text')
    .addColumn('profileHidden', 'integer', zeroByDefault)
    .addColumn('role', 'text', (column) => column.notNull().defaultTo('reader'))
    .addColumn('timeZone', 'text', (column) => column.notNull().defaultTo('UTC'))
    .addColumn('points', 'integer', zeroByDefault)
    .addColumn('sweptLogVersion', 'bigint', zeroByDefault)
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('suspendedAt', 'bigint')
    .addColumn('deletionRequestedAt', 'bigint')
    .addColumn('postErasureMode', 'text', (column) => column.notNull().defaultTo('anonymise'))
    .execute();
  await db.schema
    .createIndex('usersAwaitingErasure')
    .on('users')
    .column('id')
    .where(sql.ref('deletionRequestedAt'), 'is not', null)
    .execute();

  await db.schema
    .createTable('authSessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('expiresAt', 'bigint', notNull)
    .execute();
  await db.schema.createIndex('authSessionsByUser').on('authSessions').column('userId').execute();

  await db.schema
    .createTable('signInCodes')
    .addColumn('emailHash', 'text', primaryKey)
    .addColumn('codeHash', 'text', notNull)
    .addColumn('attemptCount', 'integer', notNull)
    .addColumn('expiresAt', 'bigint', notNull)
    .execute();

  await db.schema
    .createTable('signInCounters')
    .addColumn('keyHash', 'text', primaryKey)
    .addColumn('requestCount', 'integer', notNull)
    .addColumn('expiresAt', 'bigint', notNull)
    .execute();
}
