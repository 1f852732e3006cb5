import type { Mailer } from '@reading-habit/server/ports';
import {
  createUrlSetting,
  isLoopbackUrl,
  parseSettings,
  type Environment,
} from '@reading-habit/server/settings';
import { createTransport } from 'nodemailer';
import * as v from 'valibot';

// Below the app's request timeout, so that a stalled SMTP server produces a 503.
const SMTP_TIMEOUT_MS = 8000;

const smtpSettingsSchema = v.object({
  SMTP_URL: createUrlSetting(['smtp', 'smtps']),
  MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an email address')),
});

export function createSmtpMailer(environment: Environment): Mailer {
  const settings = parseSettings(smtpSettingsSchema, environment);
  const isLoopback = isLoopbackUrl(settings.SMTP_URL);
  const transport = createTransport({
    url: settings.SMTP_URL,
    requireTLS: !isLoopback,
    // A local relay usually offers STARTTLS with a self-signed certificate.
    ignoreTLS: isLoopback,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: settings.MAIL_FROM });
    },
  };
}
