export const POINTS_BY_REASON = {
  session: 5,
  review: 10,
  finishBook: 30,
  challenge30: 300,
  challenge90: 1000,
} as const;

export type PointReason = keyof typeof POINTS_BY_REASON;

export const POINT_REASONS = Object.keys(POINTS_BY_REASON) as PointReason[];

export const BADGE_CODES = [
  'firstBook',
  'streak7',
  'firstRoadmap',
  'challenge30',
  'challenge90',
  'tenBooks',
] as const;

export type BadgeCode = (typeof BADGE_CODES)[number];

/** The count that earns each badge: of paid finishes, consecutive days, roadmaps or logged days. */
export const BADGE_TARGETS: Record<BadgeCode, number> = {
  firstBook: 1,
  streak7: 7,
  firstRoadmap: 1,
  challenge30: 30,
  challenge90: 90,
  tenBooks: 10,
};

const LEVEL_POINT_FACTOR = 50;

export function calculateLevel(points: number): number {
  return Math.floor(Math.sqrt(points / LEVEL_POINT_FACTOR)) + 1;
}

function getMinPoints(level: number): number {
  return LEVEL_POINT_FACTOR * (level - 1) ** 2;
}

interface LevelProgress {
  level: number;
  pointsToNextLevel: number;
  /** From 0 at the level's first point to under 100. */
  percent: number;
}

export function getLevelProgress(points: number): LevelProgress {
  const level = calculateLevel(points);
  const minPoints = getMinPoints(level);
  const nextMinPoints = getMinPoints(level + 1);
  return {
    level,
    pointsToNextLevel: nextMinPoints - points,
    percent: ((points - minPoints) * 100) / (nextMinPoints - minPoints),
  };
}
