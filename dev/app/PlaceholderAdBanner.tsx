import type { AdBannerProps } from '@reading-habit/app/src/ports';
import { Text } from '@reading-habit/app/src/ui/Text';
import { createStyles } from '@reading-habit/app/src/ui/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Stands in for an ad service, so that layouts can be judged with the slots filled. */
export function PlaceholderAdBanner({ placement }: AdBannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Text variant="overline" color="muted">
        Advertisement
      </Text>
      <Text variant="caption" color="muted">{`Placeholder for the ${placement} slot`}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  banner: {
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
