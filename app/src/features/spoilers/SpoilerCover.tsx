import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { CoverPanel } from './CoverPanel';
import { messages } from './messages';

interface SpoilerCoverProps {
  item: { id: string; isSpoiler: boolean };
  children: ReactNode;
}

/** Covered children are not rendered, so a screen reader does not speak them either. */
export function SpoilerCover({ item, children }: SpoilerCoverProps): ReactNode {
  // An id and not a flag, because a list recycles this component for other items.
  const [uncoveredId, setUncoveredId] = useState<string>();
  if (!item.isSpoiler || uncoveredId === item.id) return children;
  return (
    <CoverPanel
      icon={EyeOff}
      action={{
        label: messages.show,
        'aria-label': messages.showLabel,
        onPress: () => setUncoveredId(item.id),
      }}
    >
      {messages.covered}
    </CoverPanel>
  );
}
