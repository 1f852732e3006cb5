/** Returns the server's address, with no trailing slash. The server also serves the web app. */
export function getServerUrl(): string {
  return window.location.origin;
}

/** Makes a server-relative `path` absolute. Any other address is returned unchanged. */
export function resolveServerUrl(path: string): string {
  return path.startsWith('/') ? getServerUrl() + path : path;
}
