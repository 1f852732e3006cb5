import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import type { EntryEditorProps } from './entryProps';
import { messages } from './messages';
import { NewSessionSheet } from './NewSessionSheet';

/** For a ButtonRow. A saved page alone never makes a day count, so this sits beside the page field. */
export function LogMinutesButton(props: EntryEditorProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        grow
        variant="quiet"
        icon={Clock}
        label={messages.logMinutes}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NewSessionSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
