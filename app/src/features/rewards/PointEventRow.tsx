import type { PointEvent } from '@reading-habit/core/rewards/contract';
import type { ReactElement } from 'react';
import { formatLocalDate, formatTimestamp } from '../../ui/format';
import { messages } from './messages';
import { PointRow } from './PointRow';

function formatSource({ reason, bookTitle }: PointEvent): string {
  switch (reason) {
    case 'review':
    case 'finishBook':
      return messages.history[reason](bookTitle ?? messages.history.unknownBook);
    case 'session':
    case 'challenge30':
    case 'challenge90':
      return messages.history[reason];
  }
}

/** A session's award is dated by the day read, which can be before the day it synced. */
function formatDate({ reason, source, createdAt }: PointEvent): string {
  return reason === 'session' ? formatLocalDate(source) : formatTimestamp(createdAt);
}

export function PointEventRow({ event }: { event: PointEvent }): ReactElement {
  return (
    <PointRow
      reason={event.reason}
      amount={event.amount}
      title={formatSource(event)}
      subtitle={formatDate(event)}
    />
  );
}
