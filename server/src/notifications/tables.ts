import type { DeviceToken } from '@reading-habit/core/notifications/contract';
import type { NotificationType } from '@reading-habit/core/notifications/rules';
import type { Generated } from 'kysely';

export interface PushTicketRow {
  receiptId: string;
  token: string;
  sentAt: number;
}

export interface NotificationTables {
  /** A row holds no text. That is joined when the row is read, through the visibility filter. */
  notifications: {
    id: string;
    /** The recipient. */
    userId: string;
    actorId: string;
    type: NotificationType;
    /** A recipient has at most one notification with each non-null key. */
    deduplicationKey: string | null;
    commentId: string | null;
    isRead: Generated<0 | 1>;
    createdAt: number;
  };
  /** A token is deleted together with its auth session. */
  deviceTokens: DeviceToken & { userId: string; authSessionId: string; registeredAt: number };
  /** Accepted push messages whose receipts have not been read yet. */
  pushTickets: PushTicketRow;
}
