import { DAY_MS, HOUR_MS, MINUTE_MS } from '@reading-habit/core/dates';
import { createCheckedClient } from '../support/checkedClient';
import { setUpTestServer } from '../support/setUpTestServer';
import type { TestServer } from '../support/testServer';

type Client = Pick<TestServer, 'guest' | 'smtp'> & { deviceKey?: string };

const server = setUpTestServer();

async function requestCode(email: string, { guest, smtp, deviceKey }: Client = server) {
  await guest.requestSignInCode({ email, deviceKey });
  const code = smtp.getLatestCode(email);
  return {
    valid: { email, deviceKey, code },
    invalid: { email, deviceKey, code: code === '000000' ? '111111' : '000000' },
  };
}

async function failSignIn(credentials, attemptCount: number, { guest }: Client = server) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await expect(guest.signIn(credentials)).rejects.toMatchObject({ code: 'invalid_code' });
  }
}

describe('sign-in codes', () => {
  test('a mailed code gives a token that carries sub and email', async () => {
    const { valid } = await requestCode('ada@example.test');
    const { token } = await server.guest.signIn(valid);

    const api = createCheckedClient({ baseUrl: server.url, getToken: () => token });
    const claims = JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
    expect(claims).toMatchObject({ sub: (await api.getAccount()).id, email: 'ada@example.test' });
  });

  test('an address is trimmed and compared without case', async () => {
    const reader = await server.createReader({ email: 'grace@example.test' });
    const { valid } = await requestCode(reader.email);

    const { token } = await server.guest.signIn({ ...valid, email: ' Grace@Example.TEST ' });

    expect(server.context.tokenCodec.verify(token)?.sub).toBe(reader.id);
  });

  test('the database holds neither the code nor the address', async () => {
    const { valid } = await requestCode('hashed@example.test');

    const rows = await server.context.db.selectFrom('signInCodes').selectAll().execute();

    const storedValues = rows.flatMap(Object.values);
    expect(storedValues).not.toContain(valid.code);
    expect(storedValues).not.toContain(valid.email);
  });

  test('a code works once, even for concurrent requests', async () => {
    const { valid } = await requestCode('once@example.test');

    const results = await Promise.allSettled([1, 2, 3, 4].map(() => server.guest.signIn(valid)));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('a code expires after ten minutes', async () => {
    const { valid } = await requestCode('late@example.test');
    server.clock.advanceBy(10 * MINUTE_MS);

    await expect(server.guest.signIn(valid)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('the fifth attempt can still succeed', async () => {
    const { valid, invalid } = await requestCode('fifth@example.test');
    await failSignIn(invalid, 4);

    await expect(server.guest.signIn(valid)).resolves.toHaveProperty('token');
  });

  test('five failed attempts invalidate the code, whatever RATE_LIMIT_FACTOR is', async () => {
    const { valid, invalid } = await requestCode('sixth@example.test');
    await Promise.all([1, 2, 3, 4, 5].map(() => failSignIn(invalid, 1)));

    await expect(server.guest.signIn(valid)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('the error is the same for an address with and without an account', async () => {
    const reader = await server.createReader();
    const getErrorBody = (email) =>
      server.guest.signIn({ email, code: '123456' }).catch((error) => error.toBody());

    expect(await getErrorBody(reader.email)).toEqual(await getErrorBody('nobody@example.test'));
  });
});

describe('sessions', () => {
  test('sign-out revokes only its own token', async () => {
    const phone = await server.createReader();
    const tablet = await server.signIn(phone.email);

    await phone.api.signOut();

    await expect(phone.api.getAccount()).rejects.toMatchObject({ status: 401 });
    await expect(tablet.api.getAccount()).resolves.toMatchObject({ id: phone.id });
  });

  test('sign-out everywhere revokes the other tokens too', async () => {
    const phone = await server.createReader();
    const tablet = await server.signIn(phone.email);

    await phone.api.signOut({ everywhere: true });

    await expect(tablet.api.getAccount()).rejects.toMatchObject({ status: 401 });
  });

  test('a token expires after 400 days', async () => {
    const reader = await server.createReader();
    server.clock.advanceBy(400 * DAY_MS);

    await expect(reader.api.getAccount()).rejects.toMatchObject({ status: 401 });
  });
});

describe('default sign-in limits', () => {
  const limitedServer = setUpTestServer({ settings: { RATE_LIMIT_FACTOR: '1', TRUST_PROXY: '1' } });
  beforeEach(() => limitedServer.clock.advanceBy(DAY_MS));

  function createClient(clientAddress: string): Client {
    const guest = createCheckedClient({
      baseUrl: limitedServer.url,
      fetch: (url, init) =>
        fetch(url, { ...init, headers: { ...init.headers, 'X-Forwarded-For': clientAddress } }),
    });
    return { guest, smtp: limitedServer.smtp };
  }

  async function exhaustCodes(email: string, codeCount: number, client: Client) {
    for (let codeIndex = 0; codeIndex < codeCount; codeIndex++) {
      await failSignIn((await requestCode(email, client)).invalid, 5, client);
    }
  }

  async function signIn(email: string, client: Client) {
    return client.guest.signIn((await requestCode(email, client)).valid);
  }

  async function exhaustCodeRequests(email: string) {
    for (let index = 1; index <= 10; index++) {
      await requestCode(email, createClient(`192.0.2.${index}`));
    }
  }

  async function exhaustAttempts(email: string) {
    await exhaustCodes(email, 3, createClient('192.0.2.1'));
    await exhaustCodes(email, 2, createClient('192.0.2.2'));
  }

  test('a client gets eight codes an hour for one address', async () => {
    const email = 'flooded@example.test';
    await Promise.all(Array.from({ length: 8 }, () => requestCode(email, limitedServer)));

    await expect(requestCode(email, limitedServer)).rejects.toMatchObject({ status: 429 });
    limitedServer.clock.advanceBy(HOUR_MS);
    await expect(requestCode(email, limitedServer)).resolves.toHaveProperty('valid');
  });

  test('an address gets ten codes an hour across all new devices', async () => {
    const email = 'flooded@example.test';
    await exhaustCodeRequests(email);

    await expect(requestCode(email, limitedServer)).rejects.toMatchObject({ status: 429 });
  });

  test('new codes give a client no more than 20 attempts a day on one address', async () => {
    const email = 'guessed@example.test';
    await exhaustCodes(email, 4, limitedServer);

    await expect(signIn(email, limitedServer)).rejects.toMatchObject({ status: 429 });
  });

  test('new codes give an address no more than 25 attempts a day across all new devices', async () => {
    const email = 'guessed@example.test';
    await exhaustAttempts(email);

    await expect(signIn(email, limitedServer)).rejects.toMatchObject({ status: 429 });
  });

  test('a client that guesses until it is limited does not lock the owner out', async () => {
    const email = 'owner@example.test';
    await expect(exhaustCodes(email, 6, createClient('192.0.2.1'))).rejects.toThrow();

    await expect(signIn(email, limitedServer)).resolves.toHaveProperty('token');
  });

  test('attempts made without a requested code do not count against the address', async () => {
    const email = 'owner@example.test';
    await failSignIn({ email, code: '123456' }, 31, limitedServer);

    await expect(signIn(email, limitedServer)).resolves.toHaveProperty('token');
  });

  test('a client gets 120 attempts an hour across all addresses', async () => {
    for (let index = 0; index < 120; index++) {
      await failSignIn({ email: `user${index}@example.test`, code: '123456' }, 1, limitedServer);
    }

    const attempt = limitedServer.guest.signIn({ email: 'next@example.test', code: '123456' });

    await expect(attempt).rejects.toMatchObject({ status: 429 });
  });

  describe('a device that has signed in before', () => {
    const email = 'known@example.test';
    let device: Client;

    beforeEach(async () => {
      const { deviceKey } = await signIn(email, limitedServer);
      device = { ...createClient('198.51.100.1'), deviceKey };
      limitedServer.clock.advanceBy(DAY_MS);
    });

    test('signs in after other clients have exhausted the code requests', async () => {
      await exhaustCodeRequests(email);

      await expect(signIn(email, device)).resolves.toHaveProperty('token');
    });

    test('signs in while other clients keep guessing past the attempt limit', async () => {
      await exhaustAttempts(email);
      const { valid } = await requestCode(email, device);
      for (let index = 1; index <= 10; index++) {
        const guess = createClient(`192.0.2.${index}`).guest.signIn({ email, code: '123456' });
        await expect(guess).rejects.toMatchObject({ status: 429 });
      }

      await expect(device.guest.signIn(valid)).resolves.toHaveProperty('token');
    });

    test("does not raise the address's total above 30 attempts a day", async () => {
      await exhaustAttempts(email);
      await exhaustCodes(email, 1, device);

      await expect(signIn(email, device)).rejects.toMatchObject({ status: 429 });
    });

    test('has no reserved attempts on another address', async () => {
      await exhaustAttempts('other@example.test');

      await expect(signIn('other@example.test', device)).rejects.toMatchObject({ status: 429 });
    });
  });
});

describe('with the SMTP server down', () => {
  const serverWithoutMail = setUpTestServer({ settings: { LOG_LEVEL: 'silent' } });

  test('requesting a code returns 503', async () => {
    await serverWithoutMail.smtp.close();

    const request = serverWithoutMail.guest.requestSignInCode({ email: 'ada@example.test' });

    await expect(request).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
  });
});
