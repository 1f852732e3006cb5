import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@reading-habit/core/auth/contract';

export const messages = {
  signIn: 'Sign in',
  pictureBooks: {
    left: { id: 'persuasion', title: 'Persuasion', authors: ['Jane Austen'] },
    middle: { id: 'jane-eyre', title: 'Jane Eyre', authors: ['Charlotte Brontë'] },
    right: { id: 'anna-karenina', title: 'Anna Karenina', authors: ['Leo Tolstoy'] },
  },
  emailTitle: 'Your next chapter starts here',
  emailIntro:
    'Keep your reading log, follow a roadmap and meet other readers. New or returning, all you need is your email.',
  emailLabel: 'Email',
  emailPlaceholder: 'name@example.com',
  emailHint: 'Other readers never see your address.',
  sendCode: 'Send code',
  codeTitle: 'Check your email',
  codeIntro: (email: string): string => `We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}`,
  codeLabel: 'Code',
  codeHint: `It works for ${SIGN_IN_CODE_TTL_MINUTES} minutes. Nothing yet? Check spam.`,
  resendCode: 'Send a new code',
  codeResent: 'New code sent',
  changeEmail: 'Change email',
  unavailable: 'Sign-in unavailable, retry',
  sessionExpired: 'You’ve been signed out. Sign in again to pick up where you left off.',
};
