const path = require('node:path');

/** Name prefixes of the packages that ship ES modules, JSX or Flow. */
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'burnt',
  'lucide-react-native',
  'mobx',
  'standard-navigation',
  'uuid',
];

/** Those that need nothing of Expo's Babel preset. SWC compiles them many times faster. */
const SWC_PACKAGES = [
  '@shopify/flash-list',
  'expo-router/build',
  'lucide-react-native',
  'mobx',
  'react-native-(gesture-handler|reanimated|screens|svg)/lib',
  'standard-navigation',
  'uuid',
];

/** Returns a project that runs every test in test/native under jest-expo's `platform` preset. */
function createPlatformProject(platform) {
  const babelTransform = [
    'babel-jest',
    {
      configFile: path.join(__dirname, 'babel.config.js'),
      caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    },
  ];
  const swcTransform = [
    '@swc/jest',
    {
      jsc: {
        parser: { syntax: 'ecmascript', jsx: true },
        transform: {
          react: { runtime: 'automatic' },
          optimizer: {
            simplify: false,
            globals: { vars: { 'process.env.EXPO_OS': `'${platform}'` } },
          },
        },
      },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.dirname(__dirname),
    roots: ['<rootDir>/app/src', '<rootDir>/test/native'],
    testMatch: ['<rootDir>/test/native/**/*.test.tsx'],
    clearMocks: true,
    sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
    testEnvironment: '<rootDir>/test/native/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      [`/node_modules/(${SWC_PACKAGES.join('|')}).*\\.m?js$`]: swcTransform,
      '\\.[jt]sx?$': babelTransform,
      '\\.mjs$': babelTransform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      '<rootDir>/test/native/hermesGlobals.ts',
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  };
}

module.exports = { testTimeout: 60_000, projects: ['ios', 'android'].map(createPlatformProject) };
