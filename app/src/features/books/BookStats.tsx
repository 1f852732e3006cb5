import type { BookDetail } from '@reading-habit/core/bookDetail/contract';
import type { ReactElement } from 'react';
import { Row } from '../../ui/Row';
import { Stat } from '../../ui/Stat';
import { messages } from './messages';

/** `detail` is undefined while the page shows the device's copy of the book. */
export function BookStats({ detail }: { detail?: BookDetail }): ReactElement {
  const { averageRating, readerCount, averageProgress = null } = detail ?? {};
  return (
    <Row wrap align="flex-start" style={{ columnGap: 0 }}>
      <Stat value={averageRating?.toFixed(1) ?? messages.noValue} label={messages.rating} />
      <Stat value={readerCount ?? messages.noValue} label={messages.readers(readerCount)} />
      <Stat
        value={averageProgress === null ? messages.noValue : `${averageProgress}%`}
        label={messages.averageProgress}
      />
    </Row>
  );
}
