import type { PointEvent } from '@reading-habit/core/rewards/contract';
import type { ReactElement } from 'react';
import { formatLocalDate, formatTimestamp } from '../../ui/format';
import { messages } from './messages';
import { PointRow } from './PointRow';

function formatSource({ reason, source, bookTitle }: PointEvent): string {
  switch (reason) {
    case 'session':
      return messages.history.session(formatLocalDate(source, 'dayMonth'));
    case 'review':
    case 'finishBook':
      return messages.history[reason](bookTitle ?? messages.history.unknownBook);
    case 'challenge30':
    case 'challenge90':
      return messages.history[reason];
  }
}

export function PointEventRow({ event }: { event: PointEvent }): ReactElement {
  return (
    <PointRow
      reason={event.reason}
      amount={event.amount}
      title={formatSource(event)}
      subtitle={formatTimestamp(event.createdAt)}
    />
  );
}
