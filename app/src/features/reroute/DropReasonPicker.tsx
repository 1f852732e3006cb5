import { DROP_REASONS, type DropReason } from '@reading-habit/core/reroute/rules';
import type { LucideIcon } from 'lucide-react-native';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../ui/ListRow';
import { messages } from './messages';

const REASON_ICONS: Record<DropReason, LucideIcon> = { tooHeavy: Weight, notForMe: Shuffle };

interface DropReasonPickerProps {
  onPick: (reason: DropReason) => void;
}

export function DropReasonPicker({ onPick }: DropReasonPickerProps): ReactElement {
  return (
    <View>
      {DROP_REASONS.map((reason) => (
        <ListRow
          key={reason}
          showChevron
          icon={REASON_ICONS[reason]}
          title={messages.reasons[reason].label}
          subtitle={messages.reasons[reason].hint}
          onPress={() => onPick(reason)}
        />
      ))}
    </View>
  );
}
