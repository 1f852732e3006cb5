import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import type { EntryEditorProps } from './entryProps';
import { messages } from './messages';
import { useFinishActions } from './useFinishActions';

/** Becomes the main action once the entry reaches 100%. */
export function FinishBookButton(props: EntryEditorProps): ReactElement {
  const { finishEntry } = useFinishActions(props);
  const variant = props.entry.percent === 100 ? 'primary' : 'quiet';
  return (
    <Button variant={variant} icon={Check} label={messages.finishBook} onPress={finishEntry} />
  );
}
