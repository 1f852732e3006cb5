import { fireEvent, screen } from '@testing-library/react-native';
import { Camera, type PermissionResponse } from 'expo-camera';
import { Linking } from 'react-native';
import { returnFromBackground } from '../fakes/appState';
import { renderApp, setUpAppServer } from '../renderApp';

const server = setUpAppServer();

function setPermission(granted: boolean, canAskAgain = true) {
  const response = { granted, canAskAgain } as PermissionResponse;
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);
}

async function openScanner() {
  await renderApp({ reader: await server.createReader(), path: '/search' });
  fireEvent.press(await screen.findByLabelText('Scan a barcode'));
}

async function scanCode(data: string) {
  fireEvent(await screen.findByTestId('barcode-camera'), 'barcodeScanned', { type: 'ean13', data });
}

beforeEach(() => {
  setPermission(true);
});

test('a scanned ISBN finds its book', async () => {
  await openScanner();

  await scanCode('9781400032051');

  expect(await screen.findByText('Charles C. Mann · 2005')).toBeOnTheScreen();
});

test('an unknown ISBN suggests a search by title', async () => {
  await openScanner();

  await scanCode('9780000000019');

  expect(await screen.findByText(/Try the book’s title/)).toBeOnTheScreen();
});

test('an unknown ISBN is carried into the form for a private book', async () => {
  await openScanner();
  await scanCode('9780000000019');
  await screen.findByText('No books found');

  fireEvent.press(screen.getByText('Add a book by hand'));

  expect(await screen.findByLabelText('ISBN')).toHaveDisplayValue('9780000000019');
});

test('a code that is not an ISBN is explained, and scanning continues', async () => {
  await openScanner();

  await scanCode('4006381333931');

  expect(await screen.findByText(/isn’t a book’s barcode/)).toBeOnTheScreen();
  expect(screen.getByTestId('barcode-camera')).toBeOnTheScreen();
});

test('a denied permission can be requested again', async () => {
  setPermission(false);
  await openScanner();
  const allowButton = await screen.findByText('Allow camera');

  setPermission(true);
  fireEvent.press(allowButton);

  expect(await screen.findByTestId('barcode-camera')).toBeOnTheScreen();
});

test('a blocked permission opens the settings, and is checked on return', async () => {
  setPermission(false, false);
  await openScanner();
  fireEvent.press(await screen.findByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();

  setPermission(true);
  returnFromBackground();

  expect(await screen.findByTestId('barcode-camera')).toBeOnTheScreen();
});
