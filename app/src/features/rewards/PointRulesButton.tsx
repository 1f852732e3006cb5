import { POINT_REASONS, POINTS_BY_REASON } from '@reading-habit/core/rewards/rules';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { messages } from './messages';
import { PointRow } from './PointRow';

/** Opens the list of what earns points. */
export function PointRulesButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Info}
        label={messages.earningTitle}
        aria-haspopup="dialog"
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={messages.earningTitle} onClose={() => setIsOpen(false)}>
        <View>
          {POINT_REASONS.map((reason) => (
            <PointRow
              key={reason}
              reason={reason}
              amount={POINTS_BY_REASON[reason]}
              title={messages.earning[reason]}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
