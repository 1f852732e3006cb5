import type { Curation } from '@reading-habit/core/curations/contract';
import {
  MAX_CURATION_NOTE_LENGTH,
  MAX_CURATION_TITLE_LENGTH,
} from '@reading-habit/core/curations/rules';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import { FormField } from '../../../ui/FormField';
import { IconButton } from '../../../ui/IconButton';
import { ReorderScrollView } from '../../../ui/ReorderableList';
import { Screen } from '../../../ui/Screen';
import { messages } from '../messages';
import { BooksField } from './BooksField';
import { CoverField } from './CoverField';
import { FormFooter } from './FormFooter';
import { useCurationForm } from './useCurationForm';

/** Edits `curation`, or without it, a new one. */
export function CurationFormScreen({ curation }: { curation?: Curation }): ReactElement {
  const form = useCurationForm(curation);
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Screen
      title={curation ? messages.editor.edit : messages.editor.create}
      scroll={false}
      actions={
        curation && (
          <IconButton
            icon={Trash}
            label={messages.editor.deleteConfirmation.confirmLabel}
            disabled={!form.canSubmit}
            onPress={() => form.confirmDeletion(curation.id)}
          />
        )
      }
      footer={<FormFooter form={form} isPublished={curation?.status === 'published'} />}
    >
      <ReorderScrollView scrollableRef={scrollableRef}>
        <FormField
          control={form.control}
          name="title"
          label={messages.editor.titleLabel}
          maxCharacters={MAX_CURATION_TITLE_LENGTH}
        />
        <FormField
          control={form.control}
          name="note"
          label={messages.editor.noteLabel}
          placeholder={messages.editor.notePlaceholder}
          maxCharacters={MAX_CURATION_NOTE_LENGTH}
          multiline
        />
        <CoverField form={form} savedCuration={curation} />
        <BooksField control={form.control} scrollableRef={scrollableRef} />
      </ReorderScrollView>
    </Screen>
  );
}
