import type { PhotoVariant } from '@reading-habit/core/photos/rules';

/** Returns the name of a variant's file in the `PhotoStore`. */
export function getPhotoFileName(photoId: string, variant: PhotoVariant): string {
  return `${photoId}-${variant}.jpg`;
}
