import type { BookSummary } from '@reading-habit/core/books/contract';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { ReadingButton } from '../log/ReadingButton';
import { AddToRoadmapButton } from '../roadmaps/AddToRoadmapButton';
import { BuildRoadmapButton } from '../roadmaps/BuildRoadmapButton';

export function BookActions({ book }: { book: BookSummary }): ReactElement {
  return (
    <Column gap="sm">
      <Row align="stretch">
        <ReadingButton grow book={book} />
        <AddToRoadmapButton grow book={book} />
      </Row>
      <BuildRoadmapButton book={book} />
    </Column>
  );
}
