import type { Observable } from 'rxjs';
import type { BiometricResult } from '../device/DevicePlatform';
import type { ToolSource } from '../tools/Tool';
import type { ToolPermission, ToolServer, ToolServerInput, ToolServerStatus } from './ToolServer';

export interface ToolServerService {
  observeServers(): Observable<ToolServer[]>;
  /** Adds a server, or edits `serverId`. A new address erases the token and the permissions. */
  saveServer(input: ToolServerInput, serverId?: string): Promise<ToolServer>;
  /** Connects, and stores the server's status and tools. */
  testServer(serverId: string): Promise<ToolServerStatus>;
  setServerEnabled(serverId: string, isEnabled: boolean): Promise<void>;
  /** A less strict permission is stored only after biometrics succeed. */
  setToolPermission(
    serverId: string,
    toolName: string,
    permission: ToolPermission,
  ): Promise<BiometricResult>;
  deleteServer(serverId: string): Promise<void>;
  /** The tools of the enabled servers that answer now. */
  loadTools: ToolSource;
  closeConnections(): Promise<void>;
}
