import { parseGeminiRequest } from '../parseGeminiRequest';
import { splitIntoChunks, type WireFormat, type WirePart } from './WireFormat';

function createCandidate(part: object): object {
  return { index: 0, content: { role: 'model', parts: [part] } };
}

function toGeminiParts(part: WirePart): object[] {
  if (part.kind === 'text') return splitIntoChunks(part.text).map((text) => ({ text }));
  const functionCall = { name: part.toolName, args: JSON.parse(part.inputJson) as unknown };
  return [{ functionCall, thoughtSignature: 'c2NyaXB0ZWQ=' }];
}

export const geminiFormat: WireFormat = {
  parseRequest: parseGeminiRequest,
  createEvents: (parts, { inputTokens, outputTokens }) => [
    ...parts.flatMap(toGeminiParts).map((part) => ({ candidates: [createCandidate(part)] })),
    {
      candidates: [{ ...createCandidate({ text: '' }), finishReason: 'STOP' }],
      usageMetadata: {
        promptTokenCount: inputTokens,
        candidatesTokenCount: outputTokens,
        totalTokenCount: inputTokens + outputTokens,
      },
    },
  ],
};
