import { createAuthoredContent, type AuthoredContent } from '../../support/moderation';
import { setUpTestServer } from '../../support/setUpTestServer';
import { findTablesContaining } from './storedData';

const server = setUpTestServer();
let content: AuthoredContent;

beforeEach(async () => {
  content = await createAuthoredContent(server);
  const moderator = await server.createReader({ role: 'moderator' });
  await moderator.api.suspendReader({ userId: content.author.id, reason: 'Spam' });
});

async function requestCredentials({ email }: { email: string }) {
  await server.guest.requestSignInCode({ email });
  return { email, code: server.smtp.getLatestCode(email) };
}

test('the code of a refused sign-in erases the suspended account with its posts', async () => {
  const { author, post } = content;
  const credentials = await requestCredentials(author);
  await expect(server.guest.signIn(credentials)).rejects.toMatchObject({ status: 403 });

  await server.guest.requestSuspendedDeletion(credentials);
  await server.runJobs();

  expect(await findTablesContaining(server, [author.id, author.email, post.id])).toEqual([]);
});

test('five wrong codes invalidate the right one', async () => {
  const credentials = await requestCredentials(content.author);
  const wrongCode = credentials.code === '000000' ? '111111' : '000000';

  for (const code of [...Array(5).fill(wrongCode), credentials.code]) {
    const request = server.guest.requestSuspendedDeletion({ ...credentials, code });

    await expect(request).rejects.toMatchObject({ code: 'invalid_code' });
  }
});

test('an account that is not suspended is refused', async () => {
  const request = server.guest.requestSuspendedDeletion(await requestCredentials(content.host));

  await expect(request).rejects.toMatchObject({ code: 'not_found' });
});
