import { fireEvent, screen } from '@testing-library/react-native';
import { List } from '../../../app/src/ui/List';
import { Text } from '../../../app/src/ui/Text';
import { renderUi } from '../renderUi';

function renderList(props = {}) {
  renderUi(
    <List
      items={[]}
      getKey={(title) => title}
      renderItem={(title) => <Text>{title}</Text>}
      empty={{ title: 'No books found' }}
      {...props}
    />,
  );
}

test('shows the empty state when there are no items', () => {
  renderList();
  expect(screen.getByText('No books found')).toBeOnTheScreen();
});

test('shows a skeleton while the first page loads', () => {
  renderList({ isLoading: true });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('offers a retry after an error', () => {
  const onRetry = jest.fn();
  renderList({ isError: true, onRetry });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('keeps loaded items under the offline message', () => {
  renderList({ items: ['Dune'], isOffline: true, offlineMessage: 'Search needs a connection' });
  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('Dune')).toBeOnTheScreen();
});

test('requests the next page when the end is in view', () => {
  const onLoadMore = jest.fn();
  renderList({ items: ['Dune'], hasMore: true, onLoadMore });
  expect(onLoadMore).toHaveBeenCalledTimes(1);
});

test('does not request the next page after an error', () => {
  const onLoadMore = jest.fn();
  renderList({ items: ['Dune'], hasMore: true, isError: true, onLoadMore });
  expect(onLoadMore).not.toHaveBeenCalled();
});
