import type { Step } from '@reading-habit/core/roadmaps/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookCover } from '../../ui/BookCover';

const MAX_COVERS = 3;
const COVER_OFFSET = 10;
const SCALE_STEP = 0.1;

interface CoverStackProps {
  steps: readonly Step[];
  coverWidth: number;
}

/** The first cover, with the next ones showing behind it. Its width ignores the step count. */
export function CoverStack({ steps, coverWidth }: CoverStackProps): ReactElement {
  return (
    <View style={{ width: coverWidth + (MAX_COVERS - 1) * COVER_OFFSET }}>
      {steps.slice(0, MAX_COVERS).map(({ book }, index) => (
        <View
          key={book.id}
          style={{
            position: index === 0 ? 'relative' : 'absolute',
            left: index * COVER_OFFSET,
            zIndex: MAX_COVERS - index,
            transform: [{ scale: 1 - index * SCALE_STEP }],
          }}
        >
          <BookCover book={book} width={coverWidth} />
        </View>
      ))}
    </View>
  );
}
