import LockOpen from 'lucide-react-native/icons/lock-open';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Banner } from '../../ui/Banner';
import { messages } from './messages';
import { openReadAlong } from './navigation';
import { useThoughtSummary } from './useThoughtSummary';

interface UnlockBannerProps {
  bookId: string;
  onOpen?: () => void;
}

/** "3 thoughts unlocked", from when logged progress has synced until the reader opens them. */
export const UnlockBanner = observer(function UnlockBanner({
  bookId,
  onOpen,
}: UnlockBannerProps): ReactElement | null {
  useThoughtSummary(bookId);
  const unlockStore = useReader()?.unlockStore;
  const unlock = unlockStore?.getUnlock(bookId);
  if (!unlockStore || !unlock) return null;

  const openThoughts = (): void => {
    onOpen?.();
    openReadAlong(bookId, unlock.fromPercent);
    unlockStore.clearUnlock(bookId);
  };
  return (
    <Banner
      tone="accent"
      icon={LockOpen}
      message={messages.unlocked(unlock.count)}
      action={{ label: messages.openUnlocked, onPress: openThoughts }}
    />
  );
});
