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
  /** Succeeds for a missing file too. */
  deleteFile(fileName: string): Promise<void>;
}

/** What an entry point hands to the server. No port has a default. */
export interface Ports {
  clock: Clock;
  mailer: Mailer;
  photoStore: PhotoStore;
  recommender: Recommender;
}
