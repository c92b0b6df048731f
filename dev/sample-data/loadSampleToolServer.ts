import { firstValueFrom } from 'rxjs';
import type { Services } from '../../src/core/services/Services';
import { DEMO_TOOL_SERVER_URL } from '../mcp/withDemoToolServer';

export async function loadSampleToolServer({ toolServers }: Services): Promise<void> {
  if ((await firstValueFrom(toolServers.observeServers())).length > 0) return;
  const { id } = await toolServers.saveServer({
    name: 'Pantry',
    url: DEMO_TOOL_SERVER_URL,
    token: '',
  });
  await toolServers.testServer(id);
}
