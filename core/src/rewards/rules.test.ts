import fc from 'fast-check';
import { calculateLevel, getLevelProgress } from './rules';

test.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [199, 2],
  [200, 3],
  [450, 4],
])('%i points is level %i', (points, expectedLevel) => {
  expect(calculateLevel(points)).toBe(expectedLevel);
});

test('progress is measured within the current level', () => {
  expect(getLevelProgress(315)).toEqual({ level: 3, pointsToNextLevel: 135, percent: 46 });
});

test('pointsToNextLevel is exactly what raises the level', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (points) => {
      const { level, pointsToNextLevel } = getLevelProgress(points);
      expect(calculateLevel(points + pointsToNextLevel - 1)).toBe(level);
      expect(calculateLevel(points + pointsToNextLevel)).toBe(level + 1);
    }),
    { seed: 1 },
  );
});
