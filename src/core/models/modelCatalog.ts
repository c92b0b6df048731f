import type { ProviderKind } from '../providers/Provider';
import type { ProviderModel } from './ProviderModel';

type Entry = [
  remoteName: string,
  displayName: string,
  inputPrice: number,
  outputPrice: number,
  overrides?: Partial<ProviderModel>,
];

interface ProviderDefaults extends Partial<ProviderModel> {
  /** The price of a cache read and write, as multiples of the input price. */
  cacheFactors?: { read: number; write: number };
}

const NO_PDF = { canReadPdf: false };
const TEXT_ONLY = { canReadImages: false, canReadPdf: false };

function defineModels(
  { cacheFactors, ...defaults }: ProviderDefaults,
  entries: Entry[],
): ProviderModel[] {
  return entries.map(([remoteName, displayName, input, output, overrides]) => ({
    remoteName,
    displayName,
    toolSupport: 'supported',
    canReadImages: true,
    canReadPdf: true,
    contextTokenLimit: 1_000_000,
    price: {
      input,
      output,
      ...(cacheFactors && {
        cachedInput: input * cacheFactors.read,
        cacheWrite: input * cacheFactors.write,
      }),
    },
    ...defaults,
    ...overrides,
  }));
}

/** From models.dev on 2027-01-02. The first model of each provider is its default. */
export const modelCatalog: Record<ProviderKind, ProviderModel[]> = {
  gemini: defineModels({}, [
    ['gemini-3.8-flash', 'Gemini 3.8 Flash', 1.5, 7.5],
    ['gemini-helium', 'Gemini Helium', 1.5, 7.5],
    ['gemini-4-hydrogen', 'Gemini 4 Hydrogen', 1.5, 7.5],
    [
      'gemini-4-neon',
      'Gemini 4 Neon',
      3,
      15,
      { price: { input: 3, output: 15, cachedInput: 0.15 } },
    ],
    ['gemini-4-carbon', 'Gemini 4 Carbon', 4, 20],
    ['gemini-3.5-flash-lite', 'Gemini 3.5 Flash-Lite', 0.3, 2.5],
  ]),
  // OpenRouter's live list has the prices.
  openrouter: defineModels({ price: undefined }, [
    ['~google/gemini-flash-latest', 'Gemini Flash (latest)', 0, 0],
    ['~anthropic/claude-sonnet-latest', 'Claude Sonnet (latest)', 0, 0],
    ['~openai/gpt-sol-latest', 'GPT Sol (latest)', 0, 0],
  ]),
  openai: defineModels({}, [
    ['gpt-6.1-terra', 'GPT-6.1 Terra', 1, 5],
    ['gpt-6.2-sol', 'GPT-6.2 Sol', 2, 10],
    ['gpt-6.3-astra', 'GPT-6.3 Astra', 8, 40],
    ['gpt-6-luna', 'GPT-6 Luna', 0.1, 0.5],
  ]),
  anthropic: defineModels({ cacheFactors: { read: 0.1, write: 1.25 } }, [
    ['claude-sonnet-5-6', 'Claude Sonnet 5.6', 2, 10],
    ['claude-opus-5-6', 'Claude Opus 5.6', 4, 20],
    ['claude-haiku-5-5', 'Claude Haiku 5.5', 0.1, 0.5],
    ['claude-fable-5-2', 'Claude Fable 5.2', 8, 40],
  ]),
  groq: defineModels({ ...NO_PDF, contextTokenLimit: 131_000 }, [
    ['openai/gpt-oss-120b', 'GPT-OSS 120B', 0.33, 0.71, TEXT_ONLY],
    ['openai/gpt-oss-20b', 'GPT-OSS 20B', 0.17, 0.36, TEXT_ONLY],
    ['qwen/qwen3.8-27b', 'Qwen 3.8 27B', 0.8, 4],
  ]),
  deepseek: defineModels(NO_PDF, [
    ['deepseek-flash', 'DeepSeek Flash', 0.15, 0.6],
    ['deepseek-v4-pro', 'DeepSeek V4 Pro', 0.66, 1.98, TEXT_ONLY],
  ]),
  mistral: defineModels(NO_PDF, [
    ['mistral-large-latest', 'Mistral Large', 0.7, 2.1],
    ['mistral-small-latest', 'Mistral Small', 0.15, 0.6, { contextTokenLimit: 262_000 }],
    ['mistral-5-flash', 'Mistral 5 Flash', 0.21, 0.6],
  ]),
  xai: defineModels(NO_PDF, [
    ['grok-4.7', 'Grok 4.7', 2, 6, { contextTokenLimit: 500_000 }],
    ['grok-4.3', 'Grok 4.3', 1.25, 2.5],
  ]),
  custom_openai: [],
};
