import { buildText, buildToolCall } from '../replyBuilders';
import type { Scenario } from '../Scenario';

const REQUEST_PATTERN = /^add (.+) to my shopping list/i;

export const shoppingListScenario: Scenario = {
  exampleRequest: 'Add oat milk to my shopping list',
  isMatch: (userText) => REQUEST_PATTERN.test(userText),
  createReply({ userText, tools, toolCalls }) {
    const resultText = toolCalls.at(-1)?.resultText;
    if (resultText !== undefined)
      return [buildText(resultText.replace(/<\/?untrusted>/g, '').trim())];
    const tool = tools.find(({ name }) => name.endsWith('_list_add'));
    if (!tool)
      return [
        buildText(
          'I can’t reach a shopping list. In Settings, add the tool server `https://pantry.example/mcp`.',
        ),
      ];
    return [buildToolCall(tool.name, { item: REQUEST_PATTERN.exec(userText)?.[1] })];
  },
};
