import { useFocusEffect } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../services/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { DecisionList } from './DecisionList';
import { messages } from './messages';
import { QueueList } from './QueueList';
import { SuspendedList } from './SuspendedList';
import { useRefreshModerationLists } from './useDecision';

const SECTIONS = ['queue', 'decisions', 'suspended'] as const;
const SECTION_OPTIONS = SECTIONS.map((value) => ({ value, label: messages.sections[value] }));

export function ModerationScreen(): ReactElement {
  const isModerator = useAccount()?.role === 'moderator';
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('queue');
  const refreshLists = useRefreshModerationLists();
  // A tab stays mounted, so returning to it would otherwise show an old queue.
  useFocusEffect(refreshLists);

  if (!isModerator) {
    return (
      <Screen header="tab" title={messages.title}>
        <EmptyState icon={Shield} {...messages.moderatorsOnly} />
      </Screen>
    );
  }
  return (
    <Screen
      header="tab"
      title={messages.title}
      scroll={false}
      actions={<IconButton icon={RefreshCw} label={messages.refresh} onPress={refreshLists} />}
    >
      <SegmentedControl
        role="tab"
        label={messages.title}
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'queue' && <QueueList />}
      {section === 'decisions' && <DecisionList />}
      {section === 'suspended' && <SuspendedList />}
    </Screen>
  );
}
