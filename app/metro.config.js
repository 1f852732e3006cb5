const { getDefaultConfig } = require('expo/metro-config');

const HTTPS_ORIGIN_PATTERN = /^https:\/\/[\w.-]+(:\d+)?\/?$/;

function assertReleaseServerUrl(serverUrl = '') {
  if (HTTPS_ORIGIN_PATTERN.test(serverUrl)) return;
  throw new Error(
    `A phone release requires EXPO_PUBLIC_SERVER_URL to be an https origin, but it is "${serverUrl}"`,
  );
}

const config = getDefaultConfig(__dirname);
const getDefaultTransformOptions = config.transformer.getTransformOptions;

// The address is inlined into the bundle. Unlike app.config.ts, this hook knows the platform.
config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
  if (!options.dev && options.platform !== 'web') {
    assertReleaseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
  }
  return getDefaultTransformOptions(entryFiles, options, getDependencies);
};

module.exports = config;
