import type { ReportTargetType } from '@reading-habit/core/moderation/rules';
import type { TargetAdapter } from './adapter';
import { commentTarget } from './comment';
import { postTarget } from './post';
import { profileTarget } from './profile';
import { reviewTarget } from './review';
import { roadmapTarget } from './roadmap';

export const REPORT_TARGETS: Record<ReportTargetType, TargetAdapter> = {
  post: postTarget,
  comment: commentTarget,
  review: reviewTarget,
  profile: profileTarget,
  roadmap: roadmapTarget,
};
