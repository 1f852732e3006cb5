import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '../navigation/goBack';
import { IconButton } from './IconButton';
import { messages } from './messages';
import { Row } from './Row';
import { Text } from './Text';
import { spacing } from './tokens';

/** Any larger, and a one-word title no longer fits beside the actions on a small phone. */
const TAB_TITLE_MAX_FONT_SCALE = 1.25;

export interface ScreenHeaderProps {
  /** The header's text and the browser tab's title. */
  title: string;
  /** `tab`: a large title, for the root of a tab. `back`: a back button and a small title. */
  header?: 'tab' | 'back';
  /** For content with its own level 1 heading: the title shows once that has scrolled out. */
  hideTitle?: boolean;
  /** IconButtons or text Buttons at the header's end. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  header = 'back',
  hideTitle,
  actions,
  onBack = goBack,
  isContentTitleScrolledOut,
}: ScreenHeaderProps & { isContentTitleScrolledOut: boolean }): ReactElement {
  const isTab = header === 'tab';
  return (
    <Row gap="xs" style={isTab ? styles.tabHeader : styles.backHeader}>
      {!isTab && <IconButton icon={ChevronLeft} size={26} label={messages.back} onPress={onBack} />}
      <View style={styles.title}>
        {!hideTitle && (
          <Text
            variant={isTab ? 'display' : 'label'}
            headingLevel={1}
            numberOfLines={2}
            maxFontSizeMultiplier={isTab ? TAB_TITLE_MAX_FONT_SCALE : 2}
          >
            {title}
          </Text>
        )}
        {hideTitle && isContentTitleScrolledOut && (
          <Text aria-hidden variant="label" numberOfLines={1} maxFontSizeMultiplier={2}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </Row>
  );
}

// The negative margins align the icons, not their larger touch targets, with the content.
const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 72,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    marginRight: -spacing.xs,
  },
  backHeader: { minHeight: 56, marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flex: 1 },
});
