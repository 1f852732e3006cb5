import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { messages } from './messages';

export function StreakLabel({ dayCount }: { dayCount: number }): ReactElement | null {
  if (dayCount === 0) return null;
  return (
    <Row gap="xs">
      <Icon icon={Flame} size={18} color="accent" />
      <Text variant="label" color="accent" style={{ flexShrink: 1 }}>
        {messages.streak(dayCount)}
      </Text>
    </Row>
  );
}
