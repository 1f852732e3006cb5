import { Redirect, router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { IS_CAMERA_SUPPORTED } from '../../device/camera';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { openSearch } from '../search/navigation';
import { IsbnScanner } from './IsbnScanner';
import { messages } from './messages';
import { useCameraPermission } from './useCameraPermission';

/** Search then shows the book, or offers to add it by hand. */
function searchIsbn(isbn13: string): void {
  router.dismissTo({ pathname: '/search', params: { q: isbn13 } });
}

export function ScanScreen(): ReactElement {
  const { status, requestPermission } = useCameraPermission();
  if (!IS_CAMERA_SUPPORTED) return <Redirect href="/search" />;

  const permissionActions = {
    pending: undefined,
    denied: { label: messages.allowCamera, onPress: requestPermission },
    blocked: { label: messages.openSettings, onPress: () => void Linking.openSettings() },
  };
  return (
    <Screen title={messages.title}>
      {status === 'granted' ? (
        <IsbnScanner onIsbn={searchIsbn} />
      ) : (
        <EmptyState
          icon={Camera}
          title={messages.permissionTitle}
          message={messages.permissionMessage}
          action={permissionActions[status]}
        />
      )}
      <Button variant="text" label={messages.typeIsbn} onPress={openSearch} />
    </Screen>
  );
}
