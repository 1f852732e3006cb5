// Expo transpiles only this file; tsx lets it import the app's TypeScript config.
import 'tsx/cjs';
import { createAppConfig } from '@reading-habit/app/app.config';

export default createAppConfig('../../app/assets');
