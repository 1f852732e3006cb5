import type { Roadmap, Step, TrackedStep } from '@reading-habit/core/roadmaps/contract';
import { calculateCompletionPercent, getStepStatus } from '@reading-habit/core/roadmaps/rules';
import { useReader } from '../../services/hooks';

/** Gives each step its status from the device's log. The caller must be a MobX observer. */
export function useTrackedSteps(steps: readonly Step[]): TrackedStep[] {
  const logStore = useReader()?.logStore;
  return steps.map((step) => ({
    ...step,
    status: getStepStatus(logStore?.listReads(step.bookId) ?? []),
  }));
}

/** Replaces the server's statuses and completion, which miss edits that have not synced. */
export function useTrackedRoadmap(roadmap: Roadmap): Roadmap {
  const steps = useTrackedSteps(roadmap.steps);
  return { ...roadmap, steps, completionPercent: calculateCompletionPercent(steps) };
}
