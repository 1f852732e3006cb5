import '@expo/metro-runtime';
import { registerApp } from '@reading-habit/app/src/App';
import { PlaceholderAdBanner } from './PlaceholderAdBanner';
import { SocketPushClient } from './SocketPushClient';

registerApp({
  routes: require.context('../../app/src/app', true, /\.tsx$/),
  ports: { PushClient: SocketPushClient, AdBanner: PlaceholderAdBanner },
});
