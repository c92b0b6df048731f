import { setStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { Alert, Linking, Share } from 'react-native';
import type { ConfirmationDialog, HapticKind, SystemUi } from '../core/device/DevicePlatform';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

function showConfirmation(dialog: ConfirmationDialog): Promise<boolean> {
  return new Promise((resolve) => {
    const confirmStyle = dialog.isDestructive ? 'destructive' : 'default';
    Alert.alert(
      dialog.title,
      dialog.message,
      [
        { text: dialog.cancelLabel ?? 'Cancel', style: 'cancel', onPress: () => resolve(false) },
        { text: dialog.confirmLabel, style: confirmStyle, onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function createSystemUi(): SystemUi {
  return {
    showConfirmation,
    // A phone without a vibration motor rejects the call.
    playHaptic: (kind) => void HAPTICS[kind]().catch(() => undefined),
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    openExternalUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
