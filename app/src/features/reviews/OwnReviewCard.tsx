import type { Review } from '@reading-habit/core/reviews/contract';
import { useQueryClient } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useApiMutation } from '../../services/useApiMutation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useConfirm } from '../../ui/confirm';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { StarRating } from '../../ui/StarRating';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { SpoilerCover } from '../spoilers/SpoilerCover';
import { messages } from './messages';
import { removeCachedReview } from './reviewCache';
import { ReviewSheet } from './ReviewSheet';
import { useOwnReview } from './useOwnReview';

interface OwnReviewCardProps {
  bookId: string;
  /** For a `<Row wrap>`: the button takes the row's end, and a saved review the next line. */
  isInHeader?: boolean;
}

/** Shows, writes, edits and deletes the reader's own review of a catalogue book. */
export const OwnReviewCard = memo(function OwnReviewCard({
  bookId,
  isInHeader,
}: OwnReviewCardProps): ReactElement {
  const { review, isLoading } = useOwnReview(bookId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      {review ? (
        <SavedReviewCard review={review} onEdit={openSheet} />
      ) : (
        <Button
          variant={isInHeader ? 'text' : 'quiet'}
          style={isInHeader && styles.headerButton}
          icon={PenLine}
          label={messages.write}
          loading={isLoading}
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <ReviewSheet bookId={bookId} review={review} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
});

function SavedReviewCard({ review, onEdit }: { review: Review; onEdit: () => void }): ReactElement {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const deleteReview = useApiMutation('deleteReview', {
    invalidates: ['getBook'],
    onSuccess() {
      removeCachedReview(queryClient, review);
      showToast(messages.deleted);
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({ ...messages.deleteConfirmation, destructive: true });
    if (isConfirmed) deleteReview.mutate({ bookId: review.bookId });
  }

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Row wrap style={styles.title}>
          <Text variant="overline" color="muted">
            {messages.ownReview}
          </Text>
          {review.rating !== null && <StarRating value={review.rating} />}
        </Row>
        <IconButton icon={PenLine} size={18} color="muted" label={messages.edit} onPress={onEdit} />
        <IconButton
          icon={Trash}
          size={18}
          color="muted"
          label={messages.delete}
          disabled={deleteReview.isPending}
          onPress={confirmDeletion}
        />
      </Row>
      <SpoilerCover item={review}>
        <Text variant="prose">{review.text}</Text>
      </SpoilerCover>
      {review.hidden && <Banner tone="accent" icon={EyeOff} message={messages.hidden} />}
    </Card>
  );
}

// The negative margins align the icons, not their larger touch targets, with the card's padding.
const styles = StyleSheet.create({
  headerButton: { marginLeft: 'auto', marginRight: -spacing.sm, marginVertical: -spacing.xs },
  card: { width: '100%', gap: spacing.sm },
  header: { marginVertical: -spacing.md, marginRight: -spacing.md },
  title: { flex: 1 },
});
