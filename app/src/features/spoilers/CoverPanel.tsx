import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { useGrowStyle } from '../../ui/useGrowStyle';

const MESSAGE_MIN_WIDTH = 160;

interface CoverPanelProps {
  icon: LucideIcon;
  /** Uncovers the content. */
  action: ButtonProps;
  /** Text that says why the content is covered. */
  children: ReactNode;
}

/** Replaces a spoiler or a locked thought. */
export function CoverPanel({ icon, action, children }: CoverPanelProps): ReactElement {
  const styles = useStyles();
  const growStyle = useGrowStyle(MESSAGE_MIN_WIDTH);
  return (
    <Row wrap justify="flex-end" style={styles.panel}>
      <Row gap="md" style={growStyle}>
        <Icon icon={icon} color="muted" />
        <Column grow>
          <Text color="muted">{children}</Text>
        </Column>
      </Row>
      <Button variant="text" {...action} />
    </Row>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  panel: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
}));
