import { map } from 'rxjs';
import type { AuditLog } from '../audit/AuditLog';
import type { Database } from '../database/Database';
import { toRecord } from '../database/toRecord';
import type { BiometricResult, DevicePlatform } from '../device/DevicePlatform';
import { KeychainError } from '../device/KeychainError';
import { createAuditedFetch } from '../network/createAuditedFetch';
import type { Tool } from '../tools/Tool';
import { createConnectionPool, type ConnectionPool } from './createConnectionPool';
import { createServerTool } from './createServerTool';
import { McpConnectionError } from './McpConnection';
import { reserveToolName } from './toolDeclarations';
import {
  toolPermissionSchema,
  toolServerInputSchema,
  type ServerTool,
  type ToolDefinition,
  type ToolPermission,
  type ToolServer,
  type ToolServerInput,
  type ToolServerStatus,
} from './ToolServer';
import type { ToolServerService } from './ToolServerService';

/** Runs skip a server that failed for this long, so that it does not delay every reply. */
const RETRY_INTERVAL_MS = 5 * 60_000;

interface Dependencies {
  platform: DevicePlatform;
  database: Database;
  auditLog: AuditLog;
}

interface Context extends Dependencies {
  pool: ConnectionPool;
  retryTimesByServerId: Map<string, number>;
}

async function findServer({ database }: Context, serverId: string): Promise<ToolServer | null> {
  const document = await database.tool_servers.findOne(serverId).exec();
  return document && toRecord(document);
}

async function updateServer(
  { database }: Context,
  serverId: string,
  getChanges: (server: ToolServer) => Partial<ToolServer>,
): Promise<void> {
  const document = await database.tool_servers.findOne(serverId).exec();
  await document?.incrementalModify((server) => ({ ...server, ...getChanges(server) }));
}

/** A permission holds only for the exact definition that the user saw. */
function getPermission(tools: readonly ServerTool[], definition: ToolDefinition): ToolPermission {
  const stored = tools.find((tool) => tool.definition.name === definition.name);
  const isUnchanged = stored && JSON.stringify(stored.definition) === JSON.stringify(definition);
  return isUnchanged ? stored.permission : 'require_approval';
}

async function saveServer(
  context: Context,
  input: ToolServerInput,
  serverId?: string,
): Promise<ToolServer> {
  const { keychain, cryptography, clock } = context.platform;
  const { name, url, token } = toolServerInputSchema.parse(input);
  const id = serverId ?? cryptography.createUuid();
  const tokenRef = `tool-server.${id}`;
  const stored = await findServer(context, id);
  const isSameUrl = stored?.url === url;
  await context.pool.closeConnection(id);
  context.retryTimesByServerId.delete(id);
  // A token must never be sent to an address that it was not entered for.
  if (!isSameUrl) await keychain.deleteSecret(tokenRef);
  const server = await context.database.tool_servers.incrementalUpsert({
    id,
    name,
    url,
    tokenRef,
    isEnabled: stored?.isEnabled ?? true,
    status: isSameUrl && token === '' ? stored.status : 'untested',
    tools: isSameUrl ? stored.tools : [],
    createdAt: stored?.createdAt ?? clock.getNow(),
  });
  if (token !== '') await keychain.setSecret(tokenRef, token);
  return toRecord(server);
}

async function refreshServer(context: Context, server: ToolServer): Promise<ToolServerStatus> {
  let definitions: ToolDefinition[];
  try {
    definitions = await context.pool.listTools(server);
  } catch (error) {
    // A locked keychain says nothing about the server, so its status stays as it was.
    if (error instanceof KeychainError) throw error;
    const status = error instanceof McpConnectionError ? error.status : 'unreachable';
    context.retryTimesByServerId.set(
      server.id,
      context.platform.clock.getNow() + RETRY_INTERVAL_MS,
    );
    await updateServer(context, server.id, () => ({ status }));
    return status;
  }
  context.retryTimesByServerId.delete(server.id);
  await updateServer(context, server.id, ({ tools }) => ({
    status: 'ok',
    tools: definitions.map((definition) => ({
      definition,
      permission: getPermission(tools, definition),
    })),
  }));
  return 'ok';
}

function createTools(context: Context, server: ToolServer, usedNames: Set<string>): Tool[] {
  async function getCurrentServer(): Promise<ToolServer | null> {
    const current = await findServer(context, server.id);
    return current?.isEnabled && current.url === server.url ? current : null;
  }
  return server.tools.map(({ definition }) =>
    createServerTool({
      name: reserveToolName(server.name, definition.name, usedNames),
      serverName: server.name,
      definition,
      getPermission: async () => getPermission((await getCurrentServer())?.tools ?? [], definition),
      callTool: async (input, signal) =>
        (await getCurrentServer())
          ? context.pool.callTool(server, definition.name, input, signal)
          : { kind: 'rejected' },
    }),
  );
}

async function loadTools(context: Context): Promise<Tool[]> {
  const query = context.database.tool_servers.find({
    selector: { isEnabled: true },
    sort: [{ createdAt: 'asc' }],
  });
  const now = context.platform.clock.getNow();
  const dueServers = (await query.exec())
    .map(toRecord)
    .filter(({ id }) => (context.retryTimesByServerId.get(id) ?? 0) <= now);
  await Promise.allSettled(dueServers.map((server) => refreshServer(context, server)));
  const usedNames = new Set<string>();
  return (await query.exec())
    .map(toRecord)
    .filter(({ status }) => status === 'ok')
    .flatMap((server) => createTools(context, server, usedNames));
}

async function setToolPermission(
  context: Context,
  serverId: string,
  toolName: string,
  permission: ToolPermission,
): Promise<BiometricResult> {
  const tool = (await findServer(context, serverId))?.tools.find(
    ({ definition }) => definition.name === toolName,
  );
  if (!tool) throw new Error(`Server ${serverId} has no tool named ${toolName}`);
  const { options } = toolPermissionSchema;
  if (options.indexOf(permission) > options.indexOf(tool.permission)) {
    const result = await context.platform.biometrics.authenticate(
      'Ask less before using this tool',
    );
    if (result !== 'succeeded') return result;
  }
  await updateServer(context, serverId, ({ tools }) => ({
    tools: tools.map((stored) =>
      stored.definition.name === toolName
        ? { ...stored, permission: getPermission([{ ...tool, permission }], stored.definition) }
        : stored,
    ),
  }));
  return 'succeeded';
}

export function createToolServerService(dependencies: Dependencies): ToolServerService {
  const { platform, database, auditLog } = dependencies;
  const auditedFetch = createAuditedFetch({ fetch: platform.fetch, auditLog });
  const pool = createConnectionPool({
    auditedFetch,
    keychain: platform.keychain,
    clock: platform.clock,
  });
  const context: Context = { ...dependencies, pool, retryTimesByServerId: new Map() };

  return {
    observeServers: () =>
      database.tool_servers
        .find({ sort: [{ createdAt: 'asc' }] })
        .$.pipe(map((documents) => documents.map(toRecord))),
    saveServer: (input, serverId) => saveServer(context, input, serverId),
    async testServer(serverId) {
      const server = await findServer(context, serverId);
      if (!server) throw new Error(`No tool server has serverId ${serverId}`);
      await pool.closeConnection(serverId);
      return refreshServer(context, server);
    },
    async setServerEnabled(serverId, isEnabled) {
      context.retryTimesByServerId.delete(serverId);
      await updateServer(context, serverId, () => ({ isEnabled }));
      if (!isEnabled) await pool.closeConnection(serverId);
    },
    setToolPermission: (...parameters) => setToolPermission(context, ...parameters),
    async deleteServer(serverId) {
      const document = await database.tool_servers.findOne(serverId).exec();
      if (!document) return;
      await platform.keychain.deleteSecret(document.tokenRef);
      await document.incrementalRemove();
      await pool.closeConnection(serverId);
    },
    loadTools: () => loadTools(context),
    closeConnections: pool.closeConnections,
  };
}
