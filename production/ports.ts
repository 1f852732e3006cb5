import type { Config } from '@reading-habit/server/config';
import type { Ports } from '@reading-habit/server/ports';
import type { Environment } from '@reading-habit/server/settings';
import { createDiskPhotoStore } from './diskPhotoStore';
import { createExpoPush } from './expoPush';
import { createRecommender } from './recommenders/createRecommender';
import { createS3PhotoStore, hasS3Settings } from './s3PhotoStore';
import { createSmtpMailer } from './smtpMailer';

/** The real ports that work with no settings. The dev entry point hands these in too. */
export function createCommonPorts(
  config: Config,
  environment: Environment,
): Omit<Ports, 'mailer' | 'push'> {
  return {
    clock: { now: Date.now },
    recommender: createRecommender(environment),
    photoStore: hasS3Settings(environment)
      ? createS3PhotoStore(environment)
      : createDiskPhotoStore(config.dataDirectory),
  };
}

export function createProductionPorts(config: Config, environment: Environment): Ports {
  return {
    mailer: createSmtpMailer(environment),
    push: createExpoPush(environment),
    ...createCommonPorts(config, environment),
  };
}
