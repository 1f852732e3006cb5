import { existsSync } from 'node:fs';
import { OperatorError, type Environment } from '@reading-habit/server/settings';

function exitWithError(error: unknown): never {
  // A failed system call, such as a write to a read-only directory, names its path and cause.
  const isCorrectable =
    error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(isCorrectable ? error.message : error);
  process.exit(1);
}

/** Runs `main` with the environment, to which `.env` adds the variables that are not set. */
export function runEntryPoint(main: (environment: Environment) => Promise<void>): void {
  if (existsSync('.env')) process.loadEnvFile();
  main(process.env).catch(exitWithError);
}

/** Resolves on the first termination signal. Later ones are ignored, since npm forwards a copy. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}
