import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useAccount, useReader } from '../../services/hooks';
import type { ReaderServices } from '../../services/readerServices';
import { openSignIn } from './openSignIn';

type ReaderAction = (reader: ReaderServices) => unknown;

/**
 * Returns a function that runs `action` for a signed-in reader. For a guest it opens sign-in, and
 * runs `action` when this screen regains focus, unless sign-in was cancelled.
 *
 * The calling component must stay mounted meanwhile. A deferred `action` is a closure from the
 * guest's render, so it writes through `reader` or a mutation's `mutate`, which are always current,
 * and never through a captured `api`.
 */
export function useRequireReader(): (action: ReaderAction) => void {
  const signedInReader = useReader();
  const hasProfile = Boolean(useAccount()?.nickname);
  const reader = hasProfile ? signedInReader : null;
  const isFocused = useIsFocused();
  const deferredAction = useRef<ReaderAction | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const action = deferredAction.current;
    deferredAction.current = null;
    if (reader) action?.(reader);
  }, [isFocused, reader]);

  return useCallback(
    (action) => {
      if (reader) {
        action(reader);
        return;
      }
      deferredAction.current = action;
      openSignIn();
    },
    [reader],
  );
}
