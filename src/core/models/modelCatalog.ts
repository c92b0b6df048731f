import type { ProviderKind } from '../providers/Provider';
import type { ProviderModel } from './ProviderModel';

function defineGeminiModel(
  remoteName: string,
  displayName: string,
  price: ProviderModel['price'],
): ProviderModel {
  return {
    remoteName,
    displayName,
    toolSupport: 'supported',
    canReadImages: true,
    canReadPdf: true,
    contextTokenLimit: 1_000_000,
    price,
  };
}

/** From models.dev on 2027-01-02. The first model of each provider is its default. */
export const modelCatalog: Record<ProviderKind, ProviderModel[]> = {
  gemini: [
    defineGeminiModel('gemini-3.8-flash', 'Gemini 3.8 Flash', { input: 1.5, output: 7.5 }),
    defineGeminiModel('gemini-helium', 'Gemini Helium', { input: 1.5, output: 7.5 }),
    defineGeminiModel('gemini-4-hydrogen', 'Gemini 4 Hydrogen', { input: 1.5, output: 7.5 }),
    defineGeminiModel('gemini-4-neon', 'Gemini 4 Neon', {
      input: 3,
      output: 15,
      cachedInput: 0.15,
    }),
    defineGeminiModel('gemini-4-carbon', 'Gemini 4 Carbon', { input: 4, output: 20 }),
    defineGeminiModel('gemini-3.5-flash-lite', 'Gemini 3.5 Flash-Lite', {
      input: 0.3,
      output: 2.5,
    }),
  ],
};
