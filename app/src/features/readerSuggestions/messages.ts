import type { SuggestionReasonType } from '@reading-habit/core/readerSuggestions/rules';

const REASONS: Record<SuggestionReasonType, (title: string) => string> = {
  likedSameBook: (title) => `You both liked ${title}`,
  publishedJoinedRoadmap: (title) => `Published ${title}, which you joined`,
  reviewedSameBook: (title) => `You both reviewed ${title}`,
  publishedRoadmapWithBook: (title) => `Published a roadmap through ${title}`,
  publishedRoadmap: (title) => `Published the roadmap ${title}`,
  reviewedBook: (title) => `Reviewed ${title}`,
};

export const messages = {
  title: 'Readers like you',
  failed: 'Couldn’t load readers like you',
  retry: 'Try again',
  reasons: REASONS,
};
