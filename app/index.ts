import '@expo/metro-runtime';
import { ctx } from 'expo-router/_ctx';
import { registerApp } from './src/App';
import { registerServiceWorker } from './src/device/serviceWorker';

registerApp({ routes: ctx, ports: {} });
registerServiceWorker();
