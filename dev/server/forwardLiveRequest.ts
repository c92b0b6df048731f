import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';

type Target = Pick<RequestInit, 'method' | 'headers' | 'redirect'> & { url: string };

// `fetch` has decoded the body, and the app accepts no cookies.
const OMITTED_HEADERS = ['content-encoding', 'content-length', 'transfer-encoding', 'set-cookie'];

/** Sends the request that `fetchThroughServer` describes and streams its response back. */
export async function forwardLiveRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { url, ...init } = JSON.parse(String(request.headers['x-preview-target'])) as Target;
  const body = new Uint8Array(await buffer(request));
  const controller = new AbortController();
  response.on('close', () => controller.abort());

  const upstream = await fetch(url, {
    ...init,
    body: body.length > 0 ? body : undefined,
    signal: controller.signal,
  });
  const headers = [...upstream.headers].filter(([name]) => !OMITTED_HEADERS.includes(name));
  response.writeHead(upstream.status, Object.fromEntries(headers));
  await pipeline((upstream.body as ReadableStream | null) ?? [], response);
}
