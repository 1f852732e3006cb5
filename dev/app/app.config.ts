// Expo transpiles only this file; tsx lets it import the app's TypeScript config.
import 'tsx/cjs';
import { createAppConfig } from '@reading-habit/app/app.config';
import type { ExpoConfig } from 'expo/config';

/** Differs from the release's, so that one phone can hold both builds. */
const APP_IDENTIFIER = 'social.readinghabit.app.dev';

const releaseConfig = createAppConfig('../../app/assets');

export default {
  ...releaseConfig,
  name: `${releaseConfig.name} Dev`,
  scheme: 'readinghabit-dev',
  ios: {
    ...releaseConfig.ios,
    bundleIdentifier: APP_IDENTIFIER,
    infoPlist: {
      ...releaseConfig.ios?.infoPlist,
      // The dev server uses cleartext, which Android allows in every debug build.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: { ...releaseConfig.android, package: APP_IDENTIFIER },
} satisfies ExpoConfig;
