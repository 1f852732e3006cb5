import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { NativeModules } from 'react-native';
import { openStorage } from '../../../app/src/device/storage';
import { createUploadFetch } from '../../../app/src/services/uploadFetch';
import { createCsv, pullLog } from '../../support/imports';
import { createEntryChange } from '../../support/logRows';
import { returnFromBackground } from '../fakes/appState';
import { deviceFiles } from '../fakes/fileSystem';
import { renderApp, setUpAppServer } from '../renderApp';

const server = setUpAppServer();

test("the server's health check counts as reachable", async () => {
  await renderApp();

  await waitFor(async () => expect((await NetInfo.fetch()).isInternetReachable).toBe(true));
});

test('a connection that returned while the app was suspended is detected', async () => {
  await renderApp();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValueOnce({ isConnected: false });
  await NetInfo.refresh();
  expect(onlineManager.isOnline()).toBe(false);

  returnFromBackground();

  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});

test('a read from storage sees a write that is still pending', async () => {
  const storage = openStorage('device');

  void storage.writeRecords([{ collection: 'books', key: 'emma', value: 1 }]);

  expect(await storage.readRecord('books', 'emma')).toBe(1);
});

test("an upload fails when the system's socket times out", async () => {
  const timeoutError = Object.assign(new Error('Timed out'), { name: 'TimeoutError' });
  jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(timeoutError);

  const upload = createUploadFetch(jest.fn())(server.url, { body: new ArrayBuffer(1) });

  await expect(upload).rejects.toThrow('timed out');
});

test('a picked file is imported from its address', async () => {
  const asset = { name: 'books.csv', uri: 'file:///cache/books.csv', lastModified: 0 };
  deviceFiles.set(asset.uri, createCsv([{ Title: 'Emma', Author: 'Jane Austen' }]));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const reader = await server.createReader();
  await renderApp({ reader, path: '/import' });

  fireEvent.press(await screen.findByRole('button', { name: /^Choose/ }));

  await waitFor(async () =>
    expect((await pullLog(reader)).entries).toMatchObject([{ title: 'Emma' }]),
  );
});

test('an export is downloaded to a file for the share sheet', async () => {
  const reader = await server.createReader();
  await reader.api.syncLog({ cursor: 0, entries: [createEntryChange()] });
  await renderApp({ reader, path: '/settings' });

  fireEvent.press(await screen.findByRole('button', { name: /^Export my library/ }));

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(Buffer.from(deviceFiles.get(uri)).toString()).toContain('Neverwhere');
});
