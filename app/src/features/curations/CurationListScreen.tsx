import type { ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { openSearch } from '../search/navigation';
import { CurationCard } from './CurationCard';
import { CurationSkeleton } from './CurationSkeleton';
import { messages } from './messages';
import { openCuration } from './navigation';

export function CurationListScreen(): ReactElement {
  const curations = useApiList('listCurations', {}, { persist: true });
  return (
    <Screen hideTitle title={messages.fromEditors} scroll={false}>
      <List
        {...curations}
        gap="xl"
        header={
          <Text variant="display" headingLevel={1}>
            {messages.fromEditors}
          </Text>
        }
        renderItem={(curation) => (
          <CurationCard curation={curation} onPress={() => openCuration(curation.id)}>
            {curation.note ? (
              <Text color="muted" numberOfLines={2}>
                {curation.note}
              </Text>
            ) : null}
          </CurationCard>
        )}
        getKey={({ id }) => id}
        skeleton={<CurationSkeleton />}
        empty={{ ...messages.empty, action: { label: messages.searchBooks, onPress: openSearch } }}
      />
    </Screen>
  );
}
