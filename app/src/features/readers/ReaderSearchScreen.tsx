import { MAX_READER_QUERY_LENGTH } from '@reading-habit/core/readers/rules';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState, type ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { ReaderSuggestions } from '../readerSuggestions/ReaderSuggestions';
import { useSearchQuery } from '../search/useSearchQuery';
import { messages } from './messages';
import { ProfileGate } from './ProfileGate';
import { ReaderRow } from './ReaderRow';
import { ReaderRowsSkeleton } from './skeletons';

export function ReaderSearchScreen(): ReactElement {
  return (
    <Screen title={messages.findReaders} scroll={false}>
      <ProfileGate>
        <ReaderSearch />
      </ProfileGate>
    </Screen>
  );
}

function ReaderSearch(): ReactElement {
  const [text, setText] = useState('');
  const query = useSearchQuery(text);
  const hasQuery = query !== '';
  const readers = useApiList(
    'searchReaders',
    { q: query },
    { enabled: hasQuery, keepPrevious: hasQuery },
  );
  return (
    <>
      <SearchField
        autoFocus
        label={messages.searchLabel}
        placeholder={messages.searchPlaceholder}
        maxLength={MAX_READER_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <List
        {...readers}
        onRefresh={hasQuery ? readers.onRefresh : undefined}
        renderItem={(reader) => <ReaderRow reader={reader} />}
        getKey={(reader) => reader.id}
        skeleton={<ReaderRowsSkeleton />}
        empty={{
          icon: UserRoundSearch,
          ...(hasQuery ? messages.noResults : messages.searchPrompt),
        }}
        footer={!hasQuery && <ReaderSuggestions />}
        offlineMessage={messages.offline}
      />
    </>
  );
}
