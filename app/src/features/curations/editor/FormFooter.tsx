import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useIsOnline } from '../../../services/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { messages } from '../messages';
import type { CurationForm } from './useCurationForm';

interface FormFooterProps {
  form: CurationForm;
  isPublished: boolean;
}

export function FormFooter({ form, isPublished }: FormFooterProps): ReactElement {
  const isOnline = useIsOnline();
  // Shown here, because the book list may be scrolled out of view.
  const booksError = useFormState({ control: form.control }).errors.books?.message;
  return (
    <>
      {!isOnline && <Banner icon={WifiOff} message={messages.editor.offline} />}
      {booksError ? <Banner tone="danger" message={booksError} /> : null}
      <ButtonRow>
        <Button
          grow
          variant="quiet"
          label={isPublished ? messages.editor.unpublish : messages.editor.saveDraft}
          loading={form.pendingStatus === 'draft'}
          disabled={!form.canSubmit}
          onPress={() => form.submitCuration('draft')}
        />
        <Button
          grow
          label={isPublished ? messages.editor.saveChanges : messages.editor.publish}
          loading={form.pendingStatus === 'published'}
          disabled={!form.canSubmit}
          onPress={() => form.submitCuration('published')}
        />
      </ButtonRow>
    </>
  );
}
