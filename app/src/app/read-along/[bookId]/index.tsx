import { fromPercentSchema } from '@reading-habit/core/thoughts/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { ReadAlongScreen } from '../../../features/thoughts/ReadAlongScreen';

export default function ReadAlongRoute(): ReactElement {
  const { bookId, fromPercent } = useLocalSearchParams<{ bookId: string; fromPercent?: string }>();
  const initialPercent = v.parse(v.fallback(fromPercentSchema, 0), fromPercent);
  return <ReadAlongScreen bookId={bookId} initialPercent={initialPercent} />;
}
