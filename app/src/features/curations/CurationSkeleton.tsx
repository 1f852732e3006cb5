import type { ReactElement } from 'react';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { radius } from '../../ui/tokens';
import { useCoverHeight } from './CurationCover';

export function CurationSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={useCoverHeight()} borderRadius={radius.lg} />
      <Skeleton width="90%" />
      <Skeleton width="60%" />
    </SkeletonGroup>
  );
}
