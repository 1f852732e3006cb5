import type { Step } from '@reading-habit/core/roadmaps/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Text } from '../../ui/Text';
import { joinDetails } from '../books/bookText';
import { useRoadmapForecast } from '../pace/useRoadmapForecast';
import { formatTotals } from './formatTotals';

/** Shows "5 books · 1,050 pages · done by 28 February at your pace". */
export const RoadmapTotals = observer(function RoadmapTotals({
  steps,
}: {
  steps: readonly Step[];
}): ReactElement {
  const { completionText } = useRoadmapForecast(steps);
  return (
    <Text variant="caption" color="muted" aria-live="polite">
      {joinDetails([formatTotals(steps), completionText])}
    </Text>
  );
});
