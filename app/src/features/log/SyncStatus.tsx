import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { LucideIcon } from 'lucide-react-native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../services/hooks';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { LogStore } from './LogStore';
import { messages } from './messages';

function describeSync(logStore: LogStore, isOnline: boolean): { icon: LucideIcon; text: string } {
  const { pendingCount, rejectedCount, isSyncFailing, isLoading } = logStore;
  if (isOnline && !isSyncFailing) {
    if (pendingCount > 0 || isLoading) return { icon: CloudUpload, text: messages.syncing };
    return rejectedCount > 0
      ? { icon: CloudOff, text: messages.partlySynced }
      : { icon: CloudCheck, text: messages.synced };
  }
  if (pendingCount > 0) return { icon: CloudOff, text: messages.waitingToSync(pendingCount) };
  return { icon: CloudOff, text: isOnline ? messages.syncFailing : messages.offline };
}

export const SyncStatus = observer(function SyncStatus({
  logStore,
}: {
  logStore: LogStore;
}): ReactElement {
  const { icon, text } = describeSync(logStore, useIsOnline());
  return (
    <Row gap="xs">
      <Icon icon={icon} size={16} color="muted" />
      <Text variant="caption" color="muted" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
