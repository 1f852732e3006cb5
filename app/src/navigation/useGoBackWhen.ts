import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { goBack } from './goBack';

/** Leaves the calling screen once `isDone` is true, which it may be from the start after a link. */
export function useGoBackWhen(isDone: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isDone && isFocused) goBack();
  }, [isDone, isFocused]);
}
