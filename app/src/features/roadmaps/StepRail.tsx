import type { TrackedStep } from '@reading-habit/core/roadmaps/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { messages } from './messages';

const MARKER_SIZE = 28;
const LINE_WIDTH = 2;

/** Draws the line that joins the markers of the StepRailItems inside it. */
export function StepRail({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.rail}>
      <View style={styles.line} />
      {children}
    </View>
  );
}

interface StepRailItemProps {
  step: TrackedStep;
  index: number;
  children: ReactNode;
}

export function StepRailItem({ step, index, children }: StepRailItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role="listitem" aria-label={messages.step.label(index + 1, step.book.title)}>
      <View style={styles.marker}>
        {step.status === 'done' ? (
          <Icon icon={Check} size={16} color="onAction" />
        ) : (
          <Text variant="captionStrong" color="onAction" maxFontSizeMultiplier={1.3}>
            {index + 1}
          </Text>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  rail: { gap: spacing.md },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: (MARKER_SIZE - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
    backgroundColor: colors.line,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.action,
  },
  content: { flex: 1 },
}));
