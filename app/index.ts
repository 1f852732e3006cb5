import '@expo/metro-runtime';
import { ctx } from 'expo-router/_ctx';
import { registerApp } from './src/App';

registerApp({ routes: ctx, ports: {} });
