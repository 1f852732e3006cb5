import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useConfirm } from './confirm';
import { messages } from './messages';

/** Returns a function that resolves to true if nothing was typed or the reader agrees to lose it. */
export function useConfirmDiscard(): (isDirty: boolean) => Promise<boolean> {
  const confirm = useConfirm();
  return async (isDirty) => !isDirty || confirm({ ...messages.discard, destructive: true });
}

/**
 * Asks before the screen is left while `isDirty`, whether by its header, a swipe or Android's back
 * button. Call `allowLeave` after a successful save, before navigating.
 */
export function useDiscardGuard(isDirty: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard(!isSaved.current)) navigation.dispatch(data.action);
  });

  return {
    allowLeave: () => {
      isSaved.current = true;
    },
  };
}
