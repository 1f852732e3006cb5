import type { PushMessage } from '@reading-habit/core/notifications/contract';
import type { Recommender } from './recommender';

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail server accepted the message. */
  sendMail(message: MailMessage): Promise<void>;
}

/** Holds photo files. The server generates every `fileName`, which has no directory part. */
export interface PhotoStore {
  /** Resolves once the file is durable. */
  writeFile(fileName: string, content: Buffer): Promise<void>;
  /** Resolves to null for a missing file. */
  readFile(fileName: string): Promise<Buffer | null>;
  /** Also deletes what an interrupted write of the file left. Succeeds for a missing file too. */
  deleteFile(fileName: string): Promise<void>;
  /** Deletes what any interrupted write left. Absent if the store's writes leave nothing. */
  deleteAbandonedFiles?(): Promise<void>;
}

/** `unregistered` means that the device token will never work again. */
export type PushFailure = { status: 'unregistered' } | { status: 'failed'; errorCode: string };

/** The service's immediate answer to the message for `token`. */
export type PushTicket = { token: string } & (
  { status: 'accepted'; receiptId: string } | PushFailure
);

/** The later outcome of an accepted message. */
export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface Push {
  /** Resolves to one ticket for each message, in any order. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Resolves to the receipts by id. One that is not ready yet is absent. */
  getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>>;
}

/** What an entry point hands to the server. No port has a default. */
export interface Ports {
  clock: Clock;
  mailer: Mailer;
  photoStore: PhotoStore;
  /** With null, notifications reach the activity list alone. */
  push: Push | null;
  recommender: Recommender;
}
