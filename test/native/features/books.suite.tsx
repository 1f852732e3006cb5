import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { setDeviceOnline } from '../fakes/netInfo';
import { renderApp, setUpAppServer } from '../renderApp';

const FRANKENSTEIN_DETAILS = 'Mary Shelley · 1818';

const server = setUpAppServer();

async function submitFrankensteinSearch() {
  fireEvent.changeText(screen.getByLabelText('Search books'), 'frankenstein');
  await screen.findByText(FRANKENSTEIN_DETAILS);
  fireEvent(screen.getByLabelText('Search books'), 'submitEditing');
}

test("a recent search's results show offline after a restart", async () => {
  await renderApp({ path: '/search' });
  await submitFrankensteinSearch();
  setDeviceOnline(false);
  await renderApp({ path: '/search' });

  fireEvent.press(await screen.findByText('frankenstein'));

  expect(await screen.findByText(FRANKENSTEIN_DETAILS)).toBeOnTheScreen();
});

test('another account on the device does not see the search history', async () => {
  await renderApp({ reader: await server.createReader(), path: '/search' });
  await submitFrankensteinSearch();

  await renderApp({ reader: await server.createReader(), path: '/search' });

  await screen.findByText('Classics');
  expect(screen.queryByText('Recent searches')).toBeNull();
});

test('a book seen before opens offline after a restart', async () => {
  await renderApp({ path: '/book/frankenstein' });
  await screen.findByText('No reviews yet');
  setDeviceOnline(false);

  await renderApp({ path: '/book/frankenstein' });

  expect(await screen.findByText(/builds a living being/)).toBeOnTheScreen();
});

test('a pasted line break is saved as a space', async () => {
  const reader = await server.createReader();
  await reader.api.saveReview({ bookId: 'tehanu', text: 'Draft' });
  await renderApp({ reader, path: '/book/tehanu' });
  fireEvent.press(await screen.findByLabelText('Edit review'));

  fireEvent.changeText(await screen.findByLabelText('Your review in one line'), 'Quiet\nfury');
  fireEvent.press(screen.getByText('Save review'));

  expect(await screen.findByText('Quiet fury')).toBeOnTheScreen();
});

test("sharing hands the book's address to the system", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp({ path: '/book/tehanu' });

  fireEvent.press(await screen.findByLabelText('Share this book'));

  const message = `Tehanu\n${server.url}/book/tehanu`;
  await waitFor(() => expect(share).toHaveBeenCalledWith({ title: 'Tehanu', message }));
});

test.each(['/author/Ursula K. Le Guin', '/book-series/Earthsea'])(
  '%s lists its books',
  async (path) => {
    await renderApp({ path });

    expect(await screen.findByText('Ursula K. Le Guin · 1968')).toBeOnTheScreen();
  },
);
