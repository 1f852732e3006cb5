import * as v from 'valibot';
import type { Endpoints } from '../endpoint';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const MAX_DEVICE_KEY_LENGTH = 100;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com';
const INVALID_CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email`;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE),
  v.rfcEmail(INVALID_EMAIL_MESSAGE),
  v.toLowerCase(),
);

export const signInCodeSchema = v.pipe(
  v.string(),
  v.trim(),
  v.digits(INVALID_CODE_MESSAGE),
  v.length(SIGN_IN_CODE_LENGTH, INVALID_CODE_MESSAGE),
);

/** From an earlier sign-in with the same email. It unlocks the reserved share of that email's limits. */
const deviceKeySchema = v.optional(v.pipe(v.string(), v.maxLength(MAX_DEVICE_KEY_LENGTH)));

export const authEndpoints = {
  requestSignInCode: {
    summary: 'Email a one-time sign-in code, which replaces any earlier one',
    method: 'POST',
    path: '/session/code',
    access: 'guest',
    input: v.object({ email: emailSchema, deviceKey: deviceKeySchema }),
    errors: ['mail_unavailable'],
  },
  signIn: {
    summary: 'Exchange a sign-in code for a token, creating the account if it is new',
    method: 'POST',
    path: '/session',
    access: 'guest',
    input: v.object({ email: emailSchema, code: signInCodeSchema, deviceKey: deviceKeySchema }),
    output: v.object({ token: v.string(), deviceKey: v.string() }),
    errors: ['invalid_code', 'account_suspended'],
  },
  signOut: {
    summary: 'Revoke this token, or with `everywhere` every token of the account',
    method: 'DELETE',
    path: '/session',
    access: 'reader',
    input: v.object({ everywhere: v.optional(v.boolean(), false) }),
  },
} satisfies Endpoints;
