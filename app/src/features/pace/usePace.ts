import type { LocalDate } from '@reading-habit/core/dates';
import type { Pace } from '@reading-habit/core/pace/rules';
import { useReader } from '../../services/hooks';

/** Returns null for a guest or with too little history. The caller must be a MobX observer. */
export function usePace(): { pace: Pace; today: LocalDate } | null {
  const reader = useReader();
  if (!reader) return null;
  const pace = reader.pace.get();
  return pace && { pace, today: reader.challengeStore.today };
}
