import type { authEndpoints } from '@reading-habit/core/auth/contract';
import { ApiError } from '@reading-habit/core/errors';
import { findOrCreateUser } from '../accounts/queries';
import type { Handlers } from '../http/handler';
import { createDeviceKey } from './deviceKeys';
import { authMessages } from './messages';
import { createAuthSession, revokeAuthSessions } from './sessions';
import { issueSignInCode } from './signInCodes';
import { enforceSignInLimits } from './signInLimits';
import { verifySignInCode } from './verifySignInCode';

export const authHandlers: Handlers<typeof authEndpoints> = {
  async requestSignInCode(context, { input, clientAddress }) {
    const { config } = context;
    const { email } = input;
    const code = await context.transaction(async (tx) => {
      await enforceSignInLimits(tx, config, 'requestCode', { ...input, clientAddress });
      return issueSignInCode(tx, config.sessionSecret, email);
    });

    try {
      await context.mailer.sendMail({
        to: email,
        subject: authMessages.formatMailSubject(code),
        text: authMessages.formatMailText(code),
      });
    } catch (error) {
      // An SMTP error's message can quote the recipient, so only its code is logged.
      context.logger.error({ errorCode: (error as { code?: string }).code }, 'sendMail failed');
      throw new ApiError('mail_unavailable', 'The SMTP server did not accept the sign-in mail');
    }
  },

  async signIn(context, { input, clientAddress }) {
    const { config } = context;
    const { email } = input;
    const claims = await context.transaction(async (tx) => {
      if (!(await verifySignInCode(tx, config, { ...input, clientAddress }))) return null;

      const user = await findOrCreateUser(tx, email);
      if (user.suspendedAt !== null) {
        throw new ApiError('account_suspended', authMessages.accountSuspended);
      }
      return { sub: user.id, email, sid: await createAuthSession(tx, user.id) };
    });

    if (!claims) throw new ApiError('invalid_code', authMessages.invalidCode);
    return {
      token: context.tokenCodec.sign(claims),
      deviceKey: createDeviceKey(config.sessionSecret, email),
    };
  },

  async signOut(context, { input, viewer }) {
    const authSessionId = input.everywhere ? undefined : viewer.authSessionId;
    await context.transaction((tx) => revokeAuthSessions(tx, viewer.id, authSessionId));
  },
};
