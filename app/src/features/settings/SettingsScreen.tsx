import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useAccount } from '../../services/hooks';
import { Divider } from '../../ui/Divider';
import { Screen } from '../../ui/Screen';
import { SignInPrompt } from '../auth/SignInPrompt';
import { ExportRows } from '../exports/ExportRows';
import { ImportRow } from '../imports/ImportRow';
import { RemindersRow } from '../reminders/RemindersRow';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { CommunitySection } from './CommunitySection';
import { messages } from './messages';
import { ProfileSection } from './ProfileSection';
import { SettingsSection } from './SettingsSection';

export function SettingsScreen(): ReactElement {
  const account = useAccount();
  return (
    <Screen title={messages.title}>
      {account ? (
        <ProfileSection account={account} />
      ) : (
        <SignInPrompt
          icon={UserRound}
          title={messages.guestTitle}
          message={messages.guestMessage}
        />
      )}
      {account && (
        <SettingsSection title={messages.habit}>
          <RemindersRow />
        </SettingsSection>
      )}
      {account && (
        <SettingsSection title={messages.library}>
          <ImportRow />
          <Divider />
          <ExportRows />
        </SettingsSection>
      )}
      <AppearanceSection />
      <CommunitySection accountId={account?.id} />
      {account && <AccountSection email={account.email} />}
    </Screen>
  );
}
