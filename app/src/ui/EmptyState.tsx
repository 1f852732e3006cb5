import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';

export interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message?: string;
  icon?: LucideIcon;
  /** Replaces the icon. */
  picture?: ReactElement;
  action?: ButtonAction;
  /** Further actions, under the main one. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon = BookOpen,
  picture,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {picture ?? (
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={32} color="action" />
        </View>
      )}
      <Text variant="title" headingLevel={2} align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  container: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    marginBottom: spacing.sm,
    padding: 20,
    borderRadius: radius.full,
    backgroundColor: colors.actionQuiet,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
