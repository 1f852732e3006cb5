import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { earnedBadgeSchema } from '../rewards/contract';
import {
  countCharacters,
  createTextSchema,
  emptyInputSchema,
  idSchema,
  timestampSchema,
  timeZoneSchema,
} from '../schemas';
import { foldNickname } from './rules';

export const MIN_NICKNAME_LENGTH = 2;
export const MAX_NICKNAME_LENGTH = 20;
export const MAX_BIO_LENGTH = 300;

const LINE_BREAK_OR_CONTROL_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/u;

export const roleSchema = v.picklist(['reader', 'editor', 'moderator']);
export type Role = v.InferOutput<typeof roleSchema>;

export const nicknameSchema = v.pipe(
  createTextSchema(MIN_NICKNAME_LENGTH, MAX_NICKNAME_LENGTH),
  v.check(
    (nickname) =>
      !LINE_BREAK_OR_CONTROL_PATTERN.test(nickname) &&
      countCharacters(foldNickname(nickname)) >= MIN_NICKNAME_LENGTH,
    'Use visible characters only',
  ),
);

export const bioSchema = createTextSchema(0, MAX_BIO_LENGTH);

/** A reader as others see them beside their content. `id` is null for a deleted reader. */
export const authorSchema = v.object({
  id: v.nullable(v.string()),
  nickname: v.string(),
  avatarUrl: v.nullable(v.string()),
});
export type Author = v.InferOutput<typeof authorSchema>;

/** The signed-in reader's own account. `nickname` is null until profile set-up. */
const accountSchema = v.object({
  id: v.string(),
  email: v.string(),
  nickname: v.nullable(v.string()),
  bio: v.nullable(v.string()),
  avatarUrl: v.nullable(v.string()),
  role: roleSchema,
  timeZone: v.string(),
  points: v.number(),
  level: v.number(),
  badges: v.array(earnedBadgeSchema),
  createdAt: timestampSchema,
});
export type Account = v.InferOutput<typeof accountSchema>;

export const accountEndpoints = {
  getAccount: {
    summary: "Get the reader's own account",
    method: 'GET',
    path: '/me',
    access: 'reader',
    input: emptyInputSchema,
    output: accountSchema,
  },
  updateAccount: {
    summary: 'Update the account: an absent field is unchanged, and null clears it',
    method: 'PATCH',
    path: '/me',
    access: 'reader',
    input: v.object({
      nickname: v.optional(nicknameSchema),
      bio: v.nullish(bioSchema),
      avatarPhotoId: v.nullish(idSchema),
      timeZone: v.optional(timeZoneSchema),
    }),
    output: accountSchema,
    errors: ['nickname_taken', 'not_found'],
  },
} satisfies Endpoints;
