import 'expo-router/testing-library';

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

jest.mock('@react-native-community/netinfo', () => jest.requireActual('./fakes/netInfo'));
jest.mock('expo-notifications', () => jest.requireActual('./fakes/notifications'));
jest.mock('expo-secure-store', () => jest.requireActual('./fakes/secureStore'));
jest.mock('expo-sqlite', () => jest.requireActual('./fakes/sqlite'));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'UTC' }] }));
