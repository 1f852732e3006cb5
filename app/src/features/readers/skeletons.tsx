import type { ReactElement } from 'react';
import { DEFAULT_AVATAR_SIZE } from '../../ui/Avatar';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { radius } from '../../ui/tokens';

const ROW_COUNT = 5;

export function ReaderRowsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton
            width={DEFAULT_AVATAR_SIZE}
            height={DEFAULT_AVATAR_SIZE}
            borderRadius={radius.full}
          />
          <Column grow gap="sm">
            <Skeleton width="50%" height={18} />
            <Skeleton width="25%" />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

export function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Column align="center" gap="lg">
        <Skeleton width={88} height={88} borderRadius={radius.full} />
        <Skeleton width="50%" height={28} />
        <Skeleton width="80%" />
        <Skeleton width="60%" />
        <Skeleton height={48} borderRadius={radius.md} />
      </Column>
    </SkeletonGroup>
  );
}
