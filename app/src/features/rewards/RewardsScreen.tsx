import Award from 'lucide-react-native/icons/award';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { ReaderServices } from '../../services/readerServices';
import { useApiList } from '../../services/useApiList';
import { useInvalidateOnChange } from '../../services/useInvalidateOnChange';
import { Card } from '../../ui/Card';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { ReaderGate } from '../auth/ReaderGate';
import { BadgeGrid } from './BadgeGrid';
import { LevelBar } from './LevelBar';
import { messages } from './messages';
import { PointEventRow } from './PointEventRow';
import { PointRulesButton } from './PointRulesButton';

const RewardList = observer(function RewardList({
  reader,
}: {
  reader: ReaderServices;
}): ReactElement {
  const { accountStore } = reader;
  const { points } = accountStore.account;
  const list = useApiList('listPointEvents', {}, { persist: true });
  useInvalidateOnChange('listPointEvents', points);
  return (
    <List
      {...list}
      gap="none"
      getKey={({ id }) => id}
      renderItem={(event) => <PointEventRow event={event} />}
      onRefresh={() => Promise.all([list.onRefresh(), accountStore.refreshAccount()])}
      offlineMessage={messages.history.offline}
      empty={{ ...messages.history.empty, icon: Award }}
      header={
        <>
          <Card>
            <Text variant="display">{messages.points(points)}</Text>
            <LevelBar points={points} />
          </Card>
          <SectionHeader title={messages.badgesTitle} />
          <BadgeGrid reader={reader} />
          <SectionHeader title={messages.history.title} />
        </>
      }
    />
  );
});

export function RewardsScreen(): ReactElement {
  return (
    <Screen title={messages.title} scroll={false} actions={<PointRulesButton />}>
      <ReaderGate icon={Award} {...messages.guest}>
        {(reader) => <RewardList reader={reader} />}
      </ReaderGate>
    </Screen>
  );
}
