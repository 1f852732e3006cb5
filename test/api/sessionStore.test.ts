import { readStoredAccount } from '@reading-habit/app/src/features/accounts/AccountStore';
import { createDeviceKey } from '@reading-habit/server/auth/deviceKeys';
import { awardPoints } from '@reading-habit/server/rewards/ledger';
import { setUpTestServer } from '../support/setUpTestServer';
import { TestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();
let device: TestDevice;

beforeEach(() => {
  device = new TestDevice(server.url);
});
afterEach(() => device.stopApp());

async function startSignedIn() {
  const reader = await server.createReader();
  await device.storeSession(reader.token);
  const { sessionStore } = await device.startApp();
  return { reader, sessionStore };
}

test('a session opened with the mailed code resumes after an offline restart', async () => {
  const email = 'ada@example.test';
  const { sessionStore } = await device.startApp();
  await server.guest.requestSignInCode({ email });
  await sessionStore.signIn({ email, code: server.smtp.getLatestCode(email) });

  device.connectivity.setOnline(false);
  await device.startApp();

  expect(device.reader.accountStore.account).toMatchObject({ email, nickname: null });
});

test("sign-in requests after a sign-out carry the earlier sign-in's device key", async () => {
  const email = 'returning@example.test';
  const { sessionStore } = await device.startApp();
  async function signIn() {
    await sessionStore.requestCode(email);
    await sessionStore.signIn({ email, code: server.smtp.getLatestCode(email) });
  }
  await signIn();
  await sessionStore.signOut();
  const requestCodeSpy = jest.spyOn(sessionStore.backend.api, 'requestSignInCode');
  const signInSpy = jest.spyOn(sessionStore.backend.api, 'signIn');

  await signIn();

  const deviceKey = createDeviceKey(server.context.config.sessionSecret, email);
  expect(requestCodeSpy).toHaveBeenCalledWith({ email, deviceKey });
  expect(signInSpy).toHaveBeenCalledWith(expect.objectContaining({ deviceKey }));
});

test('a refused code leaves a guest with no token', async () => {
  const { sessionStore } = await device.startApp();

  await expect(
    sessionStore.signIn({ email: 'eve@example.test', code: '123456' }),
  ).rejects.toMatchObject({ code: 'invalid_code' });

  expect(sessionStore.reader).toBeNull();
  expect(await device.tokenStorage.readToken()).toBeNull();
});

test('a token left in the keychain by an earlier install is ignored', async () => {
  await device.tokenStorage.writeToken((await server.createReader()).token);

  const { sessionStore } = await device.startApp();

  expect(sessionStore.reader).toBeNull();
});

test('signing out revokes the token', async () => {
  const { reader, sessionStore } = await startSignedIn();

  await sessionStore.signOut();

  const error = await waitUntil(() =>
    reader.api.getAccount().then(
      () => null,
      (reason) => reason,
    ),
  );
  expect(error).toMatchObject({ code: 'unauthorized' });
  expect(sessionStore.isExpired).toBe(false);
});

test('signing out offline erases the token and the account from the device', async () => {
  const { reader, sessionStore } = await startSignedIn();
  device.connectivity.setOnline(false);

  await sessionStore.signOut();

  expect(await device.tokenStorage.readToken()).toBeNull();
  expect(await readStoredAccount(device.openStorage(reader.id))).toBeUndefined();
});

test("a revoked token expires the session and keeps the account's data", async () => {
  const { reader, sessionStore } = await startSignedIn();
  const otherDevice = await server.signIn(reader.email);

  await otherDevice.api.signOut({ everywhere: true });

  await waitUntil(() => sessionStore.isExpired);
  expect(sessionStore.reader).toBeNull();
  expect(await readStoredAccount(device.openStorage(reader.id))).toMatchObject({ id: reader.id });
});

test("the account takes the device's time zone", async () => {
  device.timeZone = 'Asia/Tokyo';

  const { reader } = await startSignedIn();

  await waitUntil(() => device.reader.accountStore.account.timeZone === 'Asia/Tokyo');
  expect((await reader.api.getAccount()).timeZone).toBe('Asia/Tokyo');
});

test('the account refreshes in a time zone that the server does not know', async () => {
  device.timeZone = 'America/Unlisted';
  const { reader } = await startSignedIn();
  await reader.api.updateAccount({ bio: 'Edited elsewhere' });

  await device.reader.accountStore.refreshAccount();

  expect(await waitUntil(() => device.reader.accountStore.account.bio)).toBe('Edited elsewhere');
});

test('points awarded on the server reach the account', async () => {
  const { reader } = await startSignedIn();

  await server.context.transaction((tx) =>
    awardPoints(tx, { userId: reader.id, reason: 'review', source: 'book' }),
  );

  expect(await waitUntil(() => device.reader.accountStore.account.points)).toBe(10);
});
