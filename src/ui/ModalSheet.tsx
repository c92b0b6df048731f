import type { ComponentProps, ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Sheet } from './Sheet';

type ModalSheetProps = ComponentProps<typeof Sheet> & { isVisible: boolean };

/** A `Sheet` that is controlled by state and needs no route. */
export function ModalSheet({ isVisible, ...sheetProps }: ModalSheetProps): ReactElement | null {
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={sheetProps.onClose}
    >
      {/* A modal is a separate native window, with its own gesture root and insets. */}
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Sheet {...sheetProps} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
