export const POINTS_BY_REASON = {
  session: 5,
  review: 10,
  finishBook: 30,
  challenge30: 300,
  challenge90: 1000,
} as const;

export type PointReason = keyof typeof POINTS_BY_REASON;

export const BADGE_CODES = [
  'firstBook',
  'streak7',
  'firstRoadmap',
  'challenge30',
  'challenge90',
  'tenBooks',
] as const;

export type BadgeCode = (typeof BADGE_CODES)[number];

const LEVEL_POINT_FACTOR = 50;

export function calculateLevel(points: number): number {
  return Math.floor(Math.sqrt(points / LEVEL_POINT_FACTOR)) + 1;
}
