import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { StarRatingInput } from '../../ui/StarRating';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import type { EntryEditorProps } from '../log/entryProps';
import { saveEdit } from '../log/saveEdit';
import { messages } from './messages';

/** The private rating, which is saved as soon as it is pressed. */
export const RatingRow = observer(function RatingRow({
  logStore,
  entry,
}: EntryEditorProps): ReactElement {
  // A computed, so that the stars are not rendered in the same frame as saved progress.
  const savedRating = computed(() => logStore.getEntry(entry.id)?.rating ?? null).get();
  return (
    <Row wrap justify="space-between" style={{ gap: 0, paddingVertical: spacing.xs }}>
      <Column>
        <Text variant="label">{messages.rating}</Text>
        <Text variant="caption" color="muted">
          {Number.isInteger(savedRating) ? messages.halfStarHint : messages.private}
        </Text>
      </Column>
      <StarRatingInput
        allowHalf
        label={messages.rating}
        value={savedRating}
        onChange={(rating) => saveEdit(() => logStore.updateEntry(entry.id, () => ({ rating })))}
      />
    </Row>
  );
});
