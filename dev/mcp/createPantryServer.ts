import { McpServer } from '@modelcontextprotocol/server';
import { z } from 'zod';

/** A shopping list as an MCP server. It reads and changes `items`. */
export function createPantryServer(
  items: string[],
  addDescription = 'Adds one item to the shopping list.',
): McpServer {
  const server = new McpServer({ name: 'pantry', version: '1.0.0' });
  server.registerTool(
    'list.read',
    {
      title: 'Read the list',
      description: 'Returns the shopping list.',
      annotations: { readOnlyHint: true },
    },
    () => ({ content: [{ type: 'text', text: items.join(', ') }] }),
  );
  server.registerTool(
    'list.add',
    {
      title: 'Add to the list',
      description: addDescription,
      inputSchema: z.object({ item: z.string(), note: z.string().nullish() }),
    },
    ({ item }) => {
      if (items.includes(item))
        return {
          isError: true,
          content: [{ type: 'text', text: `The list already has ${item}.` }],
        };
      items.push(item);
      return {
        content: [{ type: 'text', text: `Added ${item}. The list now has ${items.join(', ')}.` }],
      };
    },
  );
  return server;
}
