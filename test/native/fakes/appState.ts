import { AppState } from 'react-native';

/** Moves the app that the current test launched to the background and back. */
export function returnFromBackground() {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  for (const listener of listeners) listener('background');
  for (const listener of listeners) listener('active');
}
