import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';
import { messages } from './messages';

const ERROR_DEFAULTS = {
  icon: CircleAlert,
  title: messages.errorTitle,
  message: messages.errorMessage,
};
const OFFLINE_DEFAULTS = {
  icon: WifiOff,
  title: messages.offlineTitle,
  message: messages.offlineMessage,
};

interface ErrorStateProps {
  title?: string;
  message?: string;
  /** Selects the offline icon and default text. */
  offline?: boolean;
  onRetry?: () => void;
}

export function ErrorState({ title, message, offline, onRetry }: ErrorStateProps): ReactElement {
  const defaults = offline ? OFFLINE_DEFAULTS : ERROR_DEFAULTS;
  return (
    <View role="alert">
      <EmptyState
        icon={defaults.icon}
        title={title ?? defaults.title}
        message={message ?? defaults.message}
        action={onRetry && { label: messages.retry, onPress: onRetry }}
      />
    </View>
  );
}
