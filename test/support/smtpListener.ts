import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { MailMessage } from '@reading-habit/server/ports';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on loopback that keeps the messages it receives. */
export async function startSmtpListener(port = 0) {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.push({ to: address, subject, text });
        }
        callback();
      }, callback);
    },
  });
  const netServer = smtpServer.listen(port, '127.0.0.1');
  await once(netServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(netServer.address() as AddressInfo).port}`,
    messages,
    getLatestCode(email: string) {
      const code = messages.findLast(({ to }) => to === email)?.subject.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No sign-in code was mailed to ${email}`);
      return code;
    },
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
