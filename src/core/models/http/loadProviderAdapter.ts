import type { ProviderKind } from '../../providers/Provider';
import type { ProviderAdapter } from './ProviderAdapter';

const ADAPTER_LOADERS: Record<ProviderKind, () => Promise<ProviderAdapter>> = {
  gemini: async () => (await import('./adapters/geminiAdapter')).geminiAdapter,
  openrouter: async () => (await import('./adapters/openRouterAdapter')).openRouterAdapter,
  openai: async () => (await import('./adapters/openAiAdapter')).openAiAdapter,
  anthropic: async () => (await import('./adapters/anthropicAdapter')).anthropicAdapter,
  groq: async () => (await import('./adapters/groqAdapter')).groqAdapter,
  deepseek: async () => (await import('./adapters/deepSeekAdapter')).deepSeekAdapter,
  mistral: async () => (await import('./adapters/mistralAdapter')).mistralAdapter,
  xai: async () => (await import('./adapters/xaiAdapter')).xaiAdapter,
  custom_openai: async () => (await import('./adapters/customAdapter')).customAdapter,
};

/** Provider packages are large, so each is evaluated on first use and not at launch. */
export function loadProviderAdapter(kind: ProviderKind): Promise<ProviderAdapter> {
  return ADAPTER_LOADERS[kind]();
}
