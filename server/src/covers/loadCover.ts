import { createHash } from 'node:crypto';
import { DAY_MS } from '@reading-habit/core/dates';
import { ApiError } from '@reading-habit/core/errors';
import type { Context } from '../context';
import { encodePhoto } from '../photos/encodePhoto';
import { downloadFile, type Download } from './download';
import {
  claimRequest,
  getSourceKind,
  pauseRequests,
  recordMiss,
  REQUEST_WINDOW_MS,
} from './queries';
import { ISBN_PLACEHOLDER, type CoverService } from './settings';

export const MAX_COVER_BYTES = 2 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 10_000;
/** Some services answer a miss with a one-pixel image. */
const MIN_COVER_SIDE = 16;
const MISS_STATUSES = [404, 410];
/** Open Library answers 403 past its limit by ISBN. */
const RATE_LIMIT_STATUSES = [403, 429];

function getPauseMs({ headers }: Download): number {
  const retryAfterMs = parseInt(headers['retry-after'] ?? '', 10) * 1000 || 0;
  return Math.min(Math.max(retryAfterMs, REQUEST_WINDOW_MS), DAY_MS);
}

/** Returns null if `file` is not a usable picture. */
async function encodeCover(file: Buffer): Promise<Buffer | null> {
  try {
    const { width, height, variants } = await encodePhoto(file);
    return Math.min(width, height) >= MIN_COVER_SIDE ? variants.small : null;
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

/** Returns null if the service has no usable cover, and throws if a later request may succeed. */
async function fetchCover(
  context: Context,
  service: CoverService,
  source: string,
): Promise<Buffer | null> {
  const url =
    getSourceKind(source) === 'url'
      ? source
      : service.urlTemplate.replaceAll(ISBN_PLACEHOLDER, source);
  const download = await downloadFile(url, {
    trustedOrigin: service.origin,
    maxBytes: MAX_COVER_BYTES,
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  const { status, headers, body } = download;
  if (MISS_STATUSES.includes(status)) return null;
  if (RATE_LIMIT_STATUSES.includes(status)) {
    await context.transaction((tx) => pauseRequests(tx, getPauseMs(download)));
  }
  // A maintenance page can have status 200.
  if (status !== 200 || headers['content-type']?.startsWith('text/html')) {
    throw new Error(
      `The cover service returned status ${status} with type ${headers['content-type']}`,
    );
  }
  return body && encodeCover(body);
}

async function readOrFetchCover(
  context: Context,
  service: CoverService,
  source: string,
): Promise<Buffer | null> {
  const fileName = `cover-${createHash('sha256').update(source).digest('hex')}.jpg`;
  const cachedCover = await context.photoStore.readFile(fileName);
  if (cachedCover) return cachedCover;
  if (!(await context.transaction((tx) => claimRequest(tx, service, source)))) return null;
  try {
    const cover = await fetchCover(context, service, source);
    if (cover) await context.photoStore.writeFile(fileName, cover);
    else await context.transaction((tx) => recordMiss(tx, source));
    return cover;
  } catch (error) {
    context.logger.warn({ err: error, source }, 'Cover fetch failed');
    return null;
  }
}

/** Returns a JPEG, or null if none is available now. Concurrent calls for a source share one load. */
export function loadCover(
  context: Context,
  service: CoverService,
  source: string,
): Promise<Buffer | null> {
  const { pendingCovers } = context;
  const pendingCover =
    pendingCovers.get(source) ??
    readOrFetchCover(context, service, source).finally(() => pendingCovers.delete(source));
  pendingCovers.set(source, pendingCover);
  return pendingCover;
}
