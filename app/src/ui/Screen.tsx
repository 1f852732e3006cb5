import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDocumentTitle } from '../navigation/useDocumentTitle';
import { contentStyles } from './contentStyles';
import { ContentTitleContext, useContentTitle } from './contentTitle';
import { SCROLL_REGION_PROPS } from './keyboardAccess';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './keyboardViews';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SideMarginContext, useScreenSideMargin } from './sideMargin';
import { createStyles } from './theme';
import { layout, spacing } from './tokens';
import { useIsWideWindow } from './useIsWideWindow';
import { useRefreshControl } from './useRefreshControl';

/** Space kept under the focused field for its error and the button that follows it. */
const FOCUSED_FIELD_MARGIN = 96;

interface ScreenProps extends ScreenHeaderProps {
  /** Pass false when the content scrolls by itself, as a List does. */
  scroll?: boolean;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh on a scrolling screen. */
  onRefresh?: () => unknown;
  children?: ReactNode;
}

/** The frame of every route. Children are stacked 12 points apart, inside the side margins. */
export function Screen({
  scroll = true,
  footer,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideMargin = useScreenSideMargin();
  const refreshControl = useRefreshControl(onRefresh);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const headerRef = useRef<View>(null);
  const { contentTitle, isScrolledOut } = useContentTitle(headerRef);
  useDocumentTitle(headerProps.title);

  const hasTabBar = !useIsWideWindow() && headerProps.header === 'tab';
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const footerHeight = footer ? measuredFooterHeight : 0;
  const heightBelowFooter = insets.bottom + (hasTabBar ? layout.tabBarHeight : 0);
  const content = (
    <ContentTitleContext value={contentTitle}>
      <SideMarginContext value={sideMargin}>{children}</SideMarginContext>
    </ContentTitleContext>
  );

  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View ref={headerRef} style={contentStyles.column}>
        <ScreenHeader {...headerProps} isContentTitleScrolledOut={isScrolledOut} />
      </View>
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          extraKeyboardSpace={footerHeight}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          onScroll={contentTitle.onScroll}
          style={styles.fill}
          contentContainerStyle={styles.scrollContainer}
          {...SCROLL_REGION_PROPS}
        >
          <View
            style={[
              contentStyles.column,
              styles.content,
              { paddingBottom: contentInset + spacing.xl },
            ]}
          >
            {content}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footerHeight}
          style={styles.fill}
        >
          <View
            style={[
              contentStyles.column,
              styles.content,
              styles.fill,
              { paddingBottom: contentInset },
            ]}
          >
            {content}
          </View>
        </KeyboardAvoidingView>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: heightBelowFooter }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={[contentStyles.column, styles.footerContent]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
}));
