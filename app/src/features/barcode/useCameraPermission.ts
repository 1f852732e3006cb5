import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getCameraPermission, requestCameraPermission } from '../../device/camera';

/** `blocked`: the system no longer prompts, so only its settings can grant the permission. */
type PermissionStatus = 'pending' | 'granted' | 'denied' | 'blocked';

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await getCameraPermission();
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Prompts on mount, and checks again when the reader returns from the system's settings. */
export function useCameraPermission(): { status: PermissionStatus; requestPermission: () => void } {
  const [status, setStatus] = useState<PermissionStatus>('pending');
  const requestPermission = useCallback(() => {
    void requestCameraPermission().then(getPermissionStatus).then(setStatus);
  }, []);

  useEffect(() => {
    requestPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void getPermissionStatus().then(setStatus);
    });
    return () => subscription.remove();
  }, [requestPermission]);

  return { status, requestPermission };
}
