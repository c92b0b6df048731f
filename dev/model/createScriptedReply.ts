import type { ModelMessage, ModelRequest } from '../../src/core/models/ModelClient';
import { CONTINUE_NOTICE } from '../../src/core/runs/createRunStarters';
import { describeUnfinishedCall } from '../../src/core/runs/unfinishedCalls';
import { buildText, type ReplyPart } from './replyBuilders';
import type { CompletedToolCall } from './Scenario';
import { SCENARIOS } from './scenarios/scenarios';

/** Returns the scripted model's next reply, decided from `request` alone. */
export function createScriptedReply(request: ModelRequest): ReplyPart[] {
  const messages = getCurrentTurn(request.messages);
  const userTexts = messages.filter(({ role }) => role === 'user').map(getUserText);
  for (const [index, userText] of userTexts.entries()) {
    const scenario = SCENARIOS.find((candidate) => candidate.isMatch(userText));
    if (!scenario) continue;
    return scenario.createReply({
      userText,
      laterUserTexts: userTexts.slice(index + 1),
      toolCalls: listToolCalls(messages),
      isResumed: JSON.stringify(messages.at(-1)).includes(CONTINUE_NOTICE),
      tools: request.tools,
      request,
    });
  }
  const examples = SCENARIOS.flatMap(({ exampleRequest }) =>
    exampleRequest ? `- ${exampleRequest}` : [],
  ).join('\n');
  return [
    buildText(
      `I’m the preview’s **scripted model**, so I can’t answer that. Here is what I can do:\n\n${examples}\n\nTo use a real model, start the preview with \`npm run dev -- --live\`.`,
    ),
  ];
}

/**
 * A turn starts after the last reply without tool calls. A user message that matches a scenario
 * also starts one, because a stopped or declined run leaves no final reply.
 */
function getCurrentTurn(messages: readonly ModelMessage[]): readonly ModelMessage[] {
  let startIndex = 0;
  for (const [index, message] of messages.entries()) {
    const hasToolCall = message.parts.some(({ kind }) => kind === 'tool_call');
    if (message.role === 'assistant' && !hasToolCall) startIndex = index + 1;
    if (message.role === 'user' && SCENARIOS.some((each) => each.isMatch(getUserText(message)))) {
      startIndex = index;
    }
  }
  return messages.slice(startIndex);
}

function getUserText(message: ModelMessage): string {
  return message.parts.flatMap((part) => (part.kind === 'text' ? [part.text] : [])).join('\n');
}

function listToolCalls(messages: readonly ModelMessage[]): CompletedToolCall[] {
  const parts = messages.flatMap((message) => message.parts);
  const results = parts.filter((part) => part.kind === 'tool_result');
  return (
    parts
      .filter((part) => part.kind === 'tool_call')
      .map(({ toolName, inputJson }, index) => ({
        toolName,
        inputJson,
        resultText: results[index]?.text ?? '',
      }))
      // A call that the end of a run cut short is made again.
      .filter(({ resultText }) => resultText !== describeUnfinishedCall({ kind: 'interrupted' }))
  );
}
