import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { emptyInputSchema, idSchema } from '../schemas';
import { MAX_PHOTO_BYTES, PHOTO_VARIANTS } from './rules';

export const photoSchema = v.object({
  id: v.string(),
  url: v.string(),
  smallUrl: v.string(),
  width: v.number(),
  height: v.number(),
});
export type Photo = v.InferOutput<typeof photoSchema>;

export const photoEndpoints = {
  uploadPhoto: {
    summary: 'Upload a JPEG or PNG, which is deleted unless it is attached within a day',
    method: 'POST',
    path: '/photos',
    access: 'reader',
    input: emptyInputSchema,
    upload: true,
    maxBodyBytes: MAX_PHOTO_BYTES,
    output: photoSchema,
    status: 201,
    rateLimit: 'expensive',
    errors: ['limit_exceeded'],
  },
  getPhoto: {
    summary: "Get a photo. A post's photo needs a token",
    method: 'GET',
    path: '/photos/:photoId',
    access: 'guest',
    input: v.object({ photoId: idSchema, variant: v.optional(v.picklist(PHOTO_VARIANTS), 'full') }),
    download: 'image/jpeg',
    errors: ['not_found'],
  },
} satisfies Endpoints;
