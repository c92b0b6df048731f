import type { Provider } from '../../core/providers/Provider';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';

export function useProviders(): Provider[] | undefined {
  const { providers } = useServices();
  return useObservable(() => providers.observeProviders(), [providers]);
}
