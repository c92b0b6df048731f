import type { InitialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { defer } from 'rxjs';
import type { Services } from '../core/services/Services';
import type { PlatformViews } from '../screens/services/PlatformViews';
import { useObservable } from '../screens/services/useObservable';
import { PlatformViewsContext } from '../screens/services/usePlatformViews';
import { ServicesContext } from '../screens/services/useServices';
import { EmptyState } from '../ui/EmptyState';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { HapticsContext } from '../ui/HapticsContext';
import { LargeHeader } from '../ui/LargeHeader';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { useTheme } from '../ui/theme';
import { ToastProvider } from '../ui/Toast';
import { AppNavigator } from './navigation/AppNavigator';

interface AppProps {
  /** Called again on Try again. It must return the same services once it has succeeded. */
  loadServices: () => Promise<Services>;
  views: PlatformViews;
  /** Opens these routes instead of onboarding or Home. */
  initialState?: InitialState;
}

export function App(props: AppProps): ReactElement {
  const { colors } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ErrorBoundary renderFallback={(retryRender) => <FailureScreen onRetry={retryRender} />}>
            <AppContent {...props} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ loadServices, views, initialState }: AppProps): ReactElement {
  const services = useObservable(() => defer(loadServices), [loadServices]);
  const playHaptic = useCallback(
    () => services?.device.systemUi.playHaptic('selection'),
    [services],
  );
  if (!services) {
    return (
      <Screen header={<LargeHeader title="Ai Task Agent" />}>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <ServicesContext value={services}>
      <PlatformViewsContext value={views}>
        <HapticsContext value={playHaptic}>
          <ToastProvider>
            <AppNavigator initialState={initialState} />
          </ToastProvider>
        </HapticsContext>
      </PlatformViewsContext>
    </ServicesContext>
  );
}

function FailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Something went wrong"
        description="The app couldn’t load this screen. If it happens again, check that your phone has free storage."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}
