import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { isIP } from 'node:net';
import { urlToHttpOptions } from 'node:url';
import { assertPublicAddress, lookupPublicAddress } from './publicAddress';

const MAX_REDIRECTS = 4;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const REQUEST_HEADERS = {
  Accept: 'image/jpeg, image/png',
  'User-Agent': 'ReadingHabit cover cache',
};

interface DownloadOptions {
  /** The only origin that may have a private address. */
  trustedOrigin: string;
  maxBytes: number;
  /** Bounds the whole download, including its redirects and body. */
  signal: AbortSignal;
}

export interface Download {
  status: number;
  headers: IncomingMessage['headers'];
  /** Null if it is longer than `maxBytes`. */
  body: Buffer | null;
}

// Node's `fetch` takes no DNS lookup function, which the address check needs.
function sendRequest(
  url: URL,
  { trustedOrigin, signal }: DownloadOptions,
): Promise<IncomingMessage> {
  const isTrusted = url.origin === trustedOrigin;
  const hostname = urlToHttpOptions(url).hostname ?? '';
  // An IP literal is never looked up.
  if (!isTrusted && isIP(hostname)) assertPublicAddress(hostname);
  const lookup = isTrusted ? undefined : lookupPublicAddress;
  const client = url.protocol === 'https:' ? https : http;
  return new Promise((resolve, reject) => {
    // Without `agent: false`, a pooled socket would skip the lookup.
    client
      .get(url, { agent: false, headers: REQUEST_HEADERS, lookup, signal }, resolve)
      .on('error', reject);
  });
}

async function readBody(response: AsyncIterable<Buffer>, maxBytes: number): Promise<Buffer | null> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of response) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) return null;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Follows redirects, but only within `trustedOrigin` or to public addresses. */
export async function downloadFile(
  initialUrl: string,
  options: DownloadOptions,
): Promise<Download> {
  let url = new URL(initialUrl);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount++) {
    const response = await sendRequest(url, options);
    const { statusCode: status = 0, headers } = response;
    if (!REDIRECT_STATUSES.includes(status) || !headers.location) {
      return { status, headers, body: await readBody(response, options.maxBytes) };
    }
    response.destroy();
    url = new URL(headers.location, url);
  }
  throw new Error(`More than ${MAX_REDIRECTS} redirects`);
}
