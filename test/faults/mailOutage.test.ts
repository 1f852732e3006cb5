import { startSmtpListener } from '../support/smtpListener';
import { startServer } from './support/servers';
import { addCleanup } from './support/suite';

test('sign-in answers 503 while SMTP is down, and works again with no restart', async () => {
  const email = 'ada@example.test';
  const stoppedSmtp = await startSmtpListener();
  const { guest } = await startServer({ SMTP_URL: stoppedSmtp.url });
  await stoppedSmtp.close();

  const failedRequest = guest.requestSignInCode({ email });
  await expect(failedRequest).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });

  const smtp = await startSmtpListener(Number(new URL(stoppedSmtp.url).port));
  addCleanup(smtp.close);
  await guest.requestSignInCode({ email });

  expect(await guest.signIn({ email, code: smtp.getLatestCode(email) })).toHaveProperty('token');
});
