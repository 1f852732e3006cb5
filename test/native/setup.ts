import 'expo-router/testing-library';
import { NativeModules, ScrollView } from 'react-native';
import { getNetworkState } from './fakes/netInfo';

// expo-router's testing library installs Reanimated's mock, which crashes react-native-sortables.
// The real module runs on its JavaScript implementation.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('burnt', () => ({ toast: jest.fn() }));

// FlashList's own jestSetup replaces the component with an export that version 2.0 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const windowLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => windowLayout,
    measureFirstChildLayout: () => windowLayout,
    measureItemLayout: () => ({ ...windowLayout, height: 100 }),
  };
});

// On Android the picker looks up its native modules at import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'readinghabit', extra: { eas: {} } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

jest.mock('expo-file-system', () => jest.requireActual('./fakes/fileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakes/imageManipulator'));
jest.mock('expo-notifications', () => jest.requireActual('./fakes/notifications'));
jest.mock('expo-secure-store', () => jest.requireActual('./fakes/secureStore'));
jest.mock('expo-sqlite', () => jest.requireActual('./fakes/sqlite'));
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./fakes/Modal'));
jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  jest.requireActual('./fakes/networking'),
);

// NetInfo itself is real, so that its reachability check runs against the server.
NativeModules.RNCNetInfo.getCurrentState.mockImplementation(async () => getNetworkState());

// The mock has no native tag, which Reanimated would report as an unattached animated ref.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

// renderRouter installs fake timers and never removes them.
afterEach(() => {
  jest.useRealTimers();
});

// The preset's `performance.now` is a mock, which would record each of React's many calls.
performance.now = Date.now;

// In development React captures a stack for each element, which Jest's limit of 100 makes slow.
Error.stackTraceLimit = 10;
