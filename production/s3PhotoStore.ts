import { PhotoStoreError } from '@reading-habit/server/outages';
import type { PhotoStore } from '@reading-habit/server/ports';
import { createUrlSetting, parseSettings, type Environment } from '@reading-habit/server/settings';
import { AwsClient } from 'aws4fetch';
import * as v from 'valibot';

// For all attempts together. Below the app's request timeout, so that a stalled store gives a 503.
const REQUEST_TIMEOUT_MS = 10_000;
const MAX_RETRY_COUNT = 2;

const settingsSchema = v.object({
  S3_URL: v.pipe(
    createUrlSetting(['https', 'http']),
    v.regex(/^[^@?#]+$/, "must be the bucket's address, without credentials, query or fragment"),
  ),
  S3_REGION: v.optional(v.string(), 'us-east-1'),
  S3_ACCESS_KEY_ID: v.string(),
  S3_SECRET_ACCESS_KEY: v.string(),
});

export function hasS3Settings(environment: Environment): boolean {
  return Object.keys(settingsSchema.entries).some((name) => environment[name]);
}

export function createS3PhotoStore(environment: Environment): PhotoStore {
  const settings = parseSettings(settingsSchema, environment);
  const bucketUrl = settings.S3_URL.replace(/\/$/, '');
  const client = new AwsClient({
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    region: settings.S3_REGION,
    service: 's3',
    retries: MAX_RETRY_COUNT,
  });

  /** Returns the response's body, or null if the object does not exist. */
  async function sendRequest(fileName: string, init: RequestInit): Promise<Buffer | null> {
    try {
      const response = await client.fetch(`${bucketUrl}/${fileName}`, {
        ...init,
        redirect: 'manual',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (response.ok) return Buffer.from(await response.arrayBuffer());
      // A missing bucket has status 404 too.
      const errorCode = (await response.text()).match(/<Code>(\w+)<\/Code>/)?.[1];
      if (errorCode === 'NoSuchKey') return null;
      throw new Error(`S3_URL responded with status ${response.status} and code ${errorCode}`);
    } catch (cause) {
      throw new PhotoStoreError(`${init.method} ${fileName} failed`, { cause });
    }
  }

  return {
    async writeFile(fileName, body) {
      await sendRequest(fileName, {
        method: 'PUT',
        headers: { 'Content-Type': 'image/jpeg' },
        body,
      });
    },
    readFile: (fileName) => sendRequest(fileName, { method: 'GET' }),
    async deleteFile(fileName) {
      await sendRequest(fileName, { method: 'DELETE' });
    },
  };
}
