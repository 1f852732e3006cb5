import '@expo/metro-runtime';
import { registerApp } from '@reading-habit/app/src/App';
import { PlaceholderAdBanner } from './PlaceholderAdBanner';

registerApp({
  routes: require.context('../../app/src/app', true, /\.tsx$/),
  ports: { AdBanner: PlaceholderAdBanner },
});
