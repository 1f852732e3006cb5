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
config.transformer.getTransformOptions = async (entryFiles, options, getDependencies) => {
  if (!options.dev && options.platform !== 'web') {
    assertReleaseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
  }
  const defaults = await getDefaultTransformOptions(entryFiles, options, getDependencies);
  // Each module is then evaluated on first use, so a page load skips most of every large library.
  const inlineRequires = options.platform === 'web';
  return { ...defaults, transform: { ...defaults.transform, inlineRequires } };
};

module.exports = config;
