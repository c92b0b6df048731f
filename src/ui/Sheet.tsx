import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { RADIUS, SPACING, useTheme } from './theme';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  /** The heading and the accessible name. */
  title: string;
  /** Replaces the heading. Dragging it dismisses the sheet. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** `scroll` fits the content. `fixed` is full height, for content that scrolls by itself. */
  layout?: 'scroll' | 'fixed';
  /** Called after the user dismissed the sheet. It must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that fills its parent: a route with `SHEET_OPTIONS`, or a `ModalSheet`. */
export function Sheet({
  title,
  header,
  footer,
  layout = 'scroll',
  onClose,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { dragGesture, panelStyle, scrimStyle, dismissSheet } = useSheetMotion(onClose);
  const surfaceStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    paddingBottom: insets.bottom + SPACING.xs,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={dismissSheet}
      style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable role="button" aria-label="Close" onPress={dismissSheet} style={styles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        style={[styles.panel, layout === 'fixed' && styles.fill, surfaceStyle, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            {header ?? (
              <Text role="heading" variant="title" numberOfLines={3}>
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        {layout === 'fixed' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderCurve: 'continuous',
  },
  header: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  handle: { alignSelf: 'center', width: 38, height: 5, borderRadius: RADIUS.full },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
