import { z } from 'zod';
import type { Authorization } from '../approvals/Authorization';
import type { ToolCallPart } from '../chats/Message';
import { RunEndedError } from '../runs/RunEndedError';
import type { RunScope } from '../runs/RunScope';
import { ActionRefusedError } from './ActionRefusedError';
import { executeAction } from './executeAction';
import type { SingleActionTool, Tool, ToolContext, ToolResult } from './Tool';

export interface ToolCallEnvironment {
  tools: readonly Tool[];
  context: ToolContext;
  scope: RunScope;
}

/**
 * Validates, authorizes and executes one call. No other path runs a tool. A mistake by the model
 * or a fault in the tool is an error result; a refusal by the user or the end of the run throws.
 */
export async function executeToolCall(
  call: ToolCallPart,
  { tools, context, scope }: ToolCallEnvironment,
): Promise<ToolResult> {
  const tool = tools.find(({ name }) => name === call.toolName);
  if (!tool) {
    const toolNames = tools.map(({ name }) => name).join(', ');
    return { text: `Unknown tool ${call.toolName}. Available: ${toolNames}.`, isError: true };
  }

  try {
    const input = tool.inputSchema.parse(JSON.parse(call.inputJson || '{}'));
    if ('executeActions' in tool) {
      return await tool.executeActions(input, context, (action) => executeAction(scope, action));
    }
    return await executeAction(scope, {
      step: tool.describeStep(input),
      authorizations: await getAuthorizations(tool, input, context),
      execute: () => tool.execute(input, context),
    });
  } catch (error) {
    if (error instanceof RunEndedError || error instanceof ActionRefusedError) throw error;
    scope.controller.throwIfAborted();
    return { text: describeError(tool, error), isError: true };
  }
}

async function getAuthorizations(
  tool: SingleActionTool,
  input: unknown,
  context: ToolContext,
): Promise<Authorization[]> {
  if (tool.getAuthorizations) return tool.getAuthorizations(input, context);
  if (tool.sideEffectLevel !== 'external_write') return [];
  return [
    {
      decision: 'require_approval',
      approval: {
        kind: 'tool',
        title: 'Allow this action?',
        recipient: tool.name,
        actionLabel: tool.describeStep(input).activeTitle,
        amount: null,
        details: [],
        fields: [{ label: 'Request', value: JSON.stringify(input), isModelWritten: true }],
      },
    },
  ];
}

function describeError({ name }: Tool, error: unknown): string {
  if (error instanceof z.ZodError)
    return `Invalid arguments for ${name}:\n${z.prettifyError(error)}`;
  if (error instanceof SyntaxError) return `Invalid JSON in ${name}: ${error.message}`;
  return `${name} failed: ${error instanceof Error ? error.message : String(error)}`;
}
