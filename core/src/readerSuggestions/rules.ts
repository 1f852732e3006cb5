export const MAX_READER_SUGGESTIONS = 10;

/** Strongest first. */
export const SUGGESTION_REASON_TYPES = [
  'likedSameBook',
  'publishedJoinedRoadmap',
  'reviewedSameBook',
  'publishedRoadmapWithBook',
  'publishedRoadmap',
  'reviewedBook',
] as const;
export type SuggestionReasonType = (typeof SUGGESTION_REASON_TYPES)[number];

const MIN_LIKED_RATING = 4;
const MAX_RATING_DIFFERENCE = 1;

/** Compares two readers' reviews of one book. Returns null when their ratings disagree. */
export function compareRatings(
  rating: number | null,
  otherRating: number | null,
): SuggestionReasonType | null {
  if (rating === null || otherRating === null) return 'reviewedSameBook';
  if (Math.abs(rating - otherRating) > MAX_RATING_DIFFERENCE) return null;
  return Math.min(rating, otherRating) >= MIN_LIKED_RATING ? 'likedSameBook' : 'reviewedSameBook';
}
