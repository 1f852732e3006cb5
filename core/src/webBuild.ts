const CONTENT_HASH_PATTERN = /[0-9a-f]{32}/;

/** Whether the bundler put a content hash in `fileName`, so that the file can never change. */
export function hasContentHash(fileName: string): boolean {
  return CONTENT_HASH_PATTERN.test(fileName);
}
