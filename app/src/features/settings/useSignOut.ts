import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useAppServices, useBackend } from '../../services/hooks';
import { useConfirm } from '../../ui/confirm';
import { showErrorToast, showToast } from '../../ui/toast';
import { messages } from './messages';

interface SignOutActions {
  signOutHere(): Promise<void>;
  signOutEverywhere(): Promise<void>;
}

export function useSignOut(): SignOutActions {
  const { sessionStore } = useAppServices();
  const { api } = useBackend();
  const confirm = useConfirm();
  const signOut = useMutation({
    mutationFn: ({ everywhere }: { everywhere: boolean }) =>
      everywhere
        ? sessionStore.signOutWith(() => api.signOut({ everywhere }))
        : sessionStore.signOut(),
    onSuccess() {
      showToast(messages.signedOut);
      router.dismissTo('/');
    },
    onError: () => showErrorToast(messages.signOutFailed),
  });

  /** Signing out deletes the device's copy of the log, including rows that were never sent. */
  function getUnsentWarning(): string | undefined {
    const pendingCount = sessionStore.reader?.logStore.pendingCount;
    return pendingCount ? messages.unsentChanges(pendingCount) : undefined;
  }

  return {
    async signOutHere() {
      const message = getUnsentWarning();
      const question = { title: messages.signOutTitle, message, confirmLabel: messages.signOut };
      if (message && !(await confirm({ ...question, destructive: true }))) return;
      signOut.mutate({ everywhere: false });
    },
    async signOutEverywhere() {
      const isConfirmed = await confirm({
        title: messages.signOutEverywhereTitle,
        message: getUnsentWarning() ?? messages.signOutEverywhereMessage,
        confirmLabel: messages.signOutEverywhere,
        destructive: true,
      });
      if (isConfirmed) signOut.mutate({ everywhere: true });
    },
  };
}
