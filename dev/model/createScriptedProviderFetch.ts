import { createScriptedReply } from './createScriptedReply';
import { estimateUsage } from './estimateUsage';
import { parseGeminiRequest } from './parseGeminiRequest';
import type { ReplyPart } from './replyBuilders';
import type { Script } from './Scenario';

export interface ScriptedProviderOptions {
  script?: Script;
  /** The pause before each chunk of a reply, which makes streaming visible in the preview. */
  chunkDelayMs?: number;
}

const MODELS = [
  { name: 'models/gemini-3.8-flash', displayName: 'Gemini 3.8 Flash' },
  { name: 'models/gemini-3.5-flash-lite', displayName: 'Gemini 3.5 Flash-Lite' },
].map((model) => ({
  ...model,
  inputTokenLimit: 1_048_576,
  outputTokenLimit: 65_536,
  supportedGenerationMethods: ['generateContent'],
}));

const INVALID_KEY_ERROR = {
  code: 400,
  message: 'API key not valid. Please pass a valid API key.',
  status: 'INVALID_ARGUMENT',
  details: [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason: 'API_KEY_INVALID' }],
};

/** An in-process stand-in for Gemini's HTTP API. It rejects a key that starts with `bad`. */
export function createScriptedProviderFetch(options: ScriptedProviderOptions = {}): typeof fetch {
  const { script = createScriptedReply, chunkDelayMs = 0 } = options;
  return async (input, init) => {
    const request = new Request(input, init);
    const { pathname } = new URL(request.url);
    if (request.headers.get('x-goog-api-key')?.startsWith('bad')) {
      return Response.json({ error: INVALID_KEY_ERROR }, { status: 400 });
    }
    if (pathname.endsWith('/models')) return Response.json({ models: MODELS });
    if (!pathname.endsWith(':streamGenerateContent')) {
      const error = { code: 404, message: `Unknown path ${pathname}`, status: 'NOT_FOUND' };
      return Response.json({ error }, { status: 404 });
    }

    const modelRequest = parseGeminiRequest(await request.json());
    const reply = script(modelRequest);
    const { inputTokens, outputTokens } = estimateUsage(modelRequest, reply);
    const chunks = [
      ...reply.flatMap(toGeminiParts).map((part) => ({ candidates: [createCandidate(part)] })),
      {
        candidates: [{ ...createCandidate({ text: '' }), finishReason: 'STOP' }],
        usageMetadata: {
          promptTokenCount: inputTokens,
          candidatesTokenCount: outputTokens,
          totalTokenCount: inputTokens + outputTokens,
        },
      },
    ];
    return new Response(createEventStream(chunks, chunkDelayMs, request), {
      headers: { 'content-type': 'text/event-stream' },
    });
  };
}

function createCandidate(part: object): object {
  return { index: 0, content: { role: 'model', parts: [part] } };
}

function toGeminiParts(part: ReplyPart): object[] {
  if (part.kind === 'text') {
    return (part.text.match(/(\s*\S+){1,3}/g) ?? []).map((text) => ({ text }));
  }
  const functionCall = { name: part.toolName, args: part.input };
  return [{ functionCall, thoughtSignature: 'c2NyaXB0ZWQ=' }];
}

function createEventStream(
  chunks: object[],
  chunkDelayMs: number,
  request: Request,
): ReadableStream<Uint8Array> {
  const remainingChunks = [...chunks];
  return new ReadableStream({
    async pull(controller) {
      if (chunkDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, chunkDelayMs));
      if (request.signal.aborted) return controller.error(request.signal.reason);
      const chunk = remainingChunks.shift();
      if (!chunk) return controller.close();
      controller.enqueue(new TextEncoder().encode(`data: ${JSON.stringify(chunk)}\r\n\r\n`));
    },
  });
}
