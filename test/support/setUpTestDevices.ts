import { TestDevice } from './testDevice';
import type { TestServer } from './testServer';

/** Returns a function that starts a signed-in, synced device. Devices stop after each test. */
export function setUpTestDevices(server: TestServer) {
  const devices: TestDevice[] = [];
  afterEach(() => devices.splice(0).forEach((device) => device.stopApp()));

  return async function startDevice(reader: { token: string }, timeZone = 'UTC') {
    const device = new TestDevice(server.url, server.clock);
    devices.push(device);
    device.timeZone = timeZone;
    await device.storeSession(reader.token);
    await device.startApp();
    await device.reader.logStore.syncNow();
    return device;
  };
}
