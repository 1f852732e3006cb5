import Flame from 'lucide-react-native/icons/flame';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { useInvalidateOnChange } from '../../services/useInvalidateOnChange';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { ReaderGate } from '../auth/ReaderGate';
import type { ChallengeStore } from './ChallengeStore';
import { messages } from './messages';
import { openChallenges } from './navigation';
import { RunHistoryCard } from './RunHistoryCard';

const RunList = observer(function RunList({
  challengeStore,
}: {
  challengeStore: ChallengeStore;
}): ReactElement {
  const list = useApiList('listChallengeRuns', {}, { persist: true });
  useInvalidateOnChange('listChallengeRuns', challengeStore.storedRuns.value);
  return (
    <List
      {...list}
      items={list.items.map((run) => challengeStore.previewRun(run))}
      getKey={({ id }) => id}
      renderItem={(run) => <RunHistoryCard run={run} />}
      empty={{
        ...messages.history.empty,
        icon: Flame,
        action: { label: messages.history.browse, onPress: openChallenges },
      }}
    />
  );
});

export function ChallengeHistoryScreen(): ReactElement {
  return (
    <Screen title={messages.history.title} scroll={false}>
      <ReaderGate icon={Flame} {...messages.history.guest}>
        {({ challengeStore }) => <RunList challengeStore={challengeStore} />}
      </ReaderGate>
    </Screen>
  );
}
