import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { playSuccessHaptic } from '../../device/haptics';
import { useAppServices, useReader } from '../../services/hooks';
import { spacing } from '../../ui/tokens';
import { CelebrationCard } from './CelebrationCard';

const DISPLAY_DURATION_MS = 4000;
/** Clears a screen's header and a toast. */
const TOP_OFFSET = 80;
/** `announceForAccessibility` does nothing in a browser, which needs a live region instead. */
const LIVE_REGION_MODE = Platform.OS === 'web' ? 'polite' : undefined;

/** Shows each celebration over the current screen and under any sheet. Touches pass through it. */
export const CelebrationHost = observer(function CelebrationHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const rewardStore = useReader()?.rewardStore;
  const { isForeground } = useAppServices().connectivity;
  const celebration = isForeground ? rewardStore?.celebration : null;

  useEffect(() => {
    if (!celebration) return;
    playSuccessHaptic();
    const timeout = setTimeout(() => rewardStore?.dismissCelebration(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [celebration, rewardStore]);

  return (
    <View aria-live={LIVE_REGION_MODE} style={[styles.host, { top: insets.top + TOP_OFFSET }]}>
      {celebration && <CelebrationCard celebration={celebration} />}
    </View>
  );
});

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
