import path from 'node:path';
import { parseConfig } from '@reading-habit/server/config';
import { OperatorError, type Environment } from '@reading-habit/server/settings';
import { createBackup } from '../backup/createBackup';
import { restoreBackup } from '../backup/restoreBackup';
import { hasS3Settings } from '../s3PhotoStore';
import type { AdminCommand } from './command';

function parseBackupDirectory({ name, usage }: AdminCommand, args: string[]): string {
  const [directory] = args;
  if (!directory || directory.startsWith('-') || args.length > 1) {
    throw new OperatorError(`Expected "${usage}", received "${[name, ...args].join(' ')}"`);
  }
  return path.resolve(directory);
}

function getSqliteDataDirectory(environment: Environment): string {
  const { databaseUrl, dataDirectory } = parseConfig(environment);
  if (databaseUrl) {
    throw new OperatorError(
      'DATABASE_URL is set: use pg_dump and pg_restore, as docs/operating.md describes',
    );
  }
  return dataDirectory;
}

export const backupCommand: AdminCommand = {
  name: 'backup',
  usage: 'backup DIR',
  async run(args, environment) {
    const backupDirectory = parseBackupDirectory(this, args);
    const fileCount = await createBackup(getSqliteDataDirectory(environment), backupDirectory);
    console.log(`Saved the database and ${fileCount} photo files in ${backupDirectory}`);
    if (hasS3Settings(environment)) console.log('The photos at S3_URL are not included');
  },
};

export const restoreCommand: AdminCommand = {
  name: 'restore',
  usage: 'restore DIR',
  async run(args, environment) {
    const backupDirectory = parseBackupDirectory(this, args);
    const result = await restoreBackup(getSqliteDataDirectory(environment), backupDirectory);
    console.log(`Restored the backup of ${result.backupCreatedAt}`);
    if (result.replacedDirectory) {
      console.log(`The previous database and photos were moved to ${result.replacedDirectory}`);
    }
  },
};
