import type { Mailer } from '@reading-habit/server/ports';

/** Stand-in for SMTP: prints the subject, which holds the sign-in code. */
export const consoleMailer: Mailer = {
  async sendMail({ to, subject }) {
    console.log(`Mail to ${to}: ${subject}`);
  },
};
