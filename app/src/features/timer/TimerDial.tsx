import { MIN_COUNTING_MINUTES } from '@reading-habit/core/challenges/streaks';
import Flame from 'lucide-react-native/icons/flame';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Column';
import { Ring } from '../../ui/Ring';
import { Text } from '../../ui/Text';
import { messages } from './messages';
import type { TimerStore } from './TimerStore';
import { formatElapsedTime } from './timerText';

const RING_SIZE = 248;
const MAX_FONT_SCALE = 1.15;

interface TimerDialProps {
  timerStore: TimerStore;
  /** An earlier session already made the timer's date count. */
  isDateCounted: boolean;
}

/** The elapsed time, in a ring that fills as the session gets long enough to count. */
export const TimerDial = observer(function TimerDial({
  timerStore,
  isDateCounted,
}: TimerDialProps): ReactElement {
  const { timer, elapsedSeconds, elapsedMinutes } = timerStore;
  const remainingMinutes = MIN_COUNTING_MINUTES - elapsedMinutes;
  return (
    <Column gap="lg">
      <Column align="center">
        <Ring
          size={RING_SIZE}
          fraction={elapsedSeconds / (MIN_COUNTING_MINUTES * 60)}
          color={remainingMinutes > 0 ? 'action' : 'accent'}
        >
          <Text
            role="timer"
            variant="display"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.time}
          >
            {formatElapsedTime(elapsedSeconds)}
          </Text>
          <Text variant="overline" color="muted" aria-live="polite">
            {timer?.isRunning ? messages.running : messages.paused}
          </Text>
        </Ring>
      </Column>
      {isDateCounted || remainingMinutes > 0 ? (
        <Text color="muted" align="center">
          {isDateCounted ? messages.alreadyCounted : messages.minutesToCount(remainingMinutes)}
        </Text>
      ) : (
        <Banner tone="accent" icon={Flame} message={messages.thresholdReached} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  time: { fontSize: 44, lineHeight: 56, fontVariant: ['tabular-nums'] },
});
