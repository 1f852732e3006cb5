import { RELATIONS, type Relation } from '@reading-habit/core/follows/contract';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { useApiList } from '../../services/useApiList';
import { useApiQuery } from '../../services/useApiQuery';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { FindReadersButton } from './FindReadersButton';
import { messages } from './messages';
import { ProfileGate } from './ProfileGate';
import { ReaderRow } from './ReaderRow';
import { ReaderRowsSkeleton } from './skeletons';

const RELATION_OPTIONS = RELATIONS.map((value) => ({ value, label: messages.relations[value] }));

interface RelatedReadersProps {
  userId: string;
  relation: Relation;
}

export function RelatedReadersScreen({ userId, relation }: RelatedReadersProps): ReactElement {
  const profile = useApiQuery('getProfile', { userId }, { enabled: useReader() !== null });
  const title = profile.data?.nickname ?? messages.connections;
  return (
    <Screen title={title} scroll={false} actions={<FindReadersButton />}>
      <ProfileGate>
        <SegmentedControl
          role="tab"
          label={messages.connections}
          options={RELATION_OPTIONS}
          value={relation}
          onChange={(value) => router.setParams({ relation: value })}
        />
        <RelatedReaderList key={relation} userId={userId} relation={relation} />
      </ProfileGate>
    </Screen>
  );
}

function RelatedReaderList({ userId, relation }: RelatedReadersProps): ReactElement {
  const readers = useApiList('listRelatedReaders', { userId, relation });
  return (
    <List
      {...readers}
      renderItem={(reader) => <ReaderRow reader={reader} />}
      getKey={(reader) => reader.id}
      skeleton={<ReaderRowsSkeleton />}
      empty={{ icon: Users, ...messages.emptyRelations[relation] }}
      offlineMessage={messages.offline}
    />
  );
}
