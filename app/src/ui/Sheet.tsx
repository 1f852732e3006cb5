import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboardViews';
import { messages } from './messages';
import { registerOpenSheet } from './openSheets';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { SideMarginContext } from './sideMargin';
import { Text } from './Text';
import { createStyles } from './theme';
import { spacing } from './tokens';
import { useIsWideWindow } from './useIsWideWindow';

const ENTER_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const SHEET_ENTER_DISTANCE = 240;
const DIALOG_ENTER_DISTANCE = 16;
const COMPACT_HEIGHT = 440;

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called by the close button, the backdrop, Escape and Android's back button. */
  onClose: () => void;
  /** Pass false for a List: the sheet then takes all the height it can. */
  scroll?: boolean;
  /** Limits the height of a sheet whose List is usually short. */
  compact?: boolean;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet, or a centred dialog in a wide window. Its children are mounted only while it is
 * visible and its screen has focus, so it never covers a screen that was pushed from it.
 */
export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  if (!visible || !isScreenFocused) return null;
  return (
    <Overlay label={props.title} onRequestClose={() => props.onClose()}>
      <SideMarginContext value={spacing.lg}>
        <SheetPanel {...props} />
      </SideMarginContext>
    </Overlay>
  );
}

function SheetPanel({
  title,
  onClose,
  scroll = true,
  compact,
  footer,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const { fontScale } = useWindowDimensions();
  useEffect(() => registerOpenSheet(), []);

  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, ENTER_TIMING)), [progress]);
  const enterDistance = isWide ? DIALOG_ENTER_DISTANCE : SHEET_ENTER_DISTANCE;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * enterDistance }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      {/* Not a Pressable, which would take the dialog's initial keyboard focus. */}
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}
      />
      <View style={[styles.frame, isWide && styles.dialogFrame, { marginTop: insets.top }]}>
        <Animated.View
          style={[
            styles.panel,
            isWide ? styles.dialog : { paddingBottom: insets.bottom },
            !scroll && styles.fill,
            compact && { maxHeight: COMPACT_HEIGHT * fontScale + insets.bottom },
            slideStyle,
          ]}
        >
          <Row style={styles.header}>
            <Text variant="title" headingLevel={2} numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} color="muted" label={messages.close} onPress={onClose} />
          </Row>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, radius, layout }) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.scrim },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialogFrame: { justifyContent: 'center', paddingBottom: spacing.xl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: layout.contentMaxWidth,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
  dialog: { maxWidth: layout.dialogMaxWidth, maxHeight: 720, borderRadius: radius.xl },
  header: { padding: spacing.sm, paddingTop: spacing.md, paddingLeft: spacing.lg },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.line },
}));
