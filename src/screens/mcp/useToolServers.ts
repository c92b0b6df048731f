import type { ToolServer } from '../../core/mcp/ToolServer';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';

export function useToolServers(): ToolServer[] | undefined {
  const { toolServers } = useServices();
  return useObservable(() => toolServers.observeServers(), [toolServers]);
}
