import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../../services/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { messages } from '../messages';
import type { Draft } from './draft';

interface BuilderFooterProps {
  draft: Draft;
  isSaving: boolean;
  onUndo: () => void;
  onAddBook: () => void;
  onSave: () => void;
}

export function BuilderFooter({
  draft,
  isSaving,
  onUndo,
  onAddBook,
  onSave,
}: BuilderFooterProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <Banner icon={WifiOff} message={messages.builder.offline} />}
      {draft.undo && (
        <Banner
          message={messages.builder.removed(draft.undo.removedBook.title)}
          action={{ label: messages.builder.undo, onPress: onUndo }}
        />
      )}
      <ButtonRow>
        <Button
          grow
          variant="quiet"
          icon={Plus}
          label={messages.builder.addBook}
          onPress={onAddBook}
        />
        <Button
          grow
          label={messages.builder.save}
          disabled={draft.steps.length === 0}
          loading={isSaving}
          onPress={onSave}
        />
      </ButtonRow>
    </>
  );
}
