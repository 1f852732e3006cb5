import { useAccount } from '@reading-habit/app/src/services/hooks';
import { useApiMutation } from '@reading-habit/app/src/services/useApiMutation';
import { useLiveTopic } from '@reading-habit/app/src/services/useLiveTopic';
import { showToast } from '@reading-habit/app/src/ui/toast';
import { Platform } from 'react-native';

const DEVICE_TOKEN = {
  token: `DevPushToken[${Math.random().toString(36).slice(2)}]`,
  platform: Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const),
};

/** The app's half of dev/socketPush.ts: registers a made-up token, and shows its messages. */
export function SocketPushClient(): null {
  const account = useAccount();
  const registration = useApiMutation('registerDeviceToken', { onError: console.warn });
  useLiveTopic(account && `user:${account.id}`, {
    onSubscribed: () => registration.mutate(DEVICE_TOKEN),
    onEvent(event) {
      if (event.type !== 'push.delivered' || event.message.to !== DEVICE_TOKEN.token) return;
      showToast(`${event.message.title}: ${event.message.body}`);
    },
  });
  return null;
}
