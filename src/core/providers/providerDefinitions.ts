import type { ProviderKind } from './Provider';

export interface ProviderDefinition {
  label: string;
  baseUrl: string;
  /** The page where the user creates a key. */
  keyUrl: string;
  keyLinkLabel: string;
  /** Tells the user what the provider receives. */
  privacyNote: string;
}

export const providerDefinitions: Record<ProviderKind, ProviderDefinition> = {
  gemini: {
    label: 'Gemini',
    baseUrl: 'https://generativelanguage.googleapis.com/v1beta',
    keyUrl: 'https://aistudio.google.com/apikey',
    keyLinkLabel: 'Get a key from Google AI Studio',
    privacyNote:
      'Google receives your messages, the pages the agent reads and the details it fills in. ' +
      'On the free tier, Google may use them to improve its products and people may review them. ' +
      'You must be 18 or older, and on a paid plan in the EEA, Switzerland and the UK.',
  },
};
