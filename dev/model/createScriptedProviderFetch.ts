import { createScriptedReply } from './createScriptedReply';
import { estimateUsage } from './estimateUsage';
import { toMessagePart } from './replyBuilders';
import type { Script } from './Scenario';
import { anthropicFormat } from './wire/anthropicFormat';
import { chatCompletionsFormat } from './wire/chatCompletionsFormat';
import { createModelList } from './wire/createModelList';
import { geminiFormat } from './wire/geminiFormat';
import { responsesFormat } from './wire/responsesFormat';
import type { WireFormat, WirePart } from './wire/WireFormat';

export interface ScriptedProviderOptions {
  script?: Script;
  /** The pause before each chunk of a reply, which makes streaming visible in the preview. */
  chunkDelayMs?: number;
}

const FORMATS_BY_PATH_SUFFIX: [string, WireFormat][] = [
  [':streamGenerateContent', geminiFormat],
  ['/chat/completions', chatCompletionsFormat],
  ['/responses', responsesFormat],
  ['/messages', anthropicFormat],
];

const GEMINI_KEY_ERROR = {
  code: 400,
  message: 'API key not valid. Please pass a valid API key.',
  status: 'INVALID_ARGUMENT',
  details: [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason: 'API_KEY_INVALID' }],
};

function findKeyRejection(headers: Headers): Response | null {
  if (headers.get('x-goog-api-key')?.startsWith('bad'))
    return Response.json({ error: GEMINI_KEY_ERROR }, { status: 400 });
  const apiKey = headers.get('x-api-key') ?? headers.get('authorization')?.replace('Bearer ', '');
  const error = { type: 'authentication_error', message: 'Invalid API key' };
  return apiKey?.startsWith('bad') ? Response.json({ error }, { status: 401 }) : null;
}

/** An in-process fake of every provider's HTTP API. It rejects a key that starts with `bad`. */
export function createScriptedProviderFetch(options: ScriptedProviderOptions = {}): typeof fetch {
  const { script = createScriptedReply, chunkDelayMs = 0 } = options;
  return async (input, init) => {
    const request = new Request(input, init);
    const { pathname } = new URL(request.url);
    const rejection = findKeyRejection(request.headers);
    if (rejection) return rejection;
    if (pathname.endsWith('/key')) return Response.json({ data: {} });
    if (pathname.endsWith('/models'))
      return Response.json(createModelList(request.url, request.headers.has('x-goog-api-key')));
    const format = FORMATS_BY_PATH_SUFFIX.find(([suffix]) => pathname.endsWith(suffix))?.[1];
    if (!format) {
      const error = { code: 404, message: `Unknown path ${pathname}`, status: 'NOT_FOUND' };
      return Response.json({ error }, { status: 404 });
    }

    const modelRequest = format.parseRequest(await request.json());
    const reply = script(modelRequest);
    const parts = reply.map(
      (part, index) =>
        toMessagePart(part, `call_${modelRequest.messages.length}_${index}`) as WirePart,
    );
    const events = format.createEvents(parts, estimateUsage(modelRequest, reply));
    return new Response(createEventStream(events, chunkDelayMs, request), {
      headers: { 'content-type': 'text/event-stream' },
    });
  };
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
