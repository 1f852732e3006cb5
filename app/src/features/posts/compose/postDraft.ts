import type { BookSummary } from '@reading-habit/core/books/contract';
import type { PostType } from '@reading-habit/core/posts/contract';
import { v4 as createUuid } from 'uuid';
import { readFileBytes } from '../../../device/fileBytes';
import type { RecordStorage } from '../../../services/device';
import type { PickedPhoto } from '../../photos/usePhotoUpload';

const DRAFT_RECORD = { collection: 'posts', key: 'draft' };

export interface PostFormValues {
  type: PostType;
  text: string;
  isSpoiler: boolean;
  book: BookSummary | null;
  roadmapId?: string | null;
  /** Stored with the draft, so that a resend after a restart is still recognised as a retry. */
  idempotencyKey: string;
}

export interface PostDraft extends PostFormValues {
  photos: PickedPhoto[];
}

/** Drops a photo whose temporary file is gone, and marks an interrupted upload as failed. */
async function restorePhoto(photo: PickedPhoto): Promise<PickedPhoto[]> {
  try {
    await readFileBytes(photo.uri);
  } catch {
    return [];
  }
  return [photo.status === 'uploaded' ? photo : { ...photo, status: 'failed' }];
}

/** Returns the account's stored draft, or an empty one. */
export async function readPostDraft(storage: RecordStorage): Promise<PostDraft> {
  const draft = await storage.readRecord<PostDraft>(DRAFT_RECORD.collection, DRAFT_RECORD.key);
  if (!draft) {
    return {
      type: 'experience',
      text: '',
      isSpoiler: false,
      book: null,
      photos: [],
      idempotencyKey: createUuid(),
    };
  }
  return { ...draft, photos: (await Promise.all(draft.photos.map(restorePhoto))).flat() };
}

/** A draft with no text and no photos is deleted, so that its book does not reappear later. */
export function writePostDraft(storage: RecordStorage, draft: PostDraft): Promise<void> {
  if (isDraftEmpty(draft)) return deletePostDraft(storage);
  return storage.writeRecords([{ ...DRAFT_RECORD, value: draft }]);
}

export function deletePostDraft(storage: RecordStorage): Promise<void> {
  return storage.writeRecords([{ ...DRAFT_RECORD, value: undefined }]);
}

export function isDraftEmpty({ text, photos }: Pick<PostDraft, 'text' | 'photos'>): boolean {
  return text.trim() === '' && photos.length === 0;
}
