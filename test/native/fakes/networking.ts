import { DeviceEventEmitter } from 'react-native';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';

let lastRequestId = 0;

async function performRequest(requestId: number, url: string, init: RequestInit) {
  const emitEvent = (name: string, ...args: unknown[]) =>
    DeviceEventEmitter.emit(name, [requestId, ...args]);
  try {
    const response = await fetch(url, init);
    emitEvent('didReceiveNetworkResponse', response.status, {}, url);
    emitEvent('didReceiveNetworkData', await response.text());
    emitEvent('didCompleteNetworkResponse', '', false);
  } catch (error) {
    emitEvent('didCompleteNetworkResponse', error.message, error.name === 'TimeoutError');
  }
}

/** The native side of React Native's XMLHttpRequest, which receives a binary body as base64. */
export default {
  addListener: (name, listener) => DeviceEventEmitter.addListener(name, listener),
  abortRequest: jest.fn(),
  sendRequest(method, _name, url, headers, data, _type, _isIncremental, _timeout, onCreated) {
    const body = Buffer.from(convertRequestBody(data).base64, 'base64');
    lastRequestId += 1;
    onCreated(lastRequestId);
    void performRequest(lastRequestId, url, { method, headers, body });
  },
};
