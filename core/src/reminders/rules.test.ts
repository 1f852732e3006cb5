import { listWeeklyTriggers, MAX_REMINDERS, WEEKDAYS } from './rules';

const REMINDER = { time: '07:05', weekdays: [0, 3], enabled: true };

test('a reminder has one trigger for each of its weekdays', () => {
  expect(listWeeklyTriggers([REMINDER])).toEqual([
    { weekday: 0, hour: 7, minute: 5 },
    { weekday: 3, hour: 7, minute: 5 },
  ]);
});

test('a disabled reminder has no trigger', () => {
  expect(listWeeklyTriggers([{ ...REMINDER, enabled: false }])).toEqual([]);
});

test('overlapping reminders share a trigger', () => {
  const triggers = listWeeklyTriggers([REMINDER, { ...REMINDER, weekdays: [3, 4] }]);
  expect(triggers.map(({ weekday }) => weekday)).toEqual([0, 3, 4]);
});

test('the most reminders that a reader can keep fit in the 64 notifications of iOS', () => {
  const reminders = Array.from({ length: MAX_REMINDERS }, (_, index) => ({
    time: `20:${10 + index}`,
    weekdays: WEEKDAYS,
    enabled: true,
  }));
  expect(listWeeklyTriggers(reminders)).toHaveLength(63);
});
