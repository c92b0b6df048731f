import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useTheme } from './theme';

interface ScreenProps {
  /** A `Header` or `LargeHeader`. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /**
   * `scroll` gives the content margins and scrolls the focused field into view. `fixed` fills the
   * space above the keyboard without margins, for content that scrolls by itself.
   */
  layout?: 'scroll' | 'fixed';
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({ header, layout = 'scroll', ...bodyProps }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  if (layout === 'scroll') {
    return (
      <View style={[styles.fill, safeAreaStyle]}>
        {header}
        <ScrollingBody {...bodyProps} />
      </View>
    );
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, safeAreaStyle]}
    >
      {header}
      <View style={[styles.fill, bodyProps.contentStyle]}>{bodyProps.children}</View>
      {bodyProps.footer ? <Footer>{bodyProps.footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

function ScrollingBody({ footer, contentStyle, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.fill}
        contentContainerStyle={styles.scrollContainer}
      >
        <View
          style={[
            styles.content,
            { paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom) },
            contentStyle,
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

function Footer({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: bottom + SPACING.md, backgroundColor: colors.background },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
