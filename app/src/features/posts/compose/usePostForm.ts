import { valibotResolver } from '@hookform/resolvers/valibot';
import { bookSummarySchema } from '@reading-habit/core/books/contract';
import { hasErrorCode } from '@reading-habit/core/errors';
import { MAX_POST_PHOTOS, POST_TYPES, postTextSchema } from '@reading-habit/core/posts/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { useGoBackWhen } from '../../../navigation/useGoBackWhen';
import { useBackend } from '../../../services/hooks';
import { useApiMutation } from '../../../services/useApiMutation';
import { useConfirm } from '../../../ui/confirm';
import { showToast } from '../../../ui/toast';
import { usePhotoUpload, type PhotoUpload } from '../../photos/usePhotoUpload';
import { messages } from '../messages';
import { cacheNewPost } from '../postCache';
import {
  deletePostDraft,
  isDraftEmpty,
  writePostDraft,
  type PostDraft,
  type PostFormValues,
} from './postDraft';

const formSchema = v.object({
  type: v.picklist(POST_TYPES),
  text: postTextSchema,
  isSpoiler: v.boolean(),
  book: v.nullable(bookSummarySchema),
  roadmapId: v.nullish(v.string()),
  idempotencyKey: v.string(),
});

export interface PostFormState {
  control: Control<PostFormValues>;
  upload: PhotoUpload;
  isEmpty: boolean;
  isSending: boolean;
  /** Why the latest send did not post this draft. */
  failureMessage: string | null;
  sendPost(): Promise<void>;
  discardDraft(): Promise<void>;
}

/** Stores every change on the device, and leaves the screen once the draft is sent or discarded. */
export function usePostForm({ photos: initialPhotos, ...defaultValues }: PostDraft): PostFormState {
  const { storage } = useBackend();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const upload = usePhotoUpload(MAX_POST_PHOTOS, initialPhotos);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [isClosed, setIsClosed] = useState(false);
  useGoBackWhen(isClosed);

  const { control, handleSubmit, setValue } = useForm<PostFormValues>({
    resolver: valibotResolver(formSchema),
    defaultValues,
  });
  const values = useWatch({ control, compute: (current: PostFormValues) => ({ ...current }) });
  const { photos } = upload;
  useEffect(() => {
    if (!isClosed) void writePostDraft(storage, { ...values, photos });
  }, [storage, values, photos, isClosed]);

  function closeDraft(): void {
    setIsClosed(true);
    void deletePostDraft(storage);
  }

  const createPost = useApiMutation('createPost', {
    invalidates: ['listPosts', 'listBookPosts'],
    onSuccess(post, input) {
      cacheNewPost(queryClient, post);
      if (post.text === input.text) {
        showToast(messages.compose.sent);
        closeDraft();
      } else {
        // A send that seemed to fail had arrived, and the text was edited afterwards.
        setValue('idempotencyKey', createUuid());
        setFailureMessage(messages.compose.earlierVersionSent);
      }
    },
    async onError(error, input): Promise<void> {
      if (hasErrorCode(error, 'confirmation_required')) {
        const isConfirmed = await confirm(messages.compose.privateBookConfirmation);
        if (isConfirmed) createPost.mutate({ ...input, sharePrivateBook: true });
        return;
      }
      // The server deletes an upload that stays unattached for a day.
      if (hasErrorCode(error, 'not_found')) upload.reuploadPhotos();
      setFailureMessage(messages.compose.sendFailed);
    },
  });

  return {
    control,
    upload,
    isEmpty: isDraftEmpty({ text: values.text, photos }),
    isSending: createPost.isPending,
    failureMessage,
    sendPost: handleSubmit(({ book, ...fields }) => {
      setFailureMessage(null);
      createPost.mutate({ ...fields, bookId: book?.id, photoIds: upload.photoIds });
    }),
    async discardDraft() {
      const isConfirmed = await confirm({
        ...messages.compose.discardConfirmation,
        destructive: true,
      });
      if (isConfirmed) closeDraft();
    },
  };
}
