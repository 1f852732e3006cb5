import {
  calculateCompletionPercent,
  findCurrentStep,
  findNextStep,
  getStepStatus,
  type StepStatus,
} from './rules';

const createSteps = (...statuses: StepStatus[]) =>
  statuses.map((status, index) => ({ status, index }));

test.each([
  [[], 'planned'],
  [['want'], 'planned'],
  [['dropped'], 'planned'],
  [['reading'], 'reading'],
  [['dropped', 'reading'], 'reading'],
  [['finished'], 'done'],
  [['finished', 'reading'], 'done'],
  [['finished', 'dropped'], 'done'],
])('log entries %j give step status %s', (entryStatuses, expectedStatus) => {
  expect(getStepStatus(entryStatuses.map((status) => ({ status })))).toBe(expectedStatus);
});

test('completion counts done steps only, and rounds down', () => {
  expect(calculateCompletionPercent(createSteps('done', 'done', 'reading'))).toBe(66);
});

test('completion of an empty roadmap is 0', () => {
  expect(calculateCompletionPercent([])).toBe(0);
});

test.each([
  [createSteps('done', 'planned', 'planned'), 1],
  [createSteps('planned', 'done', 'reading'), 2],
  [createSteps('done', 'done'), undefined],
])('the current step of %j has index %s', (steps, expectedIndex) => {
  expect(findCurrentStep(steps)?.index).toBe(expectedIndex);
});

test.each([
  ['b', 'd'],
  ['d', 'a'],
  ['absent', undefined],
])('the next step after book %s is %s', (bookId, expectedBookId) => {
  const steps = [
    { bookId: 'a', status: 'planned' },
    { bookId: 'b', status: 'done' },
    { bookId: 'c', status: 'done' },
    { bookId: 'd', status: 'reading' },
  ] as const;
  expect(findNextStep(steps, bookId)?.bookId).toBe(expectedBookId);
});
