import type { BookSummary } from '@reading-habit/core/books/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash from 'lucide-react-native/icons/trash';
import type { Dispatch, ReactElement } from 'react';
import { ActionSheet } from '../../../ui/ActionMenu';
import { listMoveActions } from '../../../ui/ReorderableList';
import { messages } from '../messages';
import type { DraftAction } from './draft';

interface StepMenuProps {
  book: BookSummary;
  draftBookIds: string[];
  dispatch: Dispatch<DraftAction>;
  onSwap: () => void;
  onClose: () => void;
}

export function StepMenu({
  book,
  draftBookIds,
  dispatch,
  onSwap,
  onClose,
}: StepMenuProps): ReactElement {
  const actions = [
    ...listMoveActions(draftBookIds.indexOf(book.id), draftBookIds.length, (fromIndex, toIndex) =>
      dispatch({ type: 'move', fromIndex, toIndex }),
    ),
    { label: messages.builder.swap, icon: ArrowLeftRight, onPress: onSwap },
    {
      label: messages.builder.remove,
      icon: Trash,
      destructive: true,
      onPress: () => dispatch({ type: 'remove', book }),
    },
  ];

  return <ActionSheet visible title={book.title} actions={actions} onClose={onClose} />;
}
