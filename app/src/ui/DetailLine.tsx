import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

const SEPARATOR_WIDTH = 10;

/** A caption such as "Page 151 of 280 · 6 days left", which wraps between its non-null `details`. */
export function DetailLine({ details }: { details: (string | null)[] }): ReactElement {
  return (
    <View style={styles.clip}>
      <View style={styles.details}>
        {details.filter(Boolean).map((detail, index) => (
          <View key={index} style={styles.detail}>
            <Text
              aria-hidden
              variant="caption"
              color="muted"
              align="center"
              style={styles.separator}
            >
              ·
            </Text>
            <Text variant="caption" color="muted" style={styles.text}>
              {detail}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // The negative margin clips the separator of the first detail on each line.
  details: { flexDirection: 'row', flexWrap: 'wrap', marginStart: -SEPARATOR_WIDTH },
  detail: { flexDirection: 'row', maxWidth: '100%' },
  separator: { width: SEPARATOR_WIDTH },
  text: { flexShrink: 1 },
});
