import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera, type PermissionResponse } from 'expo-camera';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickPhotos } from '../../../app/src/device/photos';
import { PhotoPicker } from '../../../app/src/features/photos/PhotoPicker';
import { usePhotoUpload } from '../../../app/src/features/photos/usePhotoUpload';
import { resizeImage } from '../fakes/imageManipulator';
import { renderApp, setUpAppServer } from '../renderApp';

const server = setUpAppServer();

function setCameraPermission(granted: boolean) {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as PermissionResponse);
}

function createPickerResponse(assetCount: number) {
  return {
    assets: Array.from({ length: assetCount }, (_, index) => ({ uri: `file:///${index}.heic` })),
  };
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

function FourPhotoPicker() {
  return <PhotoPicker upload={usePhotoUpload(4)} />;
}

test('a picked photo is re-encoded as a JPEG of 1600 pixels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue(createPickerResponse(1));

  expect(await pickPhotos('gallery', 1)).toEqual(['file:///0.heic.jpeg']);
  expect(resizeImage).toHaveBeenCalledWith({ height: 1600 });
});

test('a photo from the camera becomes the avatar', async () => {
  setCameraPermission(true);
  jest.mocked(launchCamera).mockResolvedValue(createPickerResponse(1));
  const reader = await server.createReader();
  const app = await renderApp({ reader, path: '/settings/profile' });

  await pressButton('Add photo');
  await pressButton('Take a photo');
  await pressButton('Save');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect((await reader.api.getAccount()).avatarUrl).toMatch(/^\/photos\//);
});

test('a denied camera is explained, and the form stays usable', async () => {
  setCameraPermission(false);
  await renderApp({ reader: await server.createReader(), path: '/settings/profile' });

  await pressButton('Add photo');
  await pressButton('Take a photo');

  expect(await screen.findByText(/Allow access to your camera/)).toBeVisible();
  expect(launchCamera).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a denied gallery is explained, and the post continues without photos', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });
  const reader = await server.createReader();
  const app = await renderApp({ reader, path: '/compose' });
  fireEvent.changeText(await screen.findByLabelText('Your post'), 'No photo needed');

  await pressButton('Add photos');
  await pressButton('Choose from gallery');
  expect(await screen.findByText(/Allow access to your photos/)).toBeVisible();
  await pressButton('Post');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  const { items } = await reader.api.listPosts();
  expect(items[0]).toMatchObject({ text: 'No photo needed', photos: [] });
});

test('the picker keeps no more photos than its limit', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue(createPickerResponse(6));
  const reader = await server.createReader();
  await renderApp({ reader, path: '/picker', extraRoutes: { picker: FourPhotoPicker } });

  await pressButton('Add photos');
  await pressButton('Choose from gallery');

  expect(await screen.findAllByRole('button', { name: /Remove photo/ })).toHaveLength(4);
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
});
