import { findControl, type ScriptedPage } from '../readScriptedPage';
import { buildToolCall, type ReplyPart } from '../replyBuilders';
import type { ScriptedTurn } from '../Scenario';

interface ContactField {
  name: RegExp;
  profileField: string;
  question: string;
}

/** Returns the actions that fill the empty `fields`, or a question for a value that is unknown. */
export function buildFieldActions(
  page: ScriptedPage,
  turn: ScriptedTurn,
  fields: ContactField[],
): object[] | ReplyPart {
  const description = turn.tools.find(({ name }) => name === 'act_on_page')?.description ?? '';
  const savedFields = /X one of: (.*)\./.exec(description)?.[1]?.split(', ') ?? [];

  const actions = [];
  for (const { name, profileField, question } of fields) {
    const field = findControl(page, 'textbox', name);
    if (!field || field.value) continue;
    const answer = turn.toolCalls.find(({ inputJson }) => inputJson.includes(question))?.resultText;
    const value = savedFields.includes(profileField) ? `{{profile.${profileField}}}` : answer;
    if (value === undefined) return buildToolCall('ask_user', { question });
    actions.push({ action: 'type', ref: field.ref, value });
  }
  return actions;
}
