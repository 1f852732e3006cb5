import { OperatorError } from '@reading-habit/server/settings';
import { backupCommand, restoreCommand } from './commands/backup';
import { catalogueCommand } from './commands/catalogue';
import type { AdminCommand } from './commands/command';
import { jobsCommand } from './commands/jobs';
import { roleCommand } from './commands/role';
import { runEntryPoint } from './process';

const commands: AdminCommand[] = [
  roleCommand,
  catalogueCommand,
  jobsCommand,
  backupCommand,
  restoreCommand,
];

runEntryPoint(async (environment) => {
  const [commandName, ...args] = process.argv.slice(2);
  const command = commands.find(({ name }) => name === commandName);
  if (!command) {
    const usageLines = commands.map(({ usage }) => `  npm run admin -- ${usage}`);
    throw new OperatorError(['Usage:', ...usageLines].join('\n'));
  }
  await command.run(args, environment);
});
