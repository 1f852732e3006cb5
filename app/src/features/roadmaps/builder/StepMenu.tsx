import type { BookSummary } from '@reading-habit/core/books/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { Dispatch, ReactElement } from 'react';
import { ActionSheet } from '../../../ui/ActionMenu';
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
  const fromIndex = draftBookIds.indexOf(book.id);
  const actions = [
    fromIndex > 0 && {
      label: messages.builder.moveUp,
      icon: ArrowUp,
      onPress: () => dispatch({ type: 'move', fromIndex, toIndex: fromIndex - 1 }),
    },
    fromIndex < draftBookIds.length - 1 && {
      label: messages.builder.moveDown,
      icon: ArrowDown,
      onPress: () => dispatch({ type: 'move', fromIndex, toIndex: fromIndex + 1 }),
    },
    { label: messages.builder.swap, icon: ArrowLeftRight, onPress: onSwap },
    {
      label: messages.builder.remove,
      icon: Trash,
      destructive: true,
      onPress: () => dispatch({ type: 'remove', book }),
    },
  ].filter((action) => action !== false);

  return <ActionSheet visible title={book.title} actions={actions} onClose={onClose} />;
}
