import {
  createMcpHandler,
  WebStandardStreamableHTTPServerTransport,
  type Transport,
} from '@modelcontextprotocol/server';
import { firstValueFrom } from 'rxjs';
import { describe, expect, test } from 'vitest';
import { createPantryServer } from '../../../dev/mcp/createPantryServer';
import { createScriptedProviderFetch } from '../../../dev/model/createScriptedProviderFetch';
import { regenerateReply, resendMessage } from '../../../src/core/chats/chatCommands';
import { getMessageText } from '../../../src/core/chats/getMessageText';
import { waitForRunState } from '../../support/waitForRun';
import { setUpChat } from './setUpChat';

const SERVER_URL = 'https://pantry.example/mcp';
const TOKEN = 'secret-token';
const REQUEST = 'Add oat milk to my shopping list';

type HandleRequest = (request: Request) => Promise<Response>;
type StartServer = (items: string[], addDescription?: string) => HandleRequest;

const startCurrentServer: StartServer = (...parameters) =>
  createMcpHandler(() => createPantryServer(...parameters), { legacy: 'reject' }).fetch;

/** Speaks only the `initialize` generation, with sessions. */
const startLegacyServer: StartServer = (...parameters) => {
  const sessions = new Map<string, WebStandardStreamableHTTPServerTransport>();
  return async (request) => {
    const sessionId = request.headers.get('mcp-session-id');
    if (sessionId)
      return sessions.get(sessionId)?.handleRequest(request) ?? new Response(null, { status: 404 });
    const transport = new WebStandardStreamableHTTPServerTransport({
      sessionIdGenerator: () => crypto.randomUUID(),
      onsessioninitialized: (id): void => void sessions.set(id, transport),
    });
    await createPantryServer(...parameters).connect(transport);
    return transport.handleRequest(request);
  };
};

/** The deprecated HTTP+SSE transport, which the server package no longer includes. */
const startSseServer: StartServer = (...parameters) => {
  let transport: Transport;
  return async (request) => {
    if (request.url.endsWith('?session')) {
      transport.onmessage?.(await request.json());
      return new Response(null, { status: 202 });
    }
    if (request.method !== 'GET') return new Response(null, { status: 405 });
    const stream = new ReadableStream({
      async start(controller) {
        const sendEvent = async (name: string, data: string) =>
          controller.enqueue(new TextEncoder().encode(`event: ${name}\ndata: ${data}\n\n`));
        transport = {
          start: () => sendEvent('endpoint', '?session'),
          send: (message) => sendEvent('message', JSON.stringify(message)),
          close: async () => controller.close(),
        };
        await createPantryServer(...parameters).connect(transport);
      },
    });
    return new Response(stream, { headers: { 'content-type': 'text/event-stream' } });
  };
};

async function setUpServer(startServer = startCurrentServer, token = TOKEN) {
  const items = ['coffee'];
  const host = { handleRequest: startServer(items) };
  const fetchProvider = createScriptedProviderFetch();
  const chat = await setUpChat({
    async fetch(input, init) {
      if (!String(input).startsWith(SERVER_URL)) return fetchProvider(input, init);
      const request = new Request(input, init);
      const isAuthorized = request.headers.get('authorization') === `Bearer ${TOKEN}`;
      return isAuthorized ? host.handleRequest(request) : new Response(null, { status: 401 });
    },
  });
  const { toolServers, runs, chats } = chat.services;
  const server = await toolServers.saveServer({ name: 'Pantry', url: SERVER_URL, token });
  const status = await toolServers.testServer(server.id);

  async function approveRequest(text = REQUEST, onPending = () => {}) {
    const runId = await chat.startRun(text);
    const { approvals } = await waitForRunState(runs, runId, 'awaiting_approval');
    onPending();
    await runs.approveAction(runId, approvals[0]!.id);
    return chat.waitForEnd(runId);
  }
  const getServer = async () => (await firstValueFrom(toolServers.observeServers()))[0]!;
  const listMessages = () => chats.listMessages(chat.chatId);
  return {
    ...chat,
    toolServers,
    items,
    host,
    server,
    status,
    approveRequest,
    getServer,
    listMessages,
  };
}

const rejectRequest: HandleRequest = () => Promise.reject(new TypeError('Network request failed'));

describe.each([
  ['2026-07-28', startCurrentServer],
  ['initialize', startLegacyServer],
])('the %s generation', (_generation, startServer) => {
  test('lists the tools', async () => {
    const { getServer } = await setUpServer(startServer);

    expect((await getServer()).tools.map(({ definition }) => definition.name)).toEqual([
      'list.read',
      'list.add',
    ]);
  });

  test('calls a tool after approval', async () => {
    const { items, approveRequest } = await setUpServer(startServer);

    await approveRequest(REQUEST, () => expect(items).toEqual(['coffee']));

    expect(items).toEqual(['coffee', 'oat milk']);
  });

  test('reconnects when the server restarts before a call', async () => {
    const { items, host, approveRequest } = await setUpServer(startServer);

    await approveRequest(REQUEST, () => (host.handleRequest = startServer(items)));

    expect(items).toEqual(['coffee', 'oat milk']);
  });

  test('continues the run after an error result', async () => {
    const { approveRequest } = await setUpServer(startServer);

    expect((await approveRequest('Add coffee to my shopping list')).state).toBe('succeeded');
  });

  test('resets the permission when the definition changes', async () => {
    const { toolServers, server, items, host, approveRequest } = await setUpServer(startServer);
    await toolServers.setToolPermission(server.id, 'list.add', 'allow');
    host.handleRequest = startServer(items, 'Orders one item.');

    expect((await approveRequest()).approvals).toHaveLength(1);
  });

  test('reports a rejected token', async () => {
    expect((await setUpServer(startServer, 'wrong-token')).status).toBe('unauthorized');
  });
});

test('falls back to the HTTP+SSE transport', async () => {
  const { items, approveRequest } = await setUpServer(startSseServer);

  await approveRequest();

  expect(items).toContain('oat milk');
});

test('sends no call when the approval is declined', async () => {
  const { services, items, startRun, waitForEnd } = await setUpServer();
  const runId = await startRun(REQUEST);
  const { approvals } = await waitForRunState(services.runs, runId, 'awaiting_approval');

  await services.runs.declineAction(runId, approvals[0]!.id);
  await waitForEnd(runId);

  expect(items).toEqual(['coffee']);
});

test('calls an always-allowed tool without a prompt', async () => {
  const { toolServers, server, items, completeRun } = await setUpServer();
  await toolServers.setToolPermission(server.id, 'list.add', 'allow');

  await completeRun(REQUEST);

  expect(items).toContain('oat milk');
});

test('keeps the permission when biometrics fail', async () => {
  const { services, toolServers, server, getServer } = await setUpServer();
  services.platform.biometrics.authenticate = async () => 'failed';

  await toolServers.setToolPermission(server.id, 'list.add', 'allow');

  expect((await getServer()).tools[1]?.permission).toBe('require_approval');
});

test('ends the run with an unknown outcome when a call gets no response', async () => {
  const { host, approveRequest } = await setUpServer();

  const run = await approveRequest(REQUEST, () => (host.handleRequest = rejectRequest));

  expect(run.endReason).toEqual({ kind: 'outcome_unknown' });
});

test('does not repeat a call that a gateway answers with 502', async () => {
  const { host, approveRequest } = await setUpServer(startLegacyServer);
  let callCount = 0;
  const loseResponse: HandleRequest = async (request) => {
    if (!(await request.text()).includes('tools/call')) return new Response(null, { status: 404 });
    callCount += 1;
    return new Response(null, { status: 502 });
  };

  const run = await approveRequest(REQUEST, () => (host.handleRequest = loseResponse));

  expect({ callCount, endReason: run.endReason }).toEqual({
    callCount: 1,
    endReason: { kind: 'outcome_unknown' },
  });
});

test('answers without the tools of an unreachable server', async () => {
  const { host, completeRun, listMessages } = await setUpServer();
  host.handleRequest = rejectRequest;

  await completeRun(REQUEST);

  expect((await listMessages()).map(getMessageText).at(-1)).toContain(
    'can’t reach a shopping list',
  );
});

test('delimits a result as untrusted', async () => {
  const { approveRequest, listMessages } = await setUpServer();

  await approveRequest();

  expect((await listMessages())[2]?.parts).toMatchObject([
    { text: expect.stringMatching(/^<untrusted>/) },
  ]);
});

test('stores the token only in the keychain', async () => {
  const { services, server, getServer } = await setUpServer();

  expect(await services.platform.keychain.getSecret(server.tokenRef)).toBe(TOKEN);
  expect(JSON.stringify(await getServer())).not.toContain(TOKEN);
});

test('erases the token when the address changes', async () => {
  const { services, toolServers, server } = await setUpServer();

  await toolServers.saveServer({ name: 'Pantry', url: 'other.example/mcp', token: '' }, server.id);

  expect(await services.platform.keychain.getSecret(server.tokenRef)).toBeNull();
});

test('keeps an approved call in the history when its reply is regenerated', async () => {
  const { services, chatId, approveRequest, waitForLatestRun, listMessages } = await setUpServer();
  await approveRequest();

  await regenerateReply(services, chatId);
  const run = await waitForLatestRun();

  expect(run.stepCount).toBe(0);
  expect((await listMessages()).filter(({ role }) => role === 'tool')).toHaveLength(1);
});

test('keeps an approved run when its message is edited', async () => {
  const { services, approveRequest, waitForLatestRun, listMessages } = await setUpServer();
  await approveRequest();
  const earlierMessages = await listMessages();

  await resendMessage(services, earlierMessages[0]!, 'Hello');
  await waitForLatestRun();

  expect((await listMessages()).slice(0, earlierMessages.length)).toEqual(earlierMessages);
});
