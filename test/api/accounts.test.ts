import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

test('a new account has no nickname, points or badges', async () => {
  const { api } = await server.signIn('new@example.test');

  expect(await api.getAccount()).toMatchObject({
    nickname: null,
    role: 'reader',
    points: 0,
    level: 1,
    badges: [],
  });
});

test('an absent field is unchanged', async () => {
  const { api, nickname } = await server.createReader({ timeZone: 'Asia/Tokyo' });

  const account = await api.updateAccount({ bio: 'Reads on trains' });

  expect(account).toMatchObject({ nickname, timeZone: 'Asia/Tokyo', bio: 'Reads on trains' });
});

test('null clears the bio', async () => {
  const { api } = await server.createReader();
  await api.updateAccount({ bio: 'Reads on trains' });

  expect(await api.updateAccount({ bio: null })).toMatchObject({ bio: null });
});

test.each([
  ['Marginalia', 'MARGINALIA'],
  ['Straße', 'STRASSE'],
  ['Zo\u00eb', 'Zoe\u0308'],
  ['owl', 'ｏｗｌ'],
  ['dogear', 'dog\u200bear'],
])('nickname %s makes %s unavailable', async (existingNickname, nickname) => {
  await server.createReader({ nickname: existingNickname });

  await expect(server.createReader({ nickname })).rejects.toMatchObject({
    status: 409,
    message: 'Nickname already in use',
  });
});

test('"deleted reader" is reserved', async () => {
  await expect(server.createReader({ nickname: 'Deleted  Reader' })).rejects.toMatchObject({
    code: 'nickname_taken',
  });
});

test('concurrent requests for one nickname give it to one reader', async () => {
  const readers = await Promise.all([1, 2, 3, 4].map(() => server.createReader()));

  const results = await Promise.allSettled(
    readers.map(({ api }) => api.updateAccount({ nickname: 'contested' })),
  );

  const errorCodes = results.flatMap((result) => result.reason?.code ?? []);
  expect(errorCodes).toEqual(['nickname_taken', 'nickname_taken', 'nickname_taken']);
});

test.each([
  ['nickname', 'x'],
  ['nickname', 'x'.repeat(21)],
  ['nickname', 'two\nlines'],
  ['nickname', '\u3164\u3164'],
  ['bio', 'nul\0byte'],
  ['bio', 'unpaired \ud83d'],
  ['timeZone', 'Mars/Olympus'],
])('invalid %s %j returns a 400 that names the field', async (field, value) => {
  const { api } = await server.createReader();

  await expect(api.updateAccount({ [field]: value })).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(`${field}: `),
  });
});
