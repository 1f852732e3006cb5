// A browser keeps the focused field above the keyboard itself. The library's views do nothing
// there, but they load Reanimated before the first paint.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';
