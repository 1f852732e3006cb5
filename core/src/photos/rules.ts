export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

/** The long side of each stored variant, in pixels. `small` serves avatars and thumbnails. */
export const PHOTO_LONG_SIDE = { full: 1600, small: 480 } as const;

export type PhotoVariant = keyof typeof PHOTO_LONG_SIDE;
export const PHOTO_VARIANTS = Object.keys(PHOTO_LONG_SIDE) as PhotoVariant[];

/** Returns an address relative to the server's origin. */
export function getPhotoUrl(photoId: string, variant: PhotoVariant = 'full'): string {
  return variant === 'full' ? `/photos/${photoId}` : `/photos/${photoId}?variant=${variant}`;
}
