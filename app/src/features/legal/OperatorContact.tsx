import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useApiQuery } from '../../services/useApiQuery';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { showErrorToast } from '../../ui/toast';
import { messages } from './messages';

function openMailApp(email: string): void {
  Linking.openURL(`mailto:${email}`).catch(() => showErrorToast(messages.noMailApp));
}

export function OperatorContact(): ReactElement {
  const { data, isLoading, refetch } = useApiQuery('getOperator', {}, { persist: true });
  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton width="60%" />
      </SkeletonGroup>
    );
  }
  if (!data) {
    return (
      <Banner
        message={messages.contactFailed}
        action={{ label: messages.retry, onPress: refetch }}
      />
    );
  }
  const { contactEmail } = data;
  if (!contactEmail) return <Text color="muted">{messages.noContact}</Text>;
  return (
    <ListRow
      icon={Mail}
      title={contactEmail}
      subtitle={messages.contactHint}
      onPress={() => openMailApp(contactEmail)}
    />
  );
}
