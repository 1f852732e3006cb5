import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useReader } from '../../services/hooks';

/** A reminder's target. The book is looked up on the tap, because it can change after scheduling. */
export function CurrentBookRedirect(): null {
  const entryId = useReader()?.logStore.currentEntry?.id;
  useFocusEffect(
    useCallback(() => {
      if (entryId) router.replace({ pathname: '/entry/[entryId]', params: { entryId } });
      else router.dismissTo('/');
    }, [entryId]),
  );
  return null;
}
