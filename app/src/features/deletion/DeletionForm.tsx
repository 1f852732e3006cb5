import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../services/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/Checkbox';
import { useConfirm } from '../../ui/confirm';
import { Text } from '../../ui/Text';
import { ExportRows } from '../exports/ExportRows';
import { SettingsSection } from '../settings/SettingsSection';
import { DeletionSummary } from './DeletionSummary';
import { messages } from './messages';
import type { DeletionRequest } from './useDeletionRequest';

export function DeletionForm({ request }: { request: DeletionRequest }): ReactElement {
  const [erasePosts, setErasePosts] = useState(false);
  const isOnline = useIsOnline();
  const confirm = useConfirm();

  async function confirmDeletion(): Promise<void> {
    if (await confirm(messages.confirmation({ erasePosts }))) request.mutate({ erasePosts });
  }

  return (
    <>
      <Text color="muted">{messages.introduction}</Text>
      <SettingsSection title={messages.exportTitle}>
        <ExportRows />
      </SettingsSection>
      <DeletionSummary erasePosts={erasePosts} />
      <Checkbox
        label={messages.erasePosts}
        value={erasePosts}
        onChange={setErasePosts}
        disabled={request.isPending}
      />
      {!isOnline && <Banner icon={WifiOff} message={messages.offline} />}
      {isOnline && request.isError && <Banner tone="danger" message={messages.failed} />}
      <Button
        variant="danger"
        label={messages.title}
        loading={request.isPending}
        disabled={!isOnline}
        onPress={confirmDeletion}
      />
    </>
  );
}
