import { roleSchema } from '@reading-habit/core/accounts/contract';
import { emailSchema } from '@reading-habit/core/auth/contract';
import { setUserRole } from '@reading-habit/server/accounts/queries';
import { OperatorError } from '@reading-habit/server/settings';
import * as v from 'valibot';
import { runWithContext, type AdminCommand } from './command';

export const roleCommand: AdminCommand = {
  name: 'role',
  usage: `role EMAIL ${roleSchema.options.join('|')}`,
  async run(args, environment) {
    const parsedArgs = v.safeParse(v.strictTuple([emailSchema, roleSchema]), args);
    if (!parsedArgs.success) {
      throw new OperatorError(`Expected "${this.usage}", received "role ${args.join(' ')}"`);
    }
    const [email, role] = parsedArgs.output;

    const isUpdated = await runWithContext(environment, (context) =>
      context.transaction((tx) => setUserRole(tx, email, role)),
    );
    if (!isUpdated) throw new OperatorError(`No account has email ${email}; it must sign in first`);
    console.log(`${email} now has role ${role}`);
  },
};
