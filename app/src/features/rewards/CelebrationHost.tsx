import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { playSuccessHaptic } from '../../device/haptics';
import { useAppServices, useReader } from '../../services/hooks';
import { isAnySheetOpen } from '../../ui/openSheets';
import { isAnyToastVisible } from '../../ui/toast';
import { layout, spacing } from '../../ui/tokens';
import { useIsWideWindow } from '../../ui/useIsWideWindow';
import { CelebrationCard } from './CelebrationCard';

/** Longer than the gap between a sheet and another that replaces it. */
const START_DELAY_MS = 250;
const DISPLAY_DURATION_MS = 4000;
/** `announceForAccessibility` does nothing in a browser, which needs a live region instead. */
const LIVE_REGION_MODE = Platform.OS === 'web' ? 'polite' : undefined;

/**
 * Shows each celebration in the toasts' position, once no sheet or toast is showing. Touches pass
 * through it.
 */
export const CelebrationHost = observer(function CelebrationHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const rewardStore = useReader()?.rewardStore;
  const { isForeground } = useAppServices().connectivity;
  const [isVisible, setIsVisible] = useState(false);
  const celebration = rewardStore?.celebration;
  const isToastVisible = isAnyToastVisible();
  const canShow = Boolean(celebration) && !isToastVisible;
  const shouldStart = canShow && !isVisible && isForeground && !isAnySheetOpen();

  useEffect(() => {
    if (!shouldStart) return;
    const timeout = setTimeout(() => {
      playSuccessHaptic();
      setIsVisible(true);
    }, START_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [shouldStart]);

  // A further award changes `celebration`, which restarts the timeout. So does a toast, which hides it.
  useEffect(() => {
    if (!isVisible || isToastVisible) return;
    const timeout = setTimeout(() => {
      rewardStore?.dismissCelebration();
      setIsVisible(false);
    }, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isVisible, isToastVisible, celebration, rewardStore]);

  return (
    <View
      aria-live={LIVE_REGION_MODE}
      style={[styles.host, isWide && styles.besideRail, { marginBottom: insets.bottom }]}
    >
      {isVisible && canShow && celebration && <CelebrationCard celebration={celebration} />}
    </View>
  );
});

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    bottom: layout.toastBottomOffset,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  besideRail: { marginLeft: layout.sideRailWidth },
});
