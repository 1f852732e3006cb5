import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { messages as blockMessages } from '../blocks/messages';
import { messages as legalMessages } from '../legal/messages';
import { openProfile } from '../readers/navigation';
import { messages } from './messages';
import { SettingsSection } from './SettingsSection';

/** `accountId` is absent for a guest. */
export function CommunitySection({ accountId }: { accountId?: string }): ReactElement {
  return (
    <SettingsSection title={messages.community}>
      {accountId !== undefined && (
        <>
          <ListRow
            icon={UserRound}
            title={messages.publicProfile}
            onPress={() => openProfile(accountId)}
          />
          <Divider />
          <ListRow
            icon={Ban}
            title={blockMessages.title}
            onPress={() => router.push('/blocked-readers')}
          />
          <Divider />
        </>
      )}
      <ListRow
        icon={ScrollText}
        title={legalMessages.rules.title}
        onPress={() => router.push('/rules')}
      />
      <Divider />
      <ListRow
        icon={Lock}
        title={legalMessages.privacy.title}
        onPress={() => router.push('/privacy')}
      />
    </SettingsSection>
  );
}
