import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/**
 * Calls `getValue` only while the screen has focus, and otherwise returns its last result, so that a
 * covered screen observes nothing. The caller must be a MobX observer, and `getValue` must return
 * the same reference until its data changes, as a computed does.
 */
export function useValueWhileFocused<Value>(getValue: () => Value): Value {
  const [lastValue, setLastValue] = useState(getValue);
  const value = useIsFocused() ? getValue() : lastValue;
  if (value !== lastValue) setLastValue(value);
  return value;
}
