import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { YearInReviewScreen } from '../../features/statistics/YearInReviewScreen';

export default function YearInReviewRoute(): ReactElement {
  const { year } = useLocalSearchParams<{ year: string }>();
  return <YearInReviewScreen year={Number(year)} />;
}
