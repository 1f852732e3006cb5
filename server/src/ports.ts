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

/** What an entry point hands to the server. No port has a default. */
export interface Ports {
  clock: Clock;
  mailer: Mailer;
  recommender: Recommender;
}
