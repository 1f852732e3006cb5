/** Returns an address relative to the server's origin. */
export function getPhotoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}
