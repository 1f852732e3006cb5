import type { Step, TrackedStep } from '@reading-habit/core/roadmaps/contract';
import { getStepStatus } from '@reading-habit/core/roadmaps/rules';
import { useReader } from '../../services/hooks';
import type { LogView } from '../log/LogView';

/** Gives each step its status from the device's log. The caller must be a MobX observer. */
export function trackSteps(steps: readonly Step[], logStore: LogView | undefined): TrackedStep[] {
  return steps.map((step) => ({
    ...step,
    status: getStepStatus(logStore?.listReads(step.bookId) ?? []),
  }));
}

export function useTrackedSteps(steps: readonly Step[]): TrackedStep[] {
  return trackSteps(steps, useReader()?.logStore);
}
