import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner } from '../../ui/Banner';
import { messages } from './messages';
import type { PhotoUpload } from './usePhotoUpload';

export function PhotoFailureBanner({ upload }: { upload: PhotoUpload }): ReactElement | null {
  const { photos, pickFailure, retryFailedUploads } = upload;
  if (photos.some(({ status }) => status === 'failed')) {
    const action = { label: messages.retryUpload, onPress: retryFailedUploads };
    return <Banner tone="danger" message={messages.uploadFailed} action={action} />;
  }
  if (pickFailure?.isPermissionDenied) {
    const action = { label: messages.openSettings, onPress: () => void Linking.openSettings() };
    return <Banner message={messages.permissionDenied[pickFailure.source]} action={action} />;
  }
  return pickFailure && <Banner tone="danger" message={messages.unreadable} />;
}
