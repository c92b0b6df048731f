import type { ProviderKind } from './Provider';

export interface ProviderDefinition {
  label: string;
  /** Empty when the user enters the address. */
  baseUrl: string;
  /** The page where the user creates a key. Empty when the provider works without one. */
  keyUrl: string;
  keyLinkLabel: string;
  /** Tells the user what the provider receives. */
  privacyNote: string;
}

const SHARED_DATA = 'your messages, attachments and the pages the assistant reads';

export const providerDefinitions: Record<ProviderKind, ProviderDefinition> = {
  gemini: {
    label: 'Gemini',
    baseUrl: 'https://generativelanguage.googleapis.com/v1beta',
    keyUrl: 'https://aistudio.google.com/apikey',
    keyLinkLabel: 'Get a key from Google AI Studio',
    privacyNote:
      `Google receives ${SHARED_DATA}. ` +
      'On the free tier, Google may use them to improve its products and people may review them. ' +
      'You must be 18 or older, and on a paid plan in the EEA, Switzerland and the UK.',
  },
  openrouter: {
    label: 'OpenRouter',
    baseUrl: 'https://openrouter.ai/api/v1',
    keyUrl: 'https://openrouter.ai/settings/keys',
    keyLinkLabel: 'Get a key from OpenRouter',
    privacyNote: `OpenRouter and the company that hosts the model receive ${SHARED_DATA}. The app rules out hosts that collect data, so some free models won’t answer.`,
  },
  openai: {
    label: 'OpenAI',
    baseUrl: 'https://api.openai.com/v1',
    keyUrl: 'https://platform.openai.com/api-keys',
    keyLinkLabel: 'Get a key from OpenAI',
    privacyNote: `OpenAI receives ${SHARED_DATA}. The app turns off saving conversations to your OpenAI account.`,
  },
  anthropic: {
    label: 'Anthropic',
    baseUrl: 'https://api.anthropic.com/v1',
    keyUrl: 'https://console.anthropic.com/settings/keys',
    keyLinkLabel: 'Get a key from Anthropic',
    privacyNote: `Anthropic receives ${SHARED_DATA}, and caches them for a few minutes to lower your cost.`,
  },
  groq: {
    label: 'Groq',
    baseUrl: 'https://api.groq.com/openai/v1',
    keyUrl: 'https://console.groq.com/keys',
    keyLinkLabel: 'Get a key from Groq',
    privacyNote: `Groq receives ${SHARED_DATA}. Its free plan is enough for chatting, but rarely for browsing.`,
  },
  deepseek: {
    label: 'DeepSeek',
    baseUrl: 'https://api.deepseek.com',
    keyUrl: 'https://platform.deepseek.com/api_keys',
    keyLinkLabel: 'Get a key from DeepSeek',
    privacyNote: `DeepSeek receives ${SHARED_DATA}. At peak hours it charges twice the price that the app shows.`,
  },
  mistral: {
    label: 'Mistral',
    baseUrl: 'https://api.mistral.ai/v1',
    keyUrl: 'https://console.mistral.ai/api-keys',
    keyLinkLabel: 'Get a key from Mistral',
    privacyNote: `Mistral receives ${SHARED_DATA}.`,
  },
  xai: {
    label: 'xAI',
    baseUrl: 'https://api.x.ai/v1',
    keyUrl: 'https://console.x.ai',
    keyLinkLabel: 'Get a key from xAI',
    privacyNote: `xAI receives ${SHARED_DATA}. The app turns off saving conversations to your xAI account.`,
  },
  custom_openai: {
    label: 'Own server',
    baseUrl: '',
    keyUrl: '',
    keyLinkLabel: '',
    privacyNote: `The server at this address receives ${SHARED_DATA}. On your own network it works without the internet.`,
  },
};

export function isKeyRequired(kind: ProviderKind): boolean {
  return providerDefinitions[kind].keyUrl !== '';
}
