import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { notificationCenter } from '../fakes/notifications';
import { renderApp, setUpAppServer } from '../renderApp';

const server = setUpAppServer();

afterEach(() => {
  Constants.expoConfig.extra.eas.projectId = undefined;
});

async function openActivity(projectId: string | undefined) {
  Constants.expoConfig.extra.eas.projectId = projectId;
  const reader = await server.createReader();
  await renderApp({ reader, path: '/activity' });
  await screen.findByText('No activity yet');
  return reader;
}

test('the permission is requested only by "Turn on", and the token is then registered', async () => {
  const reader = await openActivity('project');
  expect(notificationCenter).toMatchObject({ permission: 'undetermined', tokenRequestCount: 0 });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  const tokenQuery = server.context.db.selectFrom('deviceTokens').selectAll();
  await waitFor(async () =>
    expect(await tokenQuery.execute()).toMatchObject([
      { userId: reader.id, token: 'ExponentPushToken[project]', platform: Platform.OS },
    ]),
  );
  expect(notificationCenter.channelIds.has('activity')).toBe(Platform.OS === 'android');
});

test('without an EAS project id, no token is requested', async () => {
  notificationCenter.permission = 'granted';

  await openActivity(undefined);

  expect(notificationCenter.tokenRequestCount).toBe(0);
});
