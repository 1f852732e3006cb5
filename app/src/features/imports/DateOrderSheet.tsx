import type { AmbiguousDate } from '@reading-habit/core/imports/contract';
import { DATE_ORDERS, type DateOrder } from '@reading-habit/core/imports/rules';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { formatLocalDate } from '../../ui/format';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { messages } from './messages';

interface DateOrderSheetProps {
  date: AmbiguousDate;
  onChoose: (dateOrder: DateOrder) => void;
  onClose: () => void;
}

export function DateOrderSheet({ date, onChoose, onClose }: DateOrderSheetProps): ReactElement {
  return (
    <Sheet visible title={messages.dateOrderTitle} onClose={onClose}>
      <Text color="muted">{messages.dateOrderQuestion(date.text)}</Text>
      {DATE_ORDERS.map((dateOrder) => (
        <Button
          key={dateOrder}
          variant="quiet"
          label={formatLocalDate(date[dateOrder], 'long')}
          onPress={() => onChoose(dateOrder)}
        />
      ))}
    </Sheet>
  );
}
