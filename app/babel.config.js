const NATIVE_CONFIG = { presets: ['babel-preset-expo'] };

// The preset takes no options for the worklets plugin. Without this one, the bundle also holds the
// source text of every worklet, which only a phone's UI thread runs.
const WEB_CONFIG = {
  presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web') ? WEB_CONFIG : NATIVE_CONFIG;
