import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { roadmapSchema, stepSchema } from '../roadmaps/contract';
import { idSchema } from '../schemas';
import { DROP_REASONS } from './rules';

const dropSchema = v.object({
  roadmapId: idSchema,
  droppedBookId: idSchema,
  reason: v.picklist(DROP_REASONS),
});

export const rerouteEndpoints = {
  suggestReroutes: {
    summary: 'Suggest books that lead up to a dropped book or replace it, best first. Can be empty',
    method: 'POST',
    path: '/roadmaps/:roadmapId/reroute/suggestions',
    access: 'reader',
    input: dropSchema,
    output: v.object({ steps: v.array(stepSchema) }),
    rateLimit: 'expensive',
    errors: ['not_found', 'recommender_unavailable'],
  },
  rerouteRoadmap: {
    summary: 'Insert a book before a dropped one (tooHeavy), or in its place (notForMe)',
    method: 'POST',
    path: '/roadmaps/:roadmapId/reroute',
    access: 'reader',
    input: v.object({ ...dropSchema.entries, newBookId: idSchema }),
    output: roadmapSchema,
    errors: ['not_found', 'duplicate_book', 'limit_exceeded', 'confirmation_required'],
  },
} satisfies Endpoints;
