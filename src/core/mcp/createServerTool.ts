import { z } from 'zod';
import type { DetailRow } from '../approvals/Approval';
import type { Authorization } from '../approvals/Authorization';
import { delimitUntrustedText } from '../tools/delimitUntrustedText';
import type { SingleActionTool, ToolResult } from '../tools/Tool';
import type { CallOutcome } from './McpConnection';
import { toPortableSchema } from './toolDeclarations';
import type { ToolDefinition, ToolPermission } from './ToolServer';

const MAX_DESCRIPTION_LENGTH = 1_000;
const MAX_RESULT_LENGTH = 20_000;
const MAX_TITLE_LENGTH = 60;
const MAX_CONFIRMATION_LENGTH = 200;

type ToolInput = Record<string, unknown>;

interface ServerToolOptions {
  /** The name that the model uses. */
  name: string;
  serverName: string;
  definition: ToolDefinition;
  /** Called for each call, so that a change during a run applies to the next one. */
  getPermission(): Promise<ToolPermission>;
  callTool(input: ToolInput, signal: AbortSignal): Promise<CallOutcome>;
}

function listInputRows(input: ToolInput): DetailRow[] {
  return Object.entries(input).map(([key, value]) => ({
    label: key.replace(/_/g, ' ').replace(/^./, (letter) => letter.toUpperCase()),
    value: typeof value === 'string' ? value : JSON.stringify(value),
    isModelWritten: true,
  }));
}

function createAuthorization(
  permission: ToolPermission,
  serverName: string,
  title: string,
  details: DetailRow[],
): Authorization {
  switch (permission) {
    case 'allow':
      return { decision: permission };
    case 'require_consent': {
      const description = `The assistant wants to use “${title}” on ${serverName}.`;
      return {
        decision: permission,
        consent: { title: 'Use this tool?', description, details, confirmLabel: 'Allow' },
      };
    }
    case 'require_approval':
      return {
        decision: permission,
        approval: {
          kind: 'tool',
          title: 'Use this tool?',
          recipient: serverName,
          actionLabel: title,
          amount: null,
          details,
          fields: [],
        },
      };
  }
}

function toToolResult(outcome: CallOutcome, serverName: string): ToolResult {
  if (outcome.kind === 'no_response') {
    const text = `${serverName} did not answer. The call may have been executed; do not repeat it.`;
    return {
      text,
      isError: true,
      summary: 'No answer',
      approvalOutcome: { kind: 'outcome_unknown' },
    };
  }
  if (outcome.kind !== 'answered') {
    const text = `Not done. ${serverName} is unreachable or refused the request.`;
    return {
      text,
      isError: true,
      summary: 'Couldn’t connect',
      approvalOutcome: { kind: 'invalidated' },
    };
  }
  const { text, isError } = outcome;
  const truncationNotice = text.length > MAX_RESULT_LENGTH ? '\n[The result was truncated.]' : '';
  const summary = isError ? `${serverName} reported an error` : `${serverName} answered`;
  const confirmation = {
    text: isError
      ? `${summary}: ${text.slice(0, MAX_CONFIRMATION_LENGTH)}`
      : `${serverName} completed the request.`,
  };
  return {
    text: delimitUntrustedText(text.slice(0, MAX_RESULT_LENGTH)) + truncationNotice,
    isError,
    summary,
    hasPrivateData: true,
    approvalOutcome: { kind: 'executed', confirmation },
  };
}

export function createServerTool(options: ServerToolOptions): SingleActionTool<ToolInput> {
  const { name, serverName, definition } = options;
  const title = definition.title.slice(0, MAX_TITLE_LENGTH);
  return {
    name,
    description: delimitUntrustedText(
      definition.description.slice(0, MAX_DESCRIPTION_LENGTH) || title,
    ),
    inputSchema: z.record(z.string(), z.unknown()),
    inputJsonSchema: toPortableSchema(definition.inputSchema),
    // Even a read-only call sends its arguments off the phone.
    sideEffectLevel: 'external_write',
    describeStep: () => ({
      action: 'tool',
      title: `Used “${title}” on ${serverName}`,
      activeTitle: `Using “${title}” on ${serverName}`,
    }),
    getAuthorizations: async (input) => [
      createAuthorization(await options.getPermission(), serverName, title, listInputRows(input)),
    ],
    execute: async (input, { signal }) =>
      toToolResult(await options.callTool(input, signal), serverName),
  };
}
