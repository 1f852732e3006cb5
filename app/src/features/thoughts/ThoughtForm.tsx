import { valibotResolver } from '@hookform/resolvers/valibot';
import type { BookSummary } from '@reading-habit/core/books/contract';
import { calculatePercent } from '@reading-habit/core/log/rules';
import { createIntegerSchema } from '@reading-habit/core/schemas';
import { MAX_THOUGHT_LENGTH, thoughtTextSchema } from '@reading-habit/core/thoughts/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { useGoBackWhen } from '../../navigation/useGoBackWhen';
import { useIsOnline } from '../../services/hooks';
import { useApiMutation } from '../../services/useApiMutation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDiscardGuard } from '../../ui/discardGuard';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { showErrorToast, showToast } from '../../ui/toast';
import { typography } from '../../ui/tokens';
import { BookHeading } from '../log/BookHeading';
import { createNumberFieldSchema } from '../log/forms';
import { messages } from './messages';
import type { ReaderPosition } from './readerPosition';

/** Parses a typed page, or a typed percent when `pageCount` is null, into a percent. */
function createPositionSchema(pageCount: number | null): v.GenericSchema<string, number> {
  const maxPosition = pageCount ?? 100;
  return v.pipe(
    createNumberFieldSchema(createIntegerSchema(0, maxPosition)),
    v.transform((position) => calculatePercent(position, maxPosition)),
  );
}

interface ThoughtFormProps extends ReaderPosition {
  book: BookSummary;
}

export function ThoughtForm({ book, pageCount, position }: ThoughtFormProps): ReactElement {
  const isOnline = useIsOnline();
  const [idempotencyKey, setIdempotencyKey] = useState(() => createUuid());
  const [isSent, setIsSent] = useState(false);
  const positionSchema = createPositionSchema(pageCount);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(v.object({ text: thoughtTextSchema, percent: positionSchema })),
    defaultValues: { text: '', percent: String(position) },
  });
  const [typedText, typedPosition] = useWatch({ control, name: ['text', 'percent'] });
  const percent = v.safeParse(positionSchema, typedPosition);
  const { allowLeave } = useDiscardGuard(typedText.trim() !== '');
  useGoBackWhen(isSent);

  const createThought = useApiMutation('createThought', {
    invalidates: ['listThoughts', 'getThoughtSummary'],
    onSuccess(thought, input) {
      if (thought.text === input.text && thought.percent === input.percent) {
        showToast(messages.compose.sent);
        allowLeave();
        setIsSent(true);
      } else {
        // A send that seemed to fail had arrived, and the draft was edited afterwards.
        setIdempotencyKey(createUuid());
        showErrorToast(messages.compose.earlierVersionSent);
      }
    },
  });
  const sendThought = handleSubmit((draft) =>
    createThought.mutate({ ...draft, bookId: book.id, idempotencyKey }),
  );

  return (
    <Screen
      title={messages.compose.title}
      footer={
        <Button
          label={messages.compose.send}
          loading={createThought.isPending}
          onPress={sendThought}
        />
      }
    >
      {!isOnline && <Banner icon={WifiOff} message={messages.offline} />}
      <BookHeading book={book} variant="title" />
      <FormField
        control={control}
        name="text"
        autoFocus
        multiline
        readOnly={createThought.isPending}
        label={messages.compose.textLabel}
        placeholder={messages.compose.placeholder}
        maxCharacters={MAX_THOUGHT_LENGTH}
        style={styles.text}
      />
      <FormField
        control={control}
        name="percent"
        inputMode="numeric"
        selectTextOnFocus
        label={messages.compose.positionLabels[pageCount ? 'page' : 'percent']}
        hint={percent.success ? messages.compose.positionHint(percent.output) : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { ...typography.prose, minHeight: 132 } });
