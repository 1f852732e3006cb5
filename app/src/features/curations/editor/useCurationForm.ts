import { valibotResolver } from '@hookform/resolvers/valibot';
import { bookSummarySchema } from '@reading-habit/core/books/contract';
import type { EndpointName } from '@reading-habit/core/contract';
import {
  createBookListSchema,
  curationNoteSchema,
  curationTitleSchema,
  type Curation,
} from '@reading-habit/core/curations/contract';
import type { CurationStatus } from '@reading-habit/core/curations/rules';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { goBack } from '../../../navigation/goBack';
import { useApiMutation } from '../../../services/useApiMutation';
import { useConfirm } from '../../../ui/confirm';
import { useDiscardGuard } from '../../../ui/discardGuard';
import { showToast } from '../../../ui/toast';
import { usePhotoUpload, type PhotoUpload } from '../../photos/usePhotoUpload';
import { messages } from '../messages';

const formSchema = v.object({
  title: curationTitleSchema,
  note: curationNoteSchema,
  books: createBookListSchema(bookSummarySchema),
  isCoverRemoved: v.boolean(),
});
type FormValues = v.InferOutput<typeof formSchema>;

const invalidates: EndpointName[] = ['listCurations', 'listEditableCurations', 'getCuration'];

export interface CurationForm {
  control: Control<FormValues>;
  coverUpload: PhotoUpload;
  /** The status that a save in progress will set. */
  pendingStatus: CurationStatus | undefined;
  /** False while an upload, a save or a deletion is in progress. */
  canSubmit: boolean;
  submitCuration(status: CurationStatus): void;
  confirmDeletion(curationId: string): Promise<void>;
}

/** Without `curation`, saving creates one. Leaves the screen after a save or a deletion. */
export function useCurationForm(curation: Curation | undefined): CurationForm {
  const confirm = useConfirm();
  const coverUpload = usePhotoUpload(1);
  const [idempotencyKey] = useState(() => createUuid());
  const { control, formState, handleSubmit } = useForm<FormValues>({
    resolver: valibotResolver(formSchema),
    defaultValues: {
      title: curation?.title ?? '',
      note: curation?.note ?? '',
      books: curation?.books ?? [],
      isCoverRemoved: false,
    },
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty || coverUpload.photos.length > 0);

  function leaveScreen(toastTitle: string): void {
    showToast(toastTitle);
    allowLeave();
    goBack();
  }

  const savedMessages = messages.editor.saved[curation?.status ?? 'draft'];
  const onSuccess = ({ status }: Curation): void => leaveScreen(savedMessages[status]);
  const creation = useApiMutation('createCuration', { invalidates, onSuccess });
  const update = useApiMutation('updateCuration', { invalidates, onSuccess });
  const deletion = useApiMutation('deleteCuration', {
    invalidates,
    onSuccess: () => leaveScreen(messages.editor.deleted),
  });
  const save = curation ? update : creation;

  function saveCuration(values: FormValues, status: CurationStatus): void {
    const { title, note, books, isCoverRemoved } = values;
    // Undefined keeps the saved cover, and null removes it.
    const coverPhotoId = coverUpload.photoIds[0] ?? (isCoverRemoved ? null : undefined);
    const content = { title, note, status, coverPhotoId, bookIds: books.map(({ id }) => id) };
    if (curation) update.mutate({ curationId: curation.id, ...content });
    else creation.mutate({ idempotencyKey, ...content });
  }

  return {
    control,
    coverUpload,
    pendingStatus: save.isPending ? save.variables.status : undefined,
    canSubmit: coverUpload.isComplete && !save.isPending && !deletion.isPending,
    submitCuration: (status) => void handleSubmit((values) => saveCuration(values, status))(),
    async confirmDeletion(curationId) {
      const isConfirmed = await confirm({
        ...messages.editor.deleteConfirmation,
        destructive: true,
      });
      if (isConfirmed) deletion.mutate({ curationId });
    },
  };
}
