import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { useConfirm } from '../../ui/confirm';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { messages } from './messages';
import type { SearchHistory } from './useSearchHistory';

interface RecentSearchesProps {
  history: SearchHistory;
  onSelect: (query: string) => void;
}

export function RecentSearches({ history, onSelect }: RecentSearchesProps): ReactElement | null {
  const confirm = useConfirm();
  if (history.queries.length === 0) return null;

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirm({ ...messages.clearHistoryConfirmation, destructive: true });
    if (isConfirmed) history.clearQueries();
  }

  return (
    <Column>
      <SectionHeader
        title={messages.recentSearches}
        action={{ label: messages.clearHistory, onPress: confirmClear }}
      />
      {history.queries.map((query) => (
        <ListRow
          key={query}
          icon={History}
          title={query}
          onPress={() => onSelect(query)}
          trailing={
            <IconButton
              icon={X}
              size={18}
              color="muted"
              label={messages.removeFromHistory(query)}
              onPress={() => history.removeQuery(query)}
            />
          }
        />
      ))}
    </Column>
  );
}
