import type { Device } from '../../services/device';

// Not in the account's storage, because the key is needed after a sign-out has erased that.
const NAMESPACE = 'device';
const DEVICE_KEY_RECORD = { collection: 'signIn', key: 'deviceKey' };

export function readDeviceKey(device: Device): Promise<string | undefined> {
  const { collection, key } = DEVICE_KEY_RECORD;
  return device.openStorage(NAMESPACE).readRecord(collection, key);
}

export function writeDeviceKey(device: Device, value: string): Promise<void> {
  return device.openStorage(NAMESPACE).writeRecords([{ ...DEVICE_KEY_RECORD, value }]);
}
