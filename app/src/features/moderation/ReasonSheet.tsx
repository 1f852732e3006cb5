import { valibotResolver } from '@hookform/resolvers/valibot';
import { MAX_REASON_LENGTH } from '@reading-habit/core/moderation/rules';
import { createTextSchema } from '@reading-habit/core/schemas';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { useConfirmDiscard } from '../../ui/discardGuard';
import { FormField } from '../../ui/FormField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { messages } from './messages';

/** The category and the details are sent as one reason, and share its limit. */
const MAX_CATEGORY_PREFIX_LENGTH = 50;
const MAX_DETAILS_LENGTH = MAX_REASON_LENGTH - MAX_CATEGORY_PREFIX_LENGTH;

const reasonFormSchema = v.object({
  category: v.pipe(v.string(), v.nonEmpty(messages.categoryRequired)),
  details: createTextSchema(0, MAX_DETAILS_LENGTH),
});

interface ReasonSheetProps {
  title: string;
  introduction: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

/** Asks for the reason of a report or a suspension. Open while mounted. */
export function ReasonSheet({
  title,
  introduction,
  submitLabel,
  isSubmitting,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const { control, handleSubmit, getValues } = useForm({
    resolver: valibotResolver(reasonFormSchema),
    defaultValues: { category: '', details: '' },
  });
  const { field, fieldState } = useController({ control, name: 'category' });
  // Shown in the footer, because large text pushes the end of the chips out of view.
  const categoryError = fieldState.error?.message;
  const submitReason = handleSubmit(({ category, details }) =>
    onSubmit(details ? `${category}: ${details}` : category),
  );

  async function requestClose(): Promise<void> {
    if (await confirmDiscard(getValues('details') !== '')) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={requestClose}
      footer={
        <>
          {categoryError ? <Banner tone="danger" message={categoryError} /> : null}
          <Button label={submitLabel} loading={isSubmitting} onPress={submitReason} />
        </>
      }
    >
      <Text color="muted">{introduction}</Text>
      <ChipGroup
        label={messages.reasonLabel}
        options={messages.reasonCategories}
        getLabel={(category) => category}
        value={field.value}
        onChange={(category = '') => field.onChange(category)}
      />
      <FormField
        multiline
        control={control}
        name="details"
        label={messages.detailsLabel}
        maxCharacters={MAX_DETAILS_LENGTH}
      />
    </Sheet>
  );
}
