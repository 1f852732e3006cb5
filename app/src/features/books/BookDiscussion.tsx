import { useState, type ReactElement, type ReactNode } from 'react';
import { List, type ListProps } from '../../ui/List';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useBookPostListProps } from '../posts/useBookPostListProps';
import { useReviewListProps } from '../reviews/useReviewListProps';
import { useThoughtListProps } from '../thoughts/useThoughtListProps';
import { messages } from './messages';

const TABS = [
  { value: 'reviews', label: messages.discussion.reviews },
  { value: 'thoughts', label: messages.discussion.thoughts },
  { value: 'posts', label: messages.discussion.posts },
] as const;

interface BookDiscussionProps {
  bookId: string;
  reviewCount?: number;
  /** The sections that scroll above the tabs. */
  header: ReactNode;
  /** Called on pull to refresh, which also refreshes the selected tab. */
  onRefreshHeader: () => void;
}

/** The tabs share one `List`, so that switching between them keeps the scroll position. */
export function BookDiscussion({
  bookId,
  reviewCount,
  header,
  onRefreshHeader,
}: BookDiscussionProps): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('reviews');
  const reviewListProps = useReviewListProps(bookId, reviewCount);
  const thoughtListProps = useThoughtListProps(bookId, { enabled: tab === 'thoughts' });
  const postListProps = useBookPostListProps(bookId, { enabled: tab === 'posts' });

  function renderList<Item>(listProps: ListProps<Item>): ReactElement {
    return (
      <List
        {...listProps}
        getItemType={() => tab}
        header={
          <>
            {header}
            <SegmentedControl
              label={messages.discussion.label}
              options={TABS}
              value={tab}
              onChange={setTab}
            />
            {listProps.header}
          </>
        }
        onRefresh={() => {
          onRefreshHeader();
          return listProps.onRefresh?.();
        }}
      />
    );
  }

  if (tab === 'reviews') return renderList(reviewListProps);
  return renderList(tab === 'thoughts' ? thoughtListProps : postListProps);
}
