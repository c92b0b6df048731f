import type { ToolDefinition, ToolServerStatus } from './ToolServer';

export type CallOutcome =
  | { kind: 'answered'; text: string; isError: boolean }
  /** The server refused the request before any tool ran. */
  | { kind: 'rejected' | 'session_expired' }
  /** The request may have been executed. */
  | { kind: 'no_response' };

export interface McpConnection {
  /** Throws `McpConnectionError`. */
  listTools(signal: AbortSignal): Promise<ToolDefinition[]>;
  callTool(name: string, input: Record<string, unknown>, signal: AbortSignal): Promise<CallOutcome>;
  closeConnection(): Promise<void>;
}

export function isToolCallRequest(init: RequestInit | undefined): boolean {
  return String(init?.body).includes('"method":"tools/call"');
}

export class McpConnectionError extends Error {
  constructor(readonly status: ToolServerStatus) {
    super(`Tool server connection failed with status ${status}`);
    this.name = 'McpConnectionError';
  }
}
