import { useState } from 'react';
import { readFileBytes } from '../../device/fileBytes';
import { PhotoPermissionError, pickPhotos, type PhotoSource } from '../../device/photos';
import { useBackend } from '../../services/hooks';
import { createUploadFetch } from '../../services/uploadFetch';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface PickedPhoto {
  /** The local file, which also identifies the photo in its list. */
  uri: string;
  status: 'uploading' | 'uploaded' | 'failed';
  percent: number;
  photoId?: string;
}

export interface PhotoUpload {
  photos: PickedPhoto[];
  /** The ids to attach, in the order picked. */
  photoIds: string[];
  /** False while a photo is being picked or uploaded, or has failed. Disable saving until then. */
  isComplete: boolean;
  /** The picker is open, or its photos are being re-encoded. */
  isPicking: boolean;
  isFull: boolean;
  pickFailure: { source: PhotoSource; isPermissionDenied: boolean } | null;
  addPhotos(source: PhotoSource): Promise<void>;
  /** Keeps the current photos if the picker is cancelled. */
  replacePhotos(source: PhotoSource): Promise<void>;
  removePhoto(uri: string): void;
  retryFailedUploads(): void;
  /** For uploads that the server no longer holds. */
  reuploadPhotos(): void;
}

/** Picks up to `maxCount` photos and uploads each at once, while the reader fills in the form. */
export function usePhotoUpload(maxCount: number, initialPhotos: PickedPhoto[] = []): PhotoUpload {
  const { api } = useBackend();
  const [photos, setPhotos] = useState(initialPhotos);
  const [isPicking, setIsPicking] = useState(false);
  const [pickFailure, setPickFailure] = useState<PhotoUpload['pickFailure']>(null);

  function updatePhoto(uri: string, changes: Partial<PickedPhoto>): void {
    setPhotos((current) =>
      current.map((photo) => (photo.uri === uri ? { ...photo, ...changes } : photo)),
    );
  }

  async function uploadPhoto(uri: string): Promise<void> {
    updatePhoto(uri, { status: 'uploading', percent: 0 });
    try {
      const file = await readFileBytes(uri);
      const fetch = createUploadFetch((percent) => updatePhoto(uri, { percent }));
      const { id } = await api.uploadPhoto({}, { file, fetch, timeoutMs: UPLOAD_TIMEOUT_MS });
      updatePhoto(uri, { status: 'uploaded', photoId: id });
    } catch {
      updatePhoto(uri, { status: 'failed' });
    }
  }

  async function pickAndUploadPhotos(source: PhotoSource, mode: 'add' | 'replace'): Promise<void> {
    setPickFailure(null);
    setIsPicking(true);
    try {
      const uris = await pickPhotos(source, mode === 'add' ? maxCount - photos.length : maxCount);
      if (uris.length === 0) return;
      const newPhotos = uris.map((uri): PickedPhoto => ({ uri, status: 'uploading', percent: 0 }));
      setPhotos((current) => (mode === 'add' ? [...current, ...newPhotos] : newPhotos));
      for (const uri of uris) void uploadPhoto(uri);
    } catch (error) {
      setPickFailure({ source, isPermissionDenied: error instanceof PhotoPermissionError });
    } finally {
      setIsPicking(false);
    }
  }

  return {
    photos,
    photoIds: photos.flatMap(({ photoId }) => photoId ?? []),
    isComplete: !isPicking && photos.every(({ status }) => status === 'uploaded'),
    isPicking,
    isFull: photos.length >= maxCount,
    pickFailure,
    addPhotos: (source) => pickAndUploadPhotos(source, 'add'),
    replacePhotos: (source) => pickAndUploadPhotos(source, 'replace'),
    removePhoto: (uri) => setPhotos((current) => current.filter((photo) => photo.uri !== uri)),
    reuploadPhotos() {
      for (const { uri } of photos) void uploadPhoto(uri);
    },
    retryFailedUploads() {
      for (const { uri, status } of photos) if (status === 'failed') void uploadPhoto(uri);
    },
  };
}
