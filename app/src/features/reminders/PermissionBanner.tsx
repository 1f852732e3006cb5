import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { HAS_SYSTEM_NOTIFICATIONS } from '../../device/notifications';
import { useNotificationPermission } from '../../services/NotificationProvider';
import { Banner } from '../../ui/Banner';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { messages } from './messages';

export function PermissionBanner({ hasReminders }: { hasReminders: boolean }): ReactElement | null {
  const { permission, requestPermission } = useNotificationPermission();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  // Reminders that were added on another device have not prompted on this one.
  if (permission === 'undetermined' && hasReminders) {
    const action = { label: messages.allow, onPress: requestPermission };
    return (
      <Banner
        tone="accent"
        icon={BellOff}
        message={messages.permissionUndetermined}
        action={action}
      />
    );
  }
  if (permission !== 'denied') return null;

  const action = HAS_SYSTEM_NOTIFICATIONS
    ? { label: messages.openSettings, onPress: () => void Linking.openSettings() }
    : { label: messages.showBrowserHelp, onPress: () => setIsHelpOpen(true) };
  return (
    <>
      <Banner tone="accent" icon={BellOff} message={messages.permissionDenied} action={action} />
      <Sheet
        visible={isHelpOpen}
        title={messages.browserHelpTitle}
        onClose={() => setIsHelpOpen(false)}
      >
        <Text>{messages.browserHelp}</Text>
      </Sheet>
    </>
  );
}
