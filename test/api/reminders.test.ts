import { MAX_REMINDERS } from '@reading-habit/core/reminders/rules';
import { setUpTestServer } from '../support/setUpTestServer';
import { openTestSocket } from '../support/testSocket';
import { waitUntil } from '../support/waitUntil';

const SCHEDULE = { time: '21:00', weekdays: [0, 3] };

const server = setUpTestServer();

async function createReaderWithReminder() {
  const { api } = await server.createReader();
  return { api, reminder: await api.createReminder(SCHEDULE) };
}

test('a new reminder is enabled', async () => {
  const { api, reminder } = await createReaderWithReminder();
  expect((await api.listReminders()).items).toEqual([
    { ...SCHEDULE, id: reminder.id, enabled: true },
  ]);
});

test('reminders are listed earliest first', async () => {
  const { api } = await createReaderWithReminder();
  await api.createReminder({ ...SCHEDULE, time: '07:30' });
  expect((await api.listReminders()).items.map(({ time }) => time)).toEqual(['07:30', '21:00']);
});

test("the list omits another reader's reminders", async () => {
  await createReaderWithReminder();
  const { api } = await server.createReader();
  expect((await api.listReminders()).items).toEqual([]);
});

test('weekdays are stored distinct and ascending', async () => {
  const { api } = await server.createReader();
  await api.createReminder({ time: '21:00', weekdays: [6, 0, 6] });
  expect((await api.listReminders()).items).toMatchObject([{ weekdays: [0, 6] }]);
});

test.each([{ time: '06:15' }, { weekdays: [5] }, { enabled: false }])(
  'updating %j keeps the other fields',
  async (changes) => {
    const { api, reminder } = await createReaderWithReminder();
    await api.updateReminder({ reminderId: reminder.id, ...changes });
    expect((await api.listReminders()).items).toEqual([{ ...reminder, ...changes }]);
  },
);

test("a change of the account's zone keeps the time and weekdays", async () => {
  const { api, reminder } = await createReaderWithReminder();
  await api.updateAccount({ timeZone: 'Asia/Tokyo' });
  expect((await api.listReminders()).items).toEqual([reminder]);
});

test('an update does not restore a deleted reminder', async () => {
  const { api, reminder } = await createReaderWithReminder();
  await api.deleteReminder({ reminderId: reminder.id });
  await expect(api.updateReminder({ reminderId: reminder.id, ...SCHEDULE })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test.each([
  { time: '24:00' },
  { time: '9:00' },
  { time: '21:60' },
  { weekdays: [] },
  { weekdays: [7] },
  { weekdays: [1.5] },
])('%j is rejected', async (fields) => {
  const { api } = await server.createReader();
  await expect(api.createReminder({ ...SCHEDULE, ...fields })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('concurrent requests cannot exceed the limit', async () => {
  const { api } = await server.createReader();
  const results = await Promise.allSettled(
    Array.from({ length: MAX_REMINDERS + 1 }, () => api.createReminder(SCHEDULE)),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'limit_exceeded' } },
  ]);
});

test("each change is announced on the reader's socket", async () => {
  const { api, token } = await server.createReader();
  const socket = await openTestSocket(server.url, { token });

  const { id: reminderId } = await api.createReminder(SCHEDULE);
  await api.updateReminder({ reminderId, enabled: false });
  await api.deleteReminder({ reminderId });

  await waitUntil(() => socket.listMessages('reminders.changed').length >= 3);
  expect(socket.listMessages('reminders.changed')).toHaveLength(3);
});
