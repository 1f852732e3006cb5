import { createLogger } from '@reading-habit/server/logger';
import { sql } from 'kysely';
import { openTestSocket } from '../support/testSocket';
import { startServerProcess } from './support/processes';
import { createStorage, startServer } from './support/servers';
import { describeOnPostgres } from './support/suite';

function formatLogLine(error: unknown) {
  const lines: string[] = [];
  createLogger('error', { write: (line) => lines.push(line) }).error({ err: error }, 'Failed');
  return lines.join('');
}

test.each([
  ['an email address', "o'hara+books@example.test"],
  ['a sign-in code', '493817'],
  ['a bearer token', 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl'],
  ['a push token', 'PushToken[xQ3v9LmA]'],
])("%s is removed from an error's message, stack, fields and causes", (_name, secret) => {
  const cause = Object.assign(new Error(`Rejected <${secret}>`), { rejected: [secret] });
  const error = new AggregateError([new Error('Wrapped', { cause })], `Failed for ${secret}`);

  const { err } = JSON.parse(formatLogLine(error));

  expect(JSON.stringify(err)).not.toContain(secret);
  expect(err.causes[0].causes[0]).toMatchObject({
    message: 'Rejected <[redacted]>',
    stack: expect.arrayContaining([expect.stringContaining('logs.test.ts')]),
  });
});

describeOnPostgres('on PostgreSQL', () => {
  test('a value that the database quotes in its message is removed', async () => {
    const { context } = await startServer(await createStorage('postgres'));
    const query = sql`select ${'a "private" note'}::integer`;

    const line = await query.execute(context.db).catch(formatLogLine);

    expect(line).toContain('"code":"22P02"');
    expect(line).not.toMatch(/private\W+note/);
  });

  test("the server's output is JSON with no code, token or email, on error paths too", async () => {
    const storage = await createStorage('postgres');
    const server = await startServerProcess(storage);
    const { email, code, token, api } = await server.createReader('ada');
    // The error of a failed check quotes the whole row, which holds the email.
    const { context } = await startServer(storage);
    await context.transaction(({ db }) =>
      sql`alter table users add check (bio <> 'Rejected')`.execute(db),
    );
    await server.smtp.close();

    await openTestSocket(server.url, { token });
    await Promise.allSettled([
      api.updateAccount({ bio: 'Rejected' }),
      api.searchBooks({ q: email }),
      server.guest.requestSignInCode({ email }),
      server.guest.signIn({ email, code }),
      fetch(`${server.url}/session`, { method: 'POST', body: `{${email} ${code}` }),
      fetch(`${server.url}/unknown/${token}`),
    ]);
    await server.stopProcess('SIGTERM');

    const output = server.readOutput();
    const records = output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(records.map(({ err }) => err?.code)).toContain('23514');
    expect(records.map(({ msg }) => msg)).toContain('sendMail failed');
    expect(output).not.toContain(email);
    expect(output).not.toContain(token);
    expect(output).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});
