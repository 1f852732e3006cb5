import type { PointReason } from '@reading-habit/core/rewards/rules';
import type { LucideIcon } from 'lucide-react-native';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { messages } from './messages';

const REASON_ICONS: Record<PointReason, LucideIcon> = {
  session: BookOpen,
  review: MessageSquareQuote,
  finishBook: BookCheck,
  challenge30: CalendarCheck,
  challenge90: Trophy,
};

interface PointRowProps {
  reason: PointReason;
  amount: number;
  title: string;
  subtitle?: string;
}

export function PointRow({ reason, amount, ...textProps }: PointRowProps): ReactElement {
  return (
    <ListRow
      {...textProps}
      icon={REASON_ICONS[reason]}
      trailing={
        <Text variant="label" color="action">
          {messages.history.amount(amount)}
        </Text>
      }
    />
  );
}
