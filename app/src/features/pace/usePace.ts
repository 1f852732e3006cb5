import type { LocalDate } from '@reading-habit/core/dates';
import { calculatePace, type Pace } from '@reading-habit/core/pace/rules';
import { useMemo } from 'react';
import { useReader } from '../../services/hooks';

/** Returns null for a guest or with too little history. The caller must be a MobX observer. */
export function usePace(): { pace: Pace; today: LocalDate } | null {
  const logStore = useReader()?.logStore;
  const sessions = logStore?.sessions;
  const today = logStore?.getToday();
  return useMemo(() => {
    if (!sessions || !today) return null;
    const pace = calculatePace(sessions, today);
    return pace && { pace, today };
  }, [sessions, today]);
}
