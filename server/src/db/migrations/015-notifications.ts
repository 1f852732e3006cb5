import type { Kysely } from 'kysely';
import { notNull, primaryKey, referenceParent, zeroByDefault } from './columns';

const INDEXES = [
  { name: 'notificationsByUser', table: 'notifications', columns: ['userId', 'createdAt', 'id'] },
  {
    name: 'notificationsByReadState',
    table: 'notifications',
    columns: ['userId', 'isRead', 'createdAt'],
  },
  { name: 'notificationsByActor', table: 'notifications', columns: ['actorId'] },
  { name: 'notificationsByComment', table: 'notifications', columns: ['commentId'] },
  { name: 'notificationsByTime', table: 'notifications', columns: ['createdAt'] },
  { name: 'deviceTokensByUser', table: 'deviceTokens', columns: ['userId', 'registeredAt'] },
  { name: 'pushTicketsByToken', table: 'pushTickets', columns: ['token'] },
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('notifications')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('actorId', 'text', referenceParent('users.id'))
    .addColumn('type', 'text', notNull)
    .addColumn('deduplicationKey', 'text')
    .addColumn('commentId', 'text', (column) =>
      column.references('comments.id').onDelete('cascade'),
    )
    .addColumn('isRead', 'integer', zeroByDefault)
    .addColumn('createdAt', 'bigint', notNull)
    .addUniqueConstraint('notificationsDeduplicationKey', ['userId', 'deduplicationKey'])
    .execute();

  await db.schema
    .createTable('deviceTokens')
    .addColumn('token', 'text', primaryKey)
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('authSessionId', 'text', referenceParent('authSessions.id'))
    .addColumn('platform', 'text', notNull)
    .addColumn('registeredAt', 'bigint', notNull)
    .addUniqueConstraint('deviceTokensBySession', ['authSessionId'])
    .execute();

  await db.schema
    .createTable('pushTickets')
    .addColumn('receiptId', 'text', primaryKey)
    .addColumn('token', 'text', referenceParent('deviceTokens.token'))
    .addColumn('sentAt', 'bigint', notNull)
    .execute();

  for (const { name, table, columns } of INDEXES) {
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
}
