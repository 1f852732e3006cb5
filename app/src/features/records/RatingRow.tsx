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
  const savedRating = logStore.getEntry(entry.id)?.rating ?? null;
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
