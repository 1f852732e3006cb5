import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'burnt';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { captureView } from '../../app/src/device/captureView';
import { readFileBytes } from '../../app/src/device/fileBytes';
import { saveFile } from '../../app/src/device/saveFile';
import { createEntryChange, createSessionChange } from '../support/logRows';
import { renderApp, setUpAppServer } from './renderApp';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('../../app/src/device/fileBytes', () => ({ readFileBytes: jest.fn() }));
jest.mock('../../app/src/device/saveFile', () => ({ saveFile: jest.fn() }));

const server = setUpAppServer();

beforeEach(() => jest.clearAllMocks());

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

    await captureView({} as never);

    expect(readFileBytes).toHaveBeenCalledWith('file:///tmp/year.png');
    expect(releaseCapture).toHaveBeenCalledWith(location);
  },
);

test('a year in review is handed to the share sheet as a PNG', async () => {
  const picture = new ArrayBuffer(8);
  jest.mocked(captureRef).mockResolvedValue('/tmp/year.png');
  jest.mocked(readFileBytes).mockResolvedValue(picture);

  await saveYearInReview();

  await waitFor(() =>
    expect(saveFile).toHaveBeenCalledWith('year-in-books-2025.png', 'image/png', picture),
  );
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
