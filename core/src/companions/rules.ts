import { findCurrentStep, type StepStatus } from '../roadmaps/rules';

export const MAX_JOINED_ROADMAPS = 30;
/** How many companions are drawn along the path. */
export const MAX_FEATURED_COMPANIONS = 20;

/** Returns the index of the current step, or null when every step is done. */
export function getCurrentStepIndex(steps: readonly { status: StepStatus }[]): number | null {
  const step = findCurrentStep(steps);
  return step ? steps.indexOf(step) : null;
}
