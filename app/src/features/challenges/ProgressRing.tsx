import type { ChallengeRun } from '@reading-habit/core/challenges/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Ring } from '../../ui/Ring';
import { Text } from '../../ui/Text';
import { messages } from './messages';

const SIZE = 96;
const MAX_FONT_SCALE = 1.25;

/** The run's logged days out of its length. */
export function ProgressRing({ run }: { run: ChallengeRun }): ReactElement {
  const loggedCount = run.loggedDates.length;
  return (
    <View accessible role="img" aria-label={messages.loggedDays(loggedCount, run.length)}>
      <Ring size={SIZE} fraction={loggedCount / run.length} color="accent">
        <Text variant="display" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.count}>
          {loggedCount}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {messages.ofLength(run.length)}
        </Text>
      </Ring>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { marginVertical: -4 },
});
