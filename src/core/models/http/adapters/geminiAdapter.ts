import { createGoogle } from '@ai-sdk/google';
import { z } from 'zod';
import type { ListedModel } from '../../ProviderModel';
import type { ProviderAdapter } from '../ProviderAdapter';

const MAX_PAGE_COUNT = 10;
/** These also list `generateContent`, but cannot hold a text conversation. */
const NON_CHAT_MODEL_PATTERN = /tts|image|audio|embedding|robotics|computer-use|live/;

const listEntrySchema = z.object({
  name: z.string(),
  displayName: z.string().optional(),
  inputTokenLimit: z.number().int().optional(),
  supportedGenerationMethods: z.array(z.string()).default([]),
});

const listPageSchema = z.object({
  models: z.array(listEntrySchema).default([]),
  nextPageToken: z.string().optional(),
});

type ListEntry = z.infer<typeof listEntrySchema>;

function isChatModel({ name, supportedGenerationMethods }: ListEntry): boolean {
  return (
    supportedGenerationMethods.includes('generateContent') && !NON_CHAT_MODEL_PATTERN.test(name)
  );
}

function toListedModel(entry: ListEntry): ListedModel {
  const remoteName = entry.name.replace(/^models\//, '');
  const isMultimodal = remoteName.startsWith('gemini-');
  return {
    remoteName,
    displayName: entry.displayName,
    contextTokenLimit: entry.inputTokenLimit,
    canReadImages: isMultimodal,
    canReadPdf: isMultimodal,
  };
}

export const geminiAdapter: ProviderAdapter = {
  async listModels({ apiKey }, fetchJson) {
    const models: ListedModel[] = [];
    let pageQuery = '';
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
      const page = listPageSchema.parse(
        await fetchJson(`/models?pageSize=1000${pageQuery}`, { 'x-goog-api-key': apiKey }),
      );
      models.push(...page.models.filter(isChatModel).map(toListedModel));
      if (!page.nextPageToken) break;
      pageQuery = `&pageToken=${encodeURIComponent(page.nextPageToken)}`;
    }
    return models;
  },

  createLanguageModel: ({ apiKey, baseUrl }, { remoteName }, fetch) =>
    createGoogle({ apiKey, baseURL: baseUrl, fetch }).languageModel(remoteName),

  // A model that does not think rejects `thinkingConfig`, so only catalogued models receive it.
  getCallOptions: ({ toolSupport }) =>
    toolSupport === 'supported'
      ? { providerOptions: { google: { thinkingConfig: { includeThoughts: true } } } }
      : {},
};
