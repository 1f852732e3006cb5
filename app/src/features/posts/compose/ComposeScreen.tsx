import { useEffect, useState, type ReactElement } from 'react';
import { useBackend, useReader } from '../../../services/hooks';
import { useApiQuery } from '../../../services/useApiQuery';
import { Screen } from '../../../ui/Screen';
import { SignInPrompt } from '../../auth/SignInPrompt';
import { GUEST_PROMPT } from '../guestPrompt';
import { messages } from '../messages';
import { PostSkeleton } from '../PostSkeleton';
import { readPostDraft, type PostDraft } from './postDraft';
import { PostForm } from './PostForm';

interface ComposeScreenProps {
  /** Replaces the book of the stored draft. */
  bookId?: string;
  /** Replaces the roadmap of the stored draft. */
  roadmapId?: string;
}

export function ComposeScreen(props: ComposeScreenProps): ReactElement {
  if (useReader()) return <DraftLoader {...props} />;
  return (
    <Screen title={messages.compose.title}>
      <SignInPrompt {...GUEST_PROMPT} />
    </Screen>
  );
}

function DraftLoader({ bookId = '', roadmapId }: ComposeScreenProps): ReactElement {
  const { storage } = useBackend();
  const bookQuery = useApiQuery('getBook', { bookId }, { enabled: bookId !== '' });
  const [draft, setDraft] = useState<PostDraft>();
  const isReadyToLoad = !draft && !bookQuery.isLoading;
  useEffect(() => {
    if (isReadyToLoad) void readPostDraft(storage).then(setDraft);
  }, [storage, isReadyToLoad]);

  if (!draft) {
    return (
      <Screen title={messages.compose.title}>
        <PostSkeleton />
      </Screen>
    );
  }
  const book = bookQuery.data ?? draft.book;
  return <PostForm initialDraft={{ ...draft, book, roadmapId: roadmapId ?? draft.roadmapId }} />;
}
