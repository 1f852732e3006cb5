import type { ReactElement } from 'react';
import { Skeleton, SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

export function RoadmapSkeleton({ message }: { message?: string }): ReactElement {
  return (
    <>
      <Skeleton width="75%" height={32} />
      {message ? (
        <Text role="status" variant="caption" color="muted">
          {message}
        </Text>
      ) : (
        <Skeleton width="45%" />
      )}
      <SkeletonRows count={5} />
    </>
  );
}
