import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = 'social.readinghabit.app';
const BRAND_COLOR = '#1F5C45';
const LIGHT_BACKGROUND = '#FAF6EF';
const DARK_BACKGROUND = '#16140F';
const CAMERA_USAGE =
  'Reading Habit uses the camera to scan a book’s barcode and to take photos for your profile and posts.';
const PHOTOS_USAGE = 'Reading Habit uses the photos you choose for your profile and posts.';
const SAVE_PHOTO_USAGE = 'Reading Habit saves the reading cards you choose to your photos.';

/** `assetsDirectory` is relative to the Expo project: this directory, or dev/app. */
export function createAppConfig(assetsDirectory: string): ExpoConfig {
  return {
    name: 'Reading Habit',
    slug: 'reading-habit',
    description: 'Find your next book, keep a reading habit and meet other readers.',
    version: '1.0.0',
    scheme: 'readinghabit',
    platforms: ['ios', 'android', 'web'],
    // An iPad still rotates.
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Replaces the template's value, which allows cleartext on the local network.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
        // react-native-image-picker has no config plugin.
        NSPhotoLibraryUsageDescription: PHOTOS_USAGE,
        // Required by the share sheet's "Save Image".
        NSPhotoLibraryAddUsageDescription: SAVE_PHOTO_USAGE,
      },
    },
    android: {
      package: APP_IDENTIFIER,
      // Without Firebase's file, Android issues no push token.
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      // Declared by the template or by a library, for features that the app does not use.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ],
    },
    web: { output: 'single', favicon: `${assetsDirectory}/favicon.png` },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetsDirectory}/splash.png`,
          imageWidth: 128,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND },
        },
      ],
      [
        'expo-camera',
        { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-notifications',
        { icon: `${assetsDirectory}/notification-icon.png`, color: BRAND_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      'expo-sqlite',
      '@react-native-community/datetimepicker',
    ],
    // Without a project id, the app registers no push token.
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
    // React Compiler memoises reads of observables, which leaves MobX observers stale.
    experiments: { reactCompiler: false },
  };
}

export default createAppConfig('./assets');
