import { valibotResolver } from '@hookform/resolvers/valibot';
import type { BookSummary } from '@reading-habit/core/books/contract';
import { roadmapTitleSchema } from '@reading-habit/core/roadmaps/contract';
import { MAX_ROADMAP_STEPS } from '@reading-habit/core/roadmaps/rules';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { useReducer, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import * as v from 'valibot';
import { Banner } from '../../../ui/Banner';
import { Column } from '../../../ui/Column';
import { useDiscardGuard } from '../../../ui/discardGuard';
import { EmptyState } from '../../../ui/EmptyState';
import { ReorderScrollView } from '../../../ui/ReorderableList';
import { Screen } from '../../../ui/Screen';
import { showErrorToast, showToast } from '../../../ui/toast';
import { BookPickerSheet } from '../../search/BookPickerSheet';
import { messages } from '../messages';
import { replaceWithRoadmap } from '../navigation';
import { RoadmapTotals } from '../RoadmapTotals';
import { BuilderFooter } from './BuilderFooter';
import { hasSameBooksInOrder, reduceDraft, type RoadmapContent } from './draft';
import { DraftStepList } from './DraftStepList';
import { RelatedBooks } from './RelatedBooks';
import { StepMenu } from './StepMenu';
import { SwapSheet } from './SwapSheet';
import { TitleField } from './TitleField';
import { useSaveRoadmap, type SaveTarget } from './useSaveRoadmap';

const resolver = valibotResolver(v.object({ title: roadmapTitleSchema }));

interface RoadmapBuilderProps extends SaveTarget {
  /** Read once, so that a background refetch never overwrites the reader's edits. */
  initialContent: RoadmapContent;
  /** Offers books by this book's author and on its subject, under the steps. */
  relatedToBookId?: string;
  /** Shown until the steps are edited. */
  notice?: string;
}

/** The screen that edits a generated, hand-made or saved roadmap. */
export function RoadmapBuilder(props: RoadmapBuilderProps): ReactElement {
  const { roadmapId, relatedToBookId, notice } = props;
  const [initialContent] = useState(props.initialContent);
  const [draft, dispatch] = useReducer(reduceDraft, { steps: initialContent.steps });
  const defaultValues = { title: initialContent.title };
  const form = useForm({ resolver, defaultValues, mode: 'onChange' });
  const [menuBook, setMenuBook] = useState<BookSummary | null>(null);
  const [swapBook, setSwapBook] = useState<BookSummary | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();

  const { steps } = draft;
  const bookIds = steps.map(({ bookId }) => bookId);
  const areStepsEdited = !hasSameBooksInOrder(steps, initialContent.steps);
  const { allowLeave } = useDiscardGuard(form.formState.isDirty || areStepsEdited);
  const { saveRoadmap, isSaving } = useSaveRoadmap(props, (roadmap) => {
    allowLeave();
    if (roadmapId && router.canGoBack()) router.back();
    else replaceWithRoadmap(roadmap.id);
  });

  function appendBook(book: BookSummary): void {
    if (steps.length >= MAX_ROADMAP_STEPS) {
      showErrorToast(messages.errors.tooManySteps);
      return;
    }
    dispatch({ type: 'append', book });
    showToast(messages.builder.added(steps.length + 1));
  }

  return (
    <Screen
      title={roadmapId ? messages.editRoadmap : messages.newRoadmap}
      scroll={false}
      footer={
        <BuilderFooter
          draft={draft}
          isSaving={isSaving}
          onUndo={() => dispatch({ type: 'undo' })}
          onAddBook={() => setIsPickerOpen(true)}
          onSave={form.handleSubmit(({ title }) => saveRoadmap({ title, steps }))}
        />
      }
    >
      <ReorderScrollView scrollableRef={scrollableRef}>
        <Column>
          <TitleField control={form.control} />
          <RoadmapTotals steps={steps} />
        </Column>
        {notice && !areStepsEdited ? <Banner message={notice} /> : null}
        {steps.length === 0 ? (
          <EmptyState icon={Route} {...messages.builder.empty} />
        ) : (
          <DraftStepList
            steps={steps}
            scrollableRef={scrollableRef}
            onMove={(fromIndex, toIndex) => dispatch({ type: 'move', fromIndex, toIndex })}
            onOpenMenu={({ book }) => setMenuBook(book)}
          />
        )}
        {relatedToBookId ? (
          <RelatedBooks bookId={relatedToBookId} excludedBookIds={bookIds} onAdd={appendBook} />
        ) : null}
      </ReorderScrollView>
      {menuBook && (
        <StepMenu
          book={menuBook}
          draftBookIds={bookIds}
          dispatch={dispatch}
          onSwap={() => setSwapBook(menuBook)}
          onClose={() => setMenuBook(null)}
        />
      )}
      {swapBook && (
        <SwapSheet
          book={swapBook}
          excludedBookIds={bookIds}
          onPick={(replacement) => dispatch({ type: 'swap', book: swapBook, replacement })}
          onClose={() => setSwapBook(null)}
        />
      )}
      <BookPickerSheet
        visible={isPickerOpen}
        title={messages.builder.addBook}
        excludedBookIds={bookIds}
        onPick={appendBook}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
