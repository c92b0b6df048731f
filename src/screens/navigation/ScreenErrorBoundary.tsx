import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { describeStorageFault } from '../services/describeStorageFault';

interface ScreenErrorBoundaryProps {
  /** Absent when there is no screen to return to. */
  onBack?: () => void;
  children: ReactNode;
}

/** Replaces only the screen that threw, so that the rest of the app stays usable. */
export function ScreenErrorBoundary({ onBack, children }: ScreenErrorBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      renderFallback={(retryRender, error) => (
        <Screen header={onBack && <Header onBack={onBack} />}>
          <EmptyState
            icon={CircleAlert}
            tone="danger"
            title="Something went wrong"
            description={
              describeStorageFault(error) ??
              'This screen couldn’t be shown. Nothing has been deleted.'
            }
            action={{ label: 'Try again', onPress: retryRender }}
          />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
