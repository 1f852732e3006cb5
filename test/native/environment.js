const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const Database = require('better-sqlite3');
const tsx = require('tsx/cjs/api');
const { WebSocket } = require('ws');

function loadTestServerModule() {
  const unregister = tsx.register();
  try {
    return require('../support/testServer');
  } finally {
    unregister();
  }
}

/** Exposes `nodeRuntime`: what must run outside the sandbox, where React Native mocks the globals. */
module.exports = class NativeTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeRuntime = { Database, fetch, loadTestServerModule, WebSocket };
  }
};
