import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createEntryChange } from '../../support/logRows';
import { returnFromBackground } from '../fakes/appState';
import { setDeviceOnline } from '../fakes/netInfo';
import { notificationCenter, tapNotification } from '../fakes/notifications';
import { renderApp, setUpAppServer } from '../renderApp';

const REMINDERS_PATH = '/reminder-settings';
/** Sunday and Wednesday at 21:00, as expo-notifications numbers them. */
const EXPECTED_TRIGGERS = [
  { type: 'weekly', weekday: 1, hour: 21, minute: 0 },
  { type: 'weekly', weekday: 4, hour: 21, minute: 0 },
];

const server = setUpAppServer();

beforeEach(() => {
  notificationCenter.permission = 'granted';
});

async function createReaderWithReminder() {
  const reader = await server.createReader();
  const { id } = await reader.api.createReminder({ time: '21:00', weekdays: [0, 3] });
  return { ...reader, reminderId: id };
}

function expectTriggers(expectedTriggers: object[]) {
  return waitFor(() =>
    expect(notificationCenter.scheduledRequests.map(({ trigger }) => trigger)).toMatchObject(
      expectedTriggers,
    ),
  );
}

async function launchWithReminder(path = REMINDERS_PATH) {
  const reader = await createReaderWithReminder();
  await renderApp({ reader, path });
  await expectTriggers(EXPECTED_TRIGGERS);
  return reader;
}

test('launching again leaves one notification for each weekday', async () => {
  await launchWithReminder();
  const previousRequests = notificationCenter.scheduledRequests;
  await renderApp();
  await waitFor(() => expect(notificationCenter.scheduledRequests).not.toBe(previousRequests));
  await expectTriggers(EXPECTED_TRIGGERS);
});

test('only Android gets a notification channel', async () => {
  await launchWithReminder();
  expect(notificationCenter.channelIds.has('reminders')).toBe(Platform.OS === 'android');
});

test('saving the first reminder requests the permission', async () => {
  notificationCenter.permission = 'undetermined';
  await renderApp({ reader: await server.createReader(), path: REMINDERS_PATH });
  fireEvent.press(await screen.findByRole('button', { name: 'Add reminder' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Save reminder' }));

  await waitFor(() => expect(notificationCenter.scheduledRequests).toHaveLength(7));
  expect(notificationCenter.permission).toBe('granted');
});

test('a reminder from another device offers the prompt, not the settings', async () => {
  notificationCenter.permission = 'undetermined';
  await launchWithReminder();

  fireEvent.press(await screen.findByRole('button', { name: /^Allow/ }));

  await waitFor(() => expect(notificationCenter.permission).toBe('granted'));
});

test('switching a reminder off cancels its notifications', async () => {
  await launchWithReminder();
  fireEvent.press(await screen.findByRole('switch', { name: '21:00, Sun, Wed' }));
  await expectTriggers([]);
});

test('a time edited on another device is rescheduled on the same weekdays', async () => {
  const { api, reminderId } = await launchWithReminder();
  await api.updateReminder({ reminderId, time: '06:45' });
  await expectTriggers(EXPECTED_TRIGGERS.map((trigger) => ({ ...trigger, hour: 6, minute: 45 })));
});

test('a change of zone reschedules the same wall-clock time', async () => {
  await launchWithReminder();
  notificationCenter.scheduledRequests = [];
  const resolvedOptions = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone: 'Asia/Tokyo' } as Intl.ResolvedDateTimeFormatOptions);
  returnFromBackground();
  resolvedOptions.mockRestore();
  await expectTriggers(EXPECTED_TRIGGERS);
});

test("the banner for a denied permission opens the system's settings", async () => {
  notificationCenter.permission = 'denied';
  await launchWithReminder();
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("granting the permission in the system's settings reschedules", async () => {
  notificationCenter.permission = 'denied';
  await launchWithReminder();
  Object.assign(notificationCenter, { permission: 'granted', scheduledRequests: [] });
  returnFromBackground();
  await expectTriggers(EXPECTED_TRIGGERS);
});

test('signing out cancels every notification', async () => {
  await launchWithReminder('/settings');
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await expectTriggers([]);
});

test('reminders are listed after an offline restart', async () => {
  await launchWithReminder();
  await screen.findByText('Sun, Wed');
  setDeviceOnline(false);
  await renderApp({ path: REMINDERS_PATH });
  expect(await screen.findByText('Sun, Wed')).toBeOnTheScreen();
});

test('tapping a reminder opens the current book', async () => {
  const reader = await launchWithReminder('/');
  await reader.api.syncLog({ cursor: 0, entries: [createEntryChange()] });
  await screen.findByText('Page 0 of 300');

  tapNotification(notificationCenter.scheduledRequests[0]?.content.data ?? {});
  expect(await screen.findByRole('button', { name: 'Finish book' })).toBeOnTheScreen();
});

test('the tap that launches the app opens its route', async () => {
  tapNotification({ route: REMINDERS_PATH });
  await renderApp({ reader: await server.createReader() });
  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
});
