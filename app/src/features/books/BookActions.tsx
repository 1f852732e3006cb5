import type { BookSummary } from '@reading-habit/core/books/contract';
import type { ReactElement } from 'react';
import { ButtonRow } from '../../ui/ButtonRow';
import { Column } from '../../ui/Column';
import { ReadingButton } from '../log/ReadingButton';
import { AddToRoadmapButton } from '../roadmaps/AddToRoadmapButton';
import { BuildRoadmapButton } from '../roadmaps/BuildRoadmapButton';

export function BookActions({ book }: { book: BookSummary }): ReactElement {
  return (
    <Column gap="sm">
      <ButtonRow>
        <ReadingButton grow book={book} />
        <AddToRoadmapButton grow book={book} />
      </ButtonRow>
      <BuildRoadmapButton book={book} />
    </Column>
  );
}
