import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { openStorage } from '../../../app/src/device/storage';
import { readSnapshot } from '../../../app/src/features/log/sync/snapshot';
import { useReader } from '../../../app/src/services/hooks';
import { createEntryChange, createSessionChange, LOG_BOOK_ID } from '../../support/logRows';
import { waitUntil } from '../../support/waitUntil';
import { setDeviceOnline } from '../fakes/netInfo';
import { renderApp, setUpAppServer } from '../renderApp';

const ENTRY_PATH = `/entry/${LOG_BOOK_ID}:1`;

const server = setUpAppServer();

async function createReaderWithLog() {
  const reader = await server.createReader();
  await reader.api.syncLog({
    cursor: 0,
    entries: [
      createEntryChange({ currentPage: 87, percent: 29 }),
      createEntryChange({ bookId: 'h-is-for-hawk', status: 'want' }),
    ],
    sessions: [createSessionChange(server.clock.now(), { note: 'Mind the gap.' })],
  });
  return reader;
}

test('Home asks a new reader to search', async () => {
  await renderApp({ reader: await server.createReader() });
  expect(await screen.findByText('Search for your first book')).toBeOnTheScreen();
});

test('Home shows the progress of the current book', async () => {
  await renderApp({ reader: await createReaderWithLog() });
  expect(await screen.findByText('Page 87 of 300')).toBeOnTheScreen();
});

test('the log lists books by status', async () => {
  await renderApp({ reader: await createReaderWithLog(), path: '/log' });
  fireEvent.press(await screen.findByRole('tab', { name: '1 Want to read' }));
  expect(await screen.findByText('H Is for Hawk')).toBeOnTheScreen();
  expect(screen.queryByText('Neverwhere')).toBeNull();
});

test('an entry with an unknown page count takes a percent', async () => {
  const reader = await server.createReader();
  await reader.api.syncLog({ cursor: 0, entries: [createEntryChange({ pageCount: 0 })] });
  await renderApp({ reader, path: ENTRY_PATH });
  expect(await screen.findByLabelText('Percent read')).toBeOnTheScreen();
});

test('an entry opens offline after a restart, with its unsent edit', async () => {
  const reader = await createReaderWithLog();
  await renderApp({ reader, path: ENTRY_PATH });
  const pageField = await screen.findByLabelText('Current page');
  setDeviceOnline(false);
  fireEvent.changeText(pageField, '120');
  fireEvent.press(screen.getByRole('button', { name: 'Save progress' }));
  await screen.findByText('40%');

  await renderApp({ path: ENTRY_PATH });
  expect(await screen.findByText('40%')).toBeOnTheScreen();
  expect(await screen.findByText('Mind the gap.')).toBeOnTheScreen();

  setDeviceOnline(true);
  await waitFor(() => expect(screen.getByText('Synced')).toBeOnTheScreen());
});

test('a route other than Home never renders with the snapshot alone', async () => {
  function FirstRenderProbe() {
    const [wasComplete] = useState(useReader().logStore.isComplete);
    return <Text>{wasComplete ? 'Complete' : 'Incomplete'}</Text>;
  }
  const reader = await createReaderWithLog();
  await renderApp({ reader });
  await waitUntil(async () => (await readSnapshot(openStorage(reader.id)))?.entries.length);

  await renderApp({ path: '/probe', extraRoutes: { probe: FirstRenderProbe } });

  expect(await screen.findByText('Complete')).toBeOnTheScreen();
});

test('pressing the quick log’s button twice saves one session', async () => {
  const reader = await createReaderWithLog();
  await renderApp({ reader });
  fireEvent.press(await screen.findByRole('button', { name: 'Log progress' }));
  fireEvent.changeText(await screen.findByLabelText('Minutes'), '20');
  fireEvent.changeText(screen.getByLabelText('Current page'), '120');

  const saveButton = screen.getByRole('button', { name: 'Save progress' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findAllByText('40%');

  await renderApp({ path: ENTRY_PATH });
  await screen.findByText('Synced');
  expect((await reader.api.syncLog({ cursor: 0 })).sessions).toHaveLength(2);
});
