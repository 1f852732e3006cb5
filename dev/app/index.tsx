import '@expo/metro-runtime';
import { registerApp } from '@reading-habit/app/src/App';

registerApp({ routes: require.context('../../app/src/app', true, /\.tsx$/), ports: {} });
