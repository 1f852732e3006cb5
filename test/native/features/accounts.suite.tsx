import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { setDeviceOnline } from '../fakes/netInfo';
import { secureItems } from '../fakes/secureStore';
import { renderApp, setUpAppServer } from '../renderApp';

const server = setUpAppServer();

async function requestCode(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return screen.findByLabelText('Code');
}

test('an autofilled code signs in and puts the token in the secure store', async () => {
  const { email } = await server.createReader();
  const app = await renderApp({ path: '/sign-in' });
  const codeInput = await requestCode(email);
  expect(codeInput).toHaveProp('autoComplete', 'one-time-code');

  fireEvent.changeText(codeInput, server.smtp.getLatestCode(email));

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect([...secureItems.keys()]).toEqual(['sessionToken']);
});

test('an account without a nickname starts on profile set-up', async () => {
  await renderApp({ reader: await server.signIn('unnamed@example.test'), path: '/search' });

  expect(await screen.findByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('the theme applies to system views and survives a restart', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp({ reader: await server.createReader(), path: '/settings' });
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));

  await renderApp({ path: '/settings' });

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('signing out returns to Home without a token', async () => {
  const app = await renderApp({ reader: await server.createReader(), path: '/settings' });

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(secureItems.size).toBe(0);
});

test('signing out with unsent log changes asks first', async () => {
  const [book] = (await server.guest.searchBooks({ q: 'Frankenstein' })).items;
  await renderApp({ reader: await server.createReader(), path: `/book/${book.id}` });
  await screen.findByRole('button', { name: 'Want to read' });
  setDeviceOnline(false);
  fireEvent.press(screen.getByRole('button', { name: 'Want to read' }));
  await screen.findByRole('button', { name: 'Remove from Want to read' });
  await renderApp({ path: '/settings' });

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/1 change to your reading log hasn’t synced/)).toBeOnTheScreen();
  expect(secureItems.size).toBe(1);
});
