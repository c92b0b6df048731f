import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Text } from './Text';
import { RADIUS, SIZE, SPACING, useTheme } from './theme';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 6000;
/** Clears the tab bar and the composer. */
const BOTTOM_OFFSET = 132;

export interface ToastOptions {
  message: string;
  /** For example Undo. */
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<((toast: ToastOptions) => void) | null>(null);

/** Returns `showToast`. A new toast replaces the visible one. */
export function useToast(): (toast: ToastOptions) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({ message, action, onClose }: ToastOptions & { onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <KeyboardStickyView>
        <Animated.View
          role="status"
          entering={FadeIn}
          style={[styles.toast, { backgroundColor: colors.text }]}
        >
          <Text variant="small" weight="medium" color="background" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button
              label={action.label}
              variant="surface"
              size="small"
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          )}
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.target,
    padding: SPACING.xs,
    borderRadius: RADIUS.card + SPACING.xs,
  },
  message: { flexShrink: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
