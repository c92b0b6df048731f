import type { Clock } from '../device/Clock';
import type { Keychain } from '../device/DevicePlatform';
import type { AuditedFetch } from '../network/createAuditedFetch';
import {
  isToolCallRequest,
  McpConnectionError,
  type CallOutcome,
  type McpConnection,
} from './McpConnection';
import type { ToolDefinition, ToolServer } from './ToolServer';

/** A run waits for its tools, so a silent server may delay a reply by this much. */
const CONNECTION_TIMEOUT_MS = 8_000;

interface Dependencies {
  auditedFetch: AuditedFetch;
  keychain: Keychain;
  clock: Clock;
}

/** One connection for each server, opened on first use and again after the server restarts. */
export interface ConnectionPool {
  /** Throws `McpConnectionError`. */
  listTools(server: ToolServer): Promise<ToolDefinition[]>;
  callTool(
    server: ToolServer,
    name: string,
    input: Record<string, unknown>,
    signal: AbortSignal,
  ): Promise<CallOutcome>;
  closeConnection(serverId: string): Promise<void>;
  closeConnections(): Promise<void>;
}

function runWithTimeout<Result>(
  clock: Clock,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(() => {
      reject(new McpConnectionError('unreachable'));
      controller.abort();
    }, CONNECTION_TIMEOUT_MS);
    operation(controller.signal).finally(cancelTimer).then(resolve, reject);
  });
}

async function connectServer(
  { auditedFetch, keychain, clock }: Dependencies,
  server: ToolServer,
): Promise<McpConnection> {
  // The client library is large, so it is evaluated on first use and not at launch.
  const { openMcpConnection } = await import('./openMcpConnection');
  const token = await keychain.getSecret(server.tokenRef);
  const fetch: typeof globalThis.fetch = (input, init) => {
    const isToolCall = isToolCallRequest(init);
    return auditedFetch({
      recipientKind: 'tool_server',
      purpose: isToolCall ? `Use a tool of ${server.name}` : `List the tools of ${server.name}`,
      dataKinds: [...(isToolCall ? ['Tool request'] : []), ...(token ? ['Access token'] : [])],
    })(input, init);
  };
  return runWithTimeout(clock, (signal) =>
    openMcpConnection({ url: server.url, token, fetch, signal }),
  );
}

export function createConnectionPool(dependencies: Dependencies): ConnectionPool {
  const connections = new Map<string, Promise<McpConnection>>();

  function getConnection(server: ToolServer): Promise<McpConnection> {
    const connection =
      connections.get(server.id) ??
      connectServer(dependencies, server).catch((error: unknown) => {
        connections.delete(server.id);
        throw error;
      });
    connections.set(server.id, connection);
    return connection;
  }

  async function closeConnection(serverId: string): Promise<void> {
    const connection = connections.get(serverId);
    connections.delete(serverId);
    await (await connection?.catch(() => undefined))?.closeConnection();
  }

  async function listTools(server: ToolServer): Promise<ToolDefinition[]> {
    const isReused = connections.has(server.id);
    try {
      const connection = await getConnection(server);
      return await runWithTimeout(dependencies.clock, connection.listTools);
    } catch (error) {
      await closeConnection(server.id);
      if (isReused) return listTools(server);
      throw error;
    }
  }

  const sendCall: ConnectionPool['callTool'] = async (server, ...call) => {
    const connection = await getConnection(server).catch(() => null);
    return connection ? connection.callTool(...call) : { kind: 'rejected' };
  };

  return {
    listTools,
    closeConnection,
    async callTool(server, ...call) {
      const outcome = await sendCall(server, ...call);
      // Only a call that the server provably did not execute is sent again.
      if (outcome.kind !== 'session_expired') return outcome;
      await closeConnection(server.id);
      return sendCall(server, ...call);
    },
    async closeConnections() {
      await Promise.all([...connections.keys()].map(closeConnection));
    },
  };
}
