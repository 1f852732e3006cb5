const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const Database = require('better-sqlite3');
const tsx = require('tsx/cjs/api');
const { WebSocket } = require('ws');

function loadServerModules() {
  const unregister = tsx.register();
  try {
    return { ...require('../support/testServer'), ...require('../../dev/demo/seedDemo') };
  } finally {
    unregister();
  }
}

/** Exposes `nodeRuntime`: what must run outside the sandbox, where React Native mocks the globals. */
module.exports = class NativeTestEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.nodeRuntime = { Database, fetch, loadServerModules, WebSocket };
    this.global.setTimeout = (...args) => this.trackTimer(setTimeout(...args));
    this.global.setInterval = (...args) => this.trackTimer(setInterval(...args));
  }

  async teardown() {
    // The app's cache expiry and retry timers would keep jest's process alive.
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }

  trackTimer(timer) {
    this.timers.push(timer);
    return timer;
  }
};
