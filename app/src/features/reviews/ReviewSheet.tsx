import { valibotResolver } from '@hookform/resolvers/valibot';
import { suggestReviewRating } from '@reading-habit/core/records/rules';
import {
  MAX_REVIEW_LENGTH,
  reviewDraftSchema,
  type Review,
} from '@reading-habit/core/reviews/contract';
import { toSingleLine } from '@reading-habit/core/reviews/rules';
import { useQueryClient } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useIsOnline, useReader } from '../../services/hooks';
import { useApiMutation } from '../../services/useApiMutation';
import { Banner } from '../../ui/Banner';
import { Field } from '../../ui/Field';
import { StarRatingInput } from '../../ui/StarRating';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { typography } from '../../ui/tokens';
import { openSignIn } from '../auth/openSignIn';
import { FormSheet } from '../log/FormSheet';
import { SpoilerSwitch } from '../spoilers/SpoilerSwitch';
import { messages } from './messages';
import { cacheOwnReview } from './reviewCache';

interface ReviewSheetProps {
  bookId: string;
  /** The reader's saved review. Its value at mount fills the form. */
  review: Review | null;
  onClose: () => void;
}

/** Open while mounted. It holds the draft, which therefore survives a guest's visit to sign-in. */
export function ReviewSheet({ bookId, review, onClose }: ReviewSheetProps): ReactElement {
  const queryClient = useQueryClient();
  const reader = useReader();
  const isSignedIn = reader !== null;
  const isOnline = useIsOnline();
  const [isEdit] = useState(review !== null);
  const rating = review
    ? review.rating
    : suggestReviewRating(reader?.logStore.listReads(bookId) ?? []);

  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(reviewDraftSchema),
    defaultValues: { text: review?.text ?? '', isSpoiler: review?.isSpoiler ?? false, rating },
  });
  const { isDirty, errors } = formState;
  const {
    field: { onChange: setText, ...textField },
  } = useController({ control, name: 'text' });
  const { field: ratingField } = useController({ control, name: 'rating' });

  const saveReview = useApiMutation('saveReview', {
    invalidates: ['getBook', 'getOwnReview'],
    onSuccess(savedReview) {
      cacheOwnReview(queryClient, savedReview);
      showToast(messages.saved);
      onClose();
    },
  });
  // A guest's draft is not saved automatically after sign-in, since it may replace an earlier review.
  const submitDraft = handleSubmit((draft) =>
    isSignedIn ? saveReview.mutate({ bookId, ...draft }) : openSignIn(),
  );

  return (
    <FormSheet
      title={isEdit ? messages.edit : messages.write}
      submitLabel={isSignedIn ? messages.save : messages.signInToSave}
      isDirty={isDirty}
      isSubmitting={saveReview.isPending}
      onSubmit={submitDraft}
      onClose={onClose}
    >
      {!isOnline && <Banner icon={WifiOff} message={messages.saveOffline} />}
      {review && !isEdit && !saveReview.isSuccess && (
        <Banner tone="accent" message={messages.replacesReview(review.text)} />
      )}
      <TextField
        {...textField}
        autoFocus
        multiline
        label={messages.textLabel}
        placeholder={messages.textPlaceholder}
        hint={messages.textHint}
        error={errors.text?.message}
        maxCharacters={MAX_REVIEW_LENGTH}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(text) => setText(toSingleLine(text))}
        style={typography.prose}
      />
      <Field label={messages.ratingLabel}>
        <StarRatingInput
          label={messages.ratingLabel}
          value={ratingField.value ?? null}
          onChange={ratingField.onChange}
        />
      </Field>
      <SpoilerSwitch control={control} name="isSpoiler" />
    </FormSheet>
  );
}
