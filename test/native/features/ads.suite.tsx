import { screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Text } from 'react-native';
import { HomeScreen } from '../../../app/src/features/home/HomeScreen';
import { CommunityScreen } from '../../../app/src/features/posts/CommunityScreen';
import { AppPortsContext, type AppPorts } from '../../../app/src/ports';
import { renderApp, setUpAppServer } from '../renderApp';

// The web build is the production entry point, which hands in no ad banner, so ads are tested here.
const PORTS: AppPorts = { AdBanner: ({ placement }) => <Text>{`Ad in ${placement}`}</Text> };

const server = setUpAppServer();

async function renderWithAds(Route: ComponentType) {
  const RouteWithAds = () => (
    <AppPortsContext value={PORTS}>
      <Route />
    </AppPortsContext>
  );
  const reader = await server.createReader();
  await renderApp({ reader, path: '/with-ads', extraRoutes: { 'with-ads': RouteWithAds } });
}

test('Home shows one ad', async () => {
  await renderWithAds(HomeScreen);

  expect(await screen.findAllByText('Ad in home')).toHaveLength(1);
});

test('the feed shows an ad after the eighth post', async () => {
  const author = await server.createReader();
  for (let count = 0; count < 9; count++) {
    await author.api.createPost({ type: 'review', text: 'A post' });
  }

  await renderWithAds(CommunityScreen);

  await screen.findByText('Ad in feed');
  const texts = screen.getAllByText(/^(A post|Ad in feed)$/).map(({ props }) => props.children);
  expect(texts).toEqual([...Array(8).fill('A post'), 'Ad in feed', 'A post']);
});
