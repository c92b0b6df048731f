import { createMcpHandler } from '@modelcontextprotocol/server';
import { createPantryServer } from './createPantryServer';

export const DEMO_TOOL_SERVER_URL = 'https://pantry.example/mcp';

/** Answers `DEMO_TOOL_SERVER_URL` in process. It rejects a token that starts with `bad`. */
export function withDemoToolServer(fetchOtherHost: typeof fetch): typeof fetch {
  const items = ['coffee', 'lemons'];
  const handler = createMcpHandler(() => createPantryServer(items));
  return async (input, init) => {
    if (String(input) !== DEMO_TOOL_SERVER_URL) return fetchOtherHost(input, init);
    const request = new Request(input, init);
    const isRejected = request.headers.get('authorization')?.startsWith('Bearer bad');
    return isRejected ? new Response(null, { status: 401 }) : handler.fetch(request);
  };
}
