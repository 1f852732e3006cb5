// Runs the erasure job, and kills itself just before the commit that deletes the account in argv.
// An erasure takes milliseconds, so a signal from outside could not be timed to interrupt it.
import { runWithContext } from '@reading-habit/production/commands/command';
import { runEntryPoint } from '@reading-habit/production/process';
import { eraseAccountsJob } from '@reading-habit/server/deletion/jobs';
import type { Transaction } from '@reading-habit/server/transaction';

async function killProcessAfterErasure({ db }: Transaction) {
  const userQuery = db.selectFrom('users').select('id').where('id', '=', process.argv[2]);
  if (await userQuery.executeTakeFirst()) return;
  console.log('Erased, not committed');
  process.kill(process.pid, 'SIGKILL');
}

runEntryPoint((environment) =>
  runWithContext(environment, (context) =>
    eraseAccountsJob.run({
      ...context,
      transaction: (work) =>
        context.transaction((tx) => work(tx).finally(() => killProcessAfterErasure(tx))),
    }),
  ),
);
