import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useAccount } from '../../services/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SignInPrompt } from '../auth/SignInPrompt';
import { DeletionForm } from './DeletionForm';
import { messages } from './messages';
import { useDeletionRequest } from './useDeletionRequest';

function DeletionContent(): ReactElement {
  const account = useAccount();
  const request = useDeletionRequest();

  if (request.isSuccess) {
    return (
      <EmptyState
        icon={Check}
        title={messages.confirmedTitle}
        message={messages.confirmedMessage}
        action={{ label: messages.done, onPress: () => router.dismissTo('/') }}
      />
    );
  }
  // The session ends before the request settles.
  if (account || request.isPending) return <DeletionForm request={request} />;
  return (
    <SignInPrompt icon={UserRound} title={messages.guestTitle} message={messages.guestMessage} />
  );
}

export function DeletionScreen(): ReactElement {
  return (
    <Screen title={messages.title}>
      <DeletionContent />
    </Screen>
  );
}
