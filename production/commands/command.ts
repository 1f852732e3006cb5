import { parseConfig } from '@reading-habit/server/config';
import { openContext, type Context } from '@reading-habit/server/context';
import type { Environment } from '@reading-habit/server/settings';
import { createProductionPorts } from '../ports';

export interface AdminCommand {
  name: string;
  usage: string;
  run(args: string[], environment: Environment): Promise<void>;
}

/** Runs `work` against the server's database, with the server's settings, without listening. */
export async function runWithContext<Result>(
  environment: Environment,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const config = parseConfig(environment);
  const context = await openContext(config, createProductionPorts(config, environment));
  try {
    return await work(context);
  } finally {
    await context.close();
  }
}
