import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { radius } from '../../ui/tokens';

export function PostSkeleton({ count = 1 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={36} height={36} borderRadius={radius.full} />
            <Skeleton width="40%" />
          </Row>
          <Skeleton height={18} />
          <Skeleton height={18} />
          <Skeleton width="60%" height={18} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
