export const MAX_ROADMAP_TITLE_LENGTH = 60;
export const MAX_REASON_LENGTH = 200;
export const MAX_ROADMAP_STEPS = 50;
export const MAX_ROADMAPS_PER_READER = 100;

/** With fewer generated steps than this, the app offers books by the same author or subject. */
export const MIN_GENERATED_STEPS = 3;
export const MAX_GENERATED_STEPS = 10;
export const MAX_ALTERNATIVES = 5;
export const RECOMMENDER_TIMEOUT_MS = 20_000;

export const STEP_STATUSES = ['planned', 'reading', 'done'] as const;
export type StepStatus = (typeof STEP_STATUSES)[number];

/** `entries` are all reads of the step's book. A finished read keeps it done during a re-read. */
export function getStepStatus(entries: readonly { status: string }[]): StepStatus {
  if (entries.some(({ status }) => status === 'finished')) return 'done';
  return entries.some(({ status }) => status === 'reading') ? 'reading' : 'planned';
}

export function countDoneSteps(steps: readonly { status: StepStatus }[]): number {
  return steps.filter(({ status }) => status === 'done').length;
}

/** Rounds down, so 100 means that every step is done. */
export function calculateCompletionPercent(steps: readonly { status: StepStatus }[]): number {
  if (steps.length === 0) return 0;
  return Math.floor((countDoneSteps(steps) * 100) / steps.length);
}

/** Returns the first step being read, or else the first planned one. */
export function findCurrentStep<Step extends { status: StepStatus }>(
  steps: readonly Step[],
): Step | undefined {
  return (
    steps.find(({ status }) => status === 'reading') ??
    steps.find(({ status }) => status === 'planned')
  );
}

/** Returns the first unfinished step after that of `bookId`, or else the first one before it. */
export function findNextStep<Step extends { bookId: string; status: StepStatus }>(
  steps: readonly Step[],
  bookId: string,
): Step | undefined {
  const index = steps.findIndex((step) => step.bookId === bookId);
  if (index === -1) return undefined;
  const otherSteps = [...steps.slice(index + 1), ...steps.slice(0, index)];
  return otherSteps.find(({ status }) => status !== 'done');
}
