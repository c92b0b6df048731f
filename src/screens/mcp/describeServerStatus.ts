import type { ToolServer } from '../../core/mcp/ToolServer';
import type { Tone } from '../../ui/theme';

export function formatToolCount(toolCount: number): string {
  return toolCount === 1 ? '1 tool' : `${toolCount} tools`;
}

export function describeServerStatus({ status, tools }: ToolServer): {
  tone: Tone;
  title: string;
  description: string;
} {
  switch (status) {
    case 'untested':
      return { tone: 'neutral', title: 'Not tested', description: 'Test it to see its tools.' };
    case 'ok':
      return {
        tone: 'accent',
        title: 'Connected',
        description: `This server offers ${formatToolCount(tools.length)}.`,
      };
    case 'unauthorized':
      return {
        tone: 'danger',
        title: 'Token rejected',
        description: 'Edit this server and paste a valid access token.',
      };
    case 'unreachable':
      return {
        tone: 'danger',
        title: 'Can’t connect',
        description: 'Check the address and your connection. Chats work without its tools.',
      };
    case 'incompatible':
      return {
        tone: 'danger',
        title: 'No tools there',
        description: 'That address isn’t an MCP server. It often ends in /mcp.',
      };
  }
}
