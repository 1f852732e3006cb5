import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { DeletionRow } from '../deletion/DeletionRow';
import { messages } from './messages';
import { SettingsSection } from './SettingsSection';
import { useSignOut } from './useSignOut';

export function AccountSection({ email }: { email: string }): ReactElement {
  const { signOutHere, signOutEverywhere } = useSignOut();
  return (
    <SettingsSection title={messages.account}>
      <ListRow icon={Mail} title={messages.email} subtitle={email} />
      <Divider />
      <ListRow icon={LogOut} title={messages.signOut} showChevron={false} onPress={signOutHere} />
      <Divider />
      <ListRow
        icon={MonitorSmartphone}
        title={messages.signOutEverywhere}
        subtitle={messages.signOutEverywhereHint}
        showChevron={false}
        onPress={signOutEverywhere}
      />
      <Divider />
      <DeletionRow />
    </SettingsSection>
  );
}
