import type { ReactElement } from 'react';
import { goBack } from '../../navigation/goBack';
import { useReader } from '../../services/hooks';
import { useDiscardGuard } from '../../ui/discardGuard';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { SignInPrompt } from '../auth/SignInPrompt';
import type { AccountStore } from './AccountStore';
import { messages } from './messages';
import { ProfileFormScreen } from './ProfileFormScreen';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen(): ReactElement {
  const reader = useReader();
  if (reader) return <EditProfile accountStore={reader.accountStore} />;
  return (
    <Screen title={messages.editTitle}>
      <SignInPrompt title={messages.guestTitle} />
    </Screen>
  );
}

function EditProfile({ accountStore }: { accountStore: AccountStore }): ReactElement {
  const form = useProfileForm(accountStore, leaveAfterSave);
  const { allowLeave } = useDiscardGuard(form.hasChanges);

  function leaveAfterSave(): void {
    showToast(messages.saved);
    allowLeave();
    goBack();
  }

  return (
    <ProfileFormScreen
      title={messages.editTitle}
      account={accountStore.account}
      form={form}
      submitLabel={messages.save}
    />
  );
}
