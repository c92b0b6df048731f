import type { InitialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ScreenErrorBoundary } from '../screens/navigation/ScreenErrorBoundary';
import { confirmErasure } from '../screens/privacy/confirmErasure';
import { OperationNotice } from '../screens/privacy/OperationNotice';
import { StorageFailureScreen } from '../screens/privacy/StorageFailureScreen';
import { StorageProgressScreen } from '../screens/privacy/StorageProgressScreen';
import { DataControlsContext } from '../screens/privacy/useDataControls';
import type { PlatformViews } from '../screens/services/PlatformViews';
import { PlatformViewsContext } from '../screens/services/usePlatformViews';
import { ServicesContext } from '../screens/services/useServices';
import { HapticsContext } from '../ui/HapticsContext';
import { useTheme } from '../ui/theme';
import { ToastProvider } from '../ui/Toast';
import type { HostState, ServiceHost } from './createServiceHost';
import { AppNavigator } from './navigation/AppNavigator';

interface AppProps {
  host: ServiceHost;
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
          <ScreenErrorBoundary>
            <AppContent {...props} />
          </ScreenErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ host, views, initialState }: AppProps): ReactElement {
  const state = useHostState(host);
  const services = state.kind === 'ready' ? state.services : null;
  const playHaptic = useCallback(
    () => services?.device.systemUi.playHaptic('selection'),
    [services],
  );
  // A failure to load becomes the host's state.
  const loadServices = useCallback(() => void host.loadServices().catch(console.error), [host]);
  useEffect(loadServices, [loadServices]);

  async function requestErasure(): Promise<void> {
    if (await confirmErasure(host.systemUi)) await host.deleteAllData();
  }

  if (state.kind === 'busy') return <StorageProgressScreen operation={state.operation} />;
  if (state.kind === 'failed') {
    return (
      <StorageFailureScreen
        {...state}
        onRetry={loadServices}
        onErase={() => void requestErasure()}
      />
    );
  }
  return (
    <ServicesContext value={state.services}>
      <DataControlsContext value={host}>
        <PlatformViewsContext value={views}>
          <HapticsContext value={playHaptic}>
            <ToastProvider>
              <AppNavigator initialState={state.operation === 'open' ? initialState : undefined} />
              <OperationNotice operation={state.operation} />
            </ToastProvider>
          </HapticsContext>
        </PlatformViewsContext>
      </DataControlsContext>
    </ServicesContext>
  );
}

/** Renders synchronously, so that the screens unmount before their services close. */
function useHostState({ state$ }: ServiceHost): HostState {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = state$.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [state$],
  );
  return useSyncExternalStore(subscribe, () => state$.value);
}
