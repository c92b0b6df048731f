import {
  Client,
  ProtocolError,
  SSEClientTransport,
  StreamableHTTPClientTransport,
  type CallToolResult,
  type Tool,
  type Transport,
} from '@modelcontextprotocol/client';
import { CfWorkerJsonSchemaValidator } from '@modelcontextprotocol/client/validators/cf-worker';
import { createSerialQueue } from '../database/createSerialQueue';
import {
  isToolCallRequest,
  McpConnectionError,
  type CallOutcome,
  type McpConnection,
} from './McpConnection';
import type { ToolDefinition, ToolServerStatus } from './ToolServer';

const CLIENT_INFO = { name: 'ai-task-agent', version: '1.0.0' };
const INVALID_PARAMS_CODE = -32602;
const CALL_TIMEOUT_MS = 120_000;
const SSE_FALLBACK_STATUSES = [400, 404, 405];

interface ConnectionOptions {
  url: string;
  token: string | null;
  fetch: typeof fetch;
  signal: AbortSignal;
}

/** Each status is null while its request has no response. */
interface HttpState {
  latestStatus: number | null;
  /** Only the status of the call itself proves that the server did not execute it. */
  toolCallStatus: number | null;
}

function classifyHttpStatus(status: number | null): ToolServerStatus {
  if (status === 401 || status === 403) return 'unauthorized';
  return status === null || status === 429 || status >= 500 ? 'unreachable' : 'incompatible';
}

function toToolDefinition({
  name,
  title,
  description = '',
  inputSchema,
  annotations,
}: Tool): ToolDefinition {
  return {
    name,
    title:
      title ??
      annotations?.title ??
      name.replace(/[_.-]+/g, ' ').replace(/^./, (letter) => letter.toUpperCase()),
    description,
    inputSchema,
    hasReadOnlyHint: annotations?.readOnlyHint === true,
  };
}

function readResultText({ content, structuredContent }: CallToolResult): string {
  const texts = content.map((block) => {
    if (block.type === 'text') return block.text;
    if (block.type === 'resource_link') return `${block.name}: ${block.uri}`;
    if (block.type === 'resource' && 'text' in block.resource) return block.resource.text;
    return `[The tool returned ${block.type} content, which is left out.]`;
  });
  return (
    texts.join('\n') || (structuredContent === undefined ? '' : JSON.stringify(structuredContent))
  );
}

function classifyCallError(error: unknown, status: number | null): CallOutcome {
  const isInvalidInput = error instanceof ProtocolError && error.code === INVALID_PARAMS_CODE;
  if ((status === 400 || status === 404) && !isInvalidInput) return { kind: 'session_expired' };
  if (status !== null && [401, 403, 429].includes(status)) return { kind: 'rejected' };
  if (error instanceof ProtocolError)
    return { kind: 'answered', text: error.message, isError: true };
  return { kind: 'no_response' };
}

async function connectTransport(
  transport: Transport,
  mode: 'auto' | 'legacy',
  signal: AbortSignal,
): Promise<Client> {
  // The default validator compiles schemas with `new Function`.
  const client = new Client(CLIENT_INFO, {
    versionNegotiation: { mode },
    jsonSchemaValidator: new CfWorkerJsonSchemaValidator(),
  });
  const closeTransport = (): void => void transport.close();
  signal.addEventListener('abort', closeTransport);
  try {
    await client.connect(transport);
    return client;
  } catch (error) {
    closeTransport();
    throw error;
  } finally {
    signal.removeEventListener('abort', closeTransport);
  }
}

/** Tries Streamable HTTP in both protocol generations, then the deprecated HTTP+SSE transport. */
async function connectClient(
  { url, token, fetch, signal }: ConnectionOptions,
  state: HttpState,
): Promise<Client> {
  const requestInit = { headers: token ? { Authorization: `Bearer ${token}` } : undefined };
  const sendRequest = async (input: string | URL, init?: RequestInit): Promise<Response> => {
    state.latestStatus = null;
    const response = await fetch(String(input), init);
    state.latestStatus = response.status;
    if (isToolCallRequest(init)) state.toolCallStatus = response.status;
    return response;
  };
  // The optional notification stream would hold a connection open for as long as the app runs.
  const sendWithoutStream: typeof sendRequest = async (input, init) =>
    init?.method === 'GET' && !new Headers(init.headers).has('last-event-id')
      ? new Response(null, { status: 405 })
      : sendRequest(input, init);

  try {
    const transport = new StreamableHTTPClientTransport(new URL(url), {
      requestInit,
      fetch: sendWithoutStream,
    });
    return await connectTransport(transport, 'auto', signal);
  } catch (error) {
    if (signal.aborted || !SSE_FALLBACK_STATUSES.includes(state.latestStatus ?? 0)) throw error;
    const transport = new SSEClientTransport(new URL(url), { requestInit, fetch: sendRequest });
    return connectTransport(transport, 'legacy', signal);
  }
}

/** Throws `McpConnectionError`. The client library's errors are dropped: they can quote a header. */
export async function openMcpConnection(options: ConnectionOptions): Promise<McpConnection> {
  const state: HttpState = { latestStatus: null, toolCallStatus: null };
  // Calls run one at a time, so that `toolCallStatus` belongs to one call.
  const enqueueCall = createSerialQueue();
  function throwConnectionError(): never {
    throw new McpConnectionError(classifyHttpStatus(state.latestStatus));
  }
  const client = await connectClient(options, state).catch(throwConnectionError);

  return {
    async listTools(signal) {
      const { tools } = await client.listTools(undefined, { signal }).catch(throwConnectionError);
      return tools.map(toToolDefinition);
    },
    callTool: (name, input, signal) =>
      enqueueCall<CallOutcome>(async () => {
        state.toolCallStatus = null;
        try {
          const result = await client.callTool(
            { name, arguments: input },
            { signal, timeout: CALL_TIMEOUT_MS },
          );
          return {
            kind: 'answered',
            text: readResultText(result),
            isError: result.isError === true,
          };
        } catch (error) {
          return classifyCallError(error, state.toolCallStatus);
        }
      }),
    closeConnection: () => client.close(),
  };
}
