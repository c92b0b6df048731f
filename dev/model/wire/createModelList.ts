import { modelCatalog } from '../../../src/core/models/modelCatalog';
import { providerKindSchema } from '../../../src/core/providers/Provider';
import { providerDefinitions } from '../../../src/core/providers/providerDefinitions';

const GEMINI_MODELS = ['gemini-3.8-flash', 'gemini-3.5-flash-lite'].map((id) => ({
  name: `models/${id}`,
  inputTokenLimit: 1_048_576,
  supportedGenerationMethods: ['generateContent'],
}));

const OPENROUTER_MODELS = [
  { id: '~anthropic/claude-sonnet-latest', name: 'Claude Sonnet', price: 2e-6, hasTools: true },
  {
    id: 'deepseek/deepseek-flash',
    name: 'DeepSeek: DeepSeek Flash',
    price: 1.5e-7,
    hasTools: true,
  },
  { id: 'google/gemma:free', name: 'Google: Gemma', price: 0, hasTools: false },
].map(({ id, name, price, hasTools }) => ({
  id,
  name,
  context_length: 128_000,
  supported_parameters: hasTools ? ['tools'] : [],
  pricing: { prompt: String(price), completion: String(price * 5) },
}));

const CUSTOM_MODELS = [{ id: 'llama3.3:70b' }, { id: 'qwen3:8b' }, { id: 'nomic-embed-text' }];

/** Returns the body of `GET /models` for the provider at `url`. */
export function createModelList(url: string, isGemini: boolean): object {
  if (isGemini) return { models: GEMINI_MODELS };
  const kind = providerKindSchema.options.find((option) =>
    url.startsWith(`${providerDefinitions[option].baseUrl}/models`),
  );
  if (kind === 'openrouter') return { data: OPENROUTER_MODELS };
  return {
    data: kind ? modelCatalog[kind].map(({ remoteName }) => ({ id: remoteName })) : CUSTOM_MODELS,
  };
}
