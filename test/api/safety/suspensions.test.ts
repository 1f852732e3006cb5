import { UNAUTHORIZED_CLOSE_CODE } from '@reading-habit/core/live/contract';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';
import { openTestSocket } from '../../support/testSocket';

const server = setUpTestServer();
let reader: TestReader;
let moderator: TestReader;

beforeEach(async () => {
  reader = await server.createReader();
  moderator = await server.createReader({ role: 'moderator' });
});

const suspendReader = ({ id }: TestReader) =>
  moderator.api.suspendReader({ userId: id, reason: 'Threats' });

test("a suspension closes the reader's sockets", async () => {
  const socket = await openTestSocket(server.url, { token: reader.token });

  await suspendReader(reader);

  expect(await socket.waitForCloseCode()).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('a moderator cannot be suspended', async () => {
  await expect(suspendReader(moderator)).rejects.toMatchObject({ code: 'forbidden' });
});

describe('a suspended reader', () => {
  beforeEach(() => suspendReader(reader));

  test('is told so at sign-in', async () => {
    await expect(server.signIn(reader.email)).rejects.toMatchObject({ code: 'account_suspended' });
  });

  test('is listed for moderators', async () => {
    const { items } = await moderator.api.listSuspendedReaders();

    expect(items[0]).toMatchObject({ id: reader.id, nickname: reader.nickname });
  });

  test('needs a new session once the suspension is lifted', async () => {
    await moderator.api.liftSuspension({ userId: reader.id });

    await expect(reader.api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
    const { api } = await server.signIn(reader.email);
    expect(await api.getAccount()).toMatchObject({ id: reader.id });
  });

  test('gets one recorded decision for each change', async () => {
    await suspendReader(reader);
    await moderator.api.liftSuspension({ userId: reader.id });
    await moderator.api.liftSuspension({ userId: reader.id });

    const { items } = await moderator.api.listDecisions();
    expect(items.filter((decision) => decision.reader.id === reader.id)).toMatchObject([
      { action: 'liftSuspension' },
      { action: 'suspend', detail: 'Threats' },
    ]);
  });
});
