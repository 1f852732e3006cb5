import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { messages } from '../navigation/messages';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen title={messages.notFoundTitle} hideTitle>
      <EmptyState
        icon={Compass}
        title={messages.notFoundTitle}
        message={messages.notFoundMessage}
        action={{ label: messages.goHome, onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
