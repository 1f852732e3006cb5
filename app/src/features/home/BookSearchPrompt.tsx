import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { EmptyState, type EmptyStateProps } from '../../ui/EmptyState';
import { SectionHeader } from '../../ui/SectionHeader';
import { SubjectChips } from '../books/SubjectChips';
import { messages as logMessages } from '../log/messages';
import { openSearch } from '../search/navigation';
import { messages } from './messages';

const SEARCH_ACTION = { label: logMessages.searchBooks, icon: Search, onPress: openSearch };
const SUBJECTS = ['classics', 'fantasy', 'mystery', 'science fiction', 'romance', 'history'];

/** Leads to search, and to a few subjects for a reader who has no title in mind. */
export function BookSearchPrompt(props: Omit<EmptyStateProps, 'action'>): ReactElement {
  return (
    <>
      <Card>
        <EmptyState {...props} action={SEARCH_ACTION} />
      </Card>
      <Column gap="xs">
        <SectionHeader title={messages.browseSubjects} />
        <SubjectChips subjects={SUBJECTS} />
      </Column>
    </>
  );
}
