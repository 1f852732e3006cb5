import { forEachInTimeSlices } from './forEachInTimeSlices';

afterEach(() => jest.restoreAllMocks());

test('other work runs as soon as an item has used up the time slice', async () => {
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  const events: (number | string)[] = [];
  setImmediate(() => events.push('other work'));

  await forEachInTimeSlices([1, 50, 2], (durationMs) => {
    elapsedMs += durationMs;
    events.push(durationMs);
  });

  expect(events).toEqual([1, 50, 'other work', 2]);
});
