import type { Generated } from 'kysely';

/** What a photo can be attached to. An avatar's target id is its user's id. */
export type PhotoTargetType = 'avatar' | 'curation' | 'post';

export interface PhotoTables {
  photos: {
    id: string;
    /** The uploader. Null for a curation's cover, and once the photo is being deleted. */
    ownerId: string | null;
    targetType: PhotoTargetType | null;
    targetId: string | null;
    /** The index among the target's photos. */
    position: Generated<number>;
    width: number;
    height: number;
    /** When the row and its files become due for deletion. Null while the photo is attached. */
    expiresAt: number | null;
  };
}
