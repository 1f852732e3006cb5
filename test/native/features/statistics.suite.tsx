import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'burnt';
import { shareAsync } from 'expo-sharing';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { captureView } from '../../../app/src/device/captureView';
import { createEntryChange, createSessionChange } from '../../support/logRows';
import { deviceFiles } from '../fakes/fileSystem';
import { renderApp, setUpAppServer } from '../renderApp';

const PICTURE_BYTES = Uint8Array.of(1, 2, 3);

const server = setUpAppServer();

beforeEach(() => {
  deviceFiles.set('file:///tmp/year.png', PICTURE_BYTES);
});

async function saveYearInReview() {
  const reader = await server.createReader();
  await reader.api.syncLog({
    cursor: 0,
    entries: [createEntryChange({ status: 'finished', finishedAt: '2025-05-20' })],
    sessions: [createSessionChange(Date.parse('2025-05-19'))],
  });
  await renderApp({ reader, path: '/log?section=statistics' });
  fireEvent.press(await screen.findByRole('radio', { name: '2025' }));
  fireEvent.press(await screen.findByText('2025 in review'));
  fireEvent.press(await screen.findByText('Save or share picture'));
}

test.each(['/tmp/year.png', 'file:///tmp/year.png'])(
  'a capture at %s is read by its URI, then released',
  async (location) => {
    jest.mocked(captureRef).mockResolvedValue(location);

    const picture = await captureView({} as never);

    expect(new Uint8Array(picture)).toEqual(PICTURE_BYTES);
    expect(releaseCapture).toHaveBeenCalledWith(location);
  },
);

test('a year in review is handed to the share sheet as a PNG', async () => {
  const expectedUri = 'file:///cache/year-in-books-2025.png';
  jest.mocked(captureRef).mockResolvedValue('/tmp/year.png');

  await saveYearInReview();

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expectedUri,
      expect.objectContaining({ mimeType: 'image/png' }),
    ),
  );
  expect(deviceFiles.get(expectedUri)).toEqual(PICTURE_BYTES);
});

test('a failed capture is reported', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('The view has no size'));

  await saveYearInReview();

  await waitFor(() =>
    expect(toast).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Couldn’t make the picture. Try again.' }),
    ),
  );
});
