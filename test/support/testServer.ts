import { randomBytes } from 'node:crypto';
import type { Role } from '@reading-habit/core/accounts/contract';
import { createProductionPorts } from '@reading-habit/production/ports';
import { setUserRole } from '@reading-habit/server/accounts/queries';
import { issueSignInCode } from '@reading-habit/server/auth/signInCodes';
import { parseConfig } from '@reading-habit/server/config';
import type { WebApp } from '@reading-habit/server/http/app';
import { runAllJobs } from '@reading-habit/server/jobs/scheduler';
import type { Ports } from '@reading-habit/server/ports';
import { startServer, type RunningServer } from '@reading-habit/server/server';
import type { Environment } from '@reading-habit/server/settings';
import { createCheckedClient } from './checkedClient';
import { startSmtpListener } from './smtpListener';
import { createStorageFromTemplate } from './templateDatabase';
import { TestClock } from './testClock';
import { createTestStorage } from './testStorage';

export const TEST_SETTINGS = {
  PORT: '0',
  SESSION_SECRET: 'a-session-secret-used-only-by-tests',
  MAIL_FROM: 'Reading Habit <no-reply@example.test>',
  RATE_LIMIT_FACTOR: '1000',
  LOG_LEVEL: 'error',
};

export interface TestServerOptions {
  settings?: Environment;
  ports?: Partial<Ports>;
  webApp?: WebApp;
}

export interface ReaderOptions {
  email?: string;
  nickname?: string;
  role?: Role;
  timeZone?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestReader = Awaited<ReturnType<typeof createReader>>;

/** Signs in through the API, skipping only the mail, whose SMTP handshake takes 100 ms. */
async function signIn({ url, context }: RunningServer, email: string) {
  const { sessionSecret } = context.config;
  const code = await context.transaction((tx) => issueSignInCode(tx, sessionSecret, email));
  const { token } = await createCheckedClient({ baseUrl: url }).signIn({ email, code });
  return { token, api: createCheckedClient({ baseUrl: url, getToken: () => token }) };
}

async function createReader(server: RunningServer, options: ReaderOptions = {}) {
  const uniqueName = `reader_${randomBytes(5).toString('hex')}`;
  const { email = `${uniqueName}@example.test`, nickname = uniqueName, role, timeZone } = options;
  const { token, api } = await signIn(server, email);
  const { id } = await api.updateAccount({ nickname, timeZone });
  if (role) await server.context.transaction((tx) => setUserRole(tx, email, role));
  return { id, email, nickname, token, api };
}

/** Starts the real server with its production ports on a new database, under a test clock. */
export async function startTestServer(options: TestServerOptions = {}) {
  const storage = options.settings?.CATALOGUE_FILE
    ? await createTestStorage()
    : await createStorageFromTemplate();
  const smtp = await startSmtpListener();
  const clock = new TestClock();
  const settings = {
    ...TEST_SETTINGS,
    ...storage.settings,
    SMTP_URL: smtp.url,
    ...options.settings,
  };
  const config = parseConfig(settings);
  const ports = { ...createProductionPorts(config, settings), clock, ...options.ports };
  const server = await startServer(config, ports, options.webApp);

  return {
    url: server.url,
    context: server.context,
    settings,
    clock,
    smtp,
    guest: createCheckedClient({ baseUrl: server.url }),
    /** Creates an account that has completed profile set-up. */
    createReader: (readerOptions?: ReaderOptions) => createReader(server, readerOptions),
    /** Opens a new session, as another device would. */
    signIn: (email: string) => signIn(server, email),
    runJobs: () => runAllJobs(server.context),
    async close() {
      await server.close();
      await smtp.close();
      await storage.remove();
    },
  };
}
