import type { ProviderKind } from '../../providers/Provider';
import type { ProviderAdapter } from './ProviderAdapter';

const ADAPTER_LOADERS: Record<ProviderKind, () => Promise<ProviderAdapter>> = {
  gemini: async () => (await import('./geminiAdapter')).geminiAdapter,
};

/** Provider packages are large, so each is evaluated on first use and not at launch. */
export function loadProviderAdapter(kind: ProviderKind): Promise<ProviderAdapter> {
  return ADAPTER_LOADERS[kind]();
}
