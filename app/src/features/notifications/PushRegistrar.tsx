import { useQuery } from '@tanstack/react-query';
import { fetchPushToken, isPushSupported } from '../../device/pushToken';
import { useBackend, useReader } from '../../services/hooks';
import { useNotificationPermission } from '../../services/NotificationProvider';
import type { ApiQueryKey } from '../../services/queryKeys';

/** Registers the phone's push token once a signed-in reader has allowed notifications. */
export function PushRegistrar(): null {
  const { api, namespace } = useBackend();
  const isSignedIn = useReader() !== null;
  const { permission } = useNotificationPermission();
  const queryKey: ApiQueryKey = ['registerDeviceToken', {}, { namespace, isPaged: false }];
  // The request is idempotent. As a query, it waits for a connection and is retried.
  useQuery({
    queryKey,
    async queryFn() {
      const deviceToken = await fetchPushToken();
      await api.registerDeviceToken(deviceToken);
      return deviceToken;
    },
    enabled: isSignedIn && permission === 'granted' && isPushSupported(),
    staleTime: Infinity,
  });
  return null;
}
