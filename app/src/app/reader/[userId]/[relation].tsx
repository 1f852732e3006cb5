import { relationSchema } from '@reading-habit/core/follows/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { RelatedReadersScreen } from '../../../features/readers/RelatedReadersScreen';

export default function RelatedReadersRoute(): ReactElement {
  const params = useLocalSearchParams<{ userId: string; relation: string }>();
  const relation = v.parse(v.fallback(relationSchema, 'followers'), params.relation);
  return <RelatedReadersScreen userId={params.userId} relation={relation} />;
}
