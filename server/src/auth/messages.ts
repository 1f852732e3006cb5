import { SIGN_IN_CODE_TTL_MINUTES } from '@reading-habit/core/auth/contract';
import { HOUR_MS, MINUTE_MS } from '@reading-habit/core/dates';

const relativeTimeFormat = new Intl.RelativeTimeFormat('en');

function formatDelay(delayMs: number): string {
  return delayMs > HOUR_MS
    ? relativeTimeFormat.format(Math.ceil(delayMs / HOUR_MS), 'hour')
    : relativeTimeFormat.format(Math.ceil(delayMs / MINUTE_MS), 'minute');
}

/** Text that readers see: the mail, and the errors that the sign-in screen shows unchanged. */
export const authMessages = {
  invalidCode: 'That code is wrong or has expired. Check it, or ask for a new one.',
  accountSuspended: 'This account has been suspended.',
  formatTooManyAttempts: (retryAfterMs: number) =>
    `Too many tries. Try again ${formatDelay(retryAfterMs)}.`,
  formatMailSubject: (code: string) => `${code} is your Reading Habit sign-in code`,
  formatMailText: (code: string) =>
    `Your sign-in code is ${code}.\n\n` +
    `It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes. ` +
    "If you didn't ask for it, you can ignore this email.\n",
};
