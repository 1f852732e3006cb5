import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { messages } from './messages';

const MAX_UNCOLLAPSED_LENGTH = 160;
const COLLAPSED_LINE_COUNT = 2;

/** A long description starts collapsed, which keeps the reviews on the first screen. */
export function BookDescription({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) {
    return (
      <Text variant="caption" align="center">
        {text}
      </Text>
    );
  }
  return (
    <Column>
      {isExpanded ? (
        <Text>{text}</Text>
      ) : (
        <Text variant="caption" numberOfLines={COLLAPSED_LINE_COUNT}>
          {text}
        </Text>
      )}
      <Button
        variant="text"
        label={isExpanded ? messages.showLess : messages.showMore}
        aria-expanded={isExpanded}
        style={styles.toggle}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ toggle: { marginVertical: -spacing.sm } });
