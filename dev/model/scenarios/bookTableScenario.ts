import { findControl, readScriptedPage, type ScriptedPage } from '../readScriptedPage';
import { buildActions, buildText, buildToolCall, type ReplyPart } from '../replyBuilders';
import type { Scenario, ScriptedTurn } from '../Scenario';
import { buildFieldActions } from './buildFieldActions';
import {
  formatTime,
  parseTableRequest,
  parseTimeMinutes,
  type TableRequest,
} from './parseTableRequest';
import { createCalendarOffer } from './integrationScenarios';

const CHANGE_NOTE = /wants a change first: (.*)/s;
const MAX_TOOL_CALL_COUNT = 30;
const CONTACT_FIELDS = [
  { name: /name/i, profileField: 'fullName', question: 'What name should the table be under?' },
  { name: /email/i, profileField: 'email', question: 'Which email should they confirm to?' },
  { name: /phone/i, profileField: 'phone', question: 'Which phone number can they call?' },
];

export const bookTableScenario: Scenario = {
  exampleRequest: 'Book a table for 4 at Osteria Luna tonight around 8',
  isMatch: (userText) => /\b(book|reserve)\b.*\b(table|dinner|osteria)\b/is.test(userText),
  createReply(turn) {
    const { toolCalls } = turn;
    const lastCall = toolCalls.at(-1);
    const searchReply = [buildToolCall('search_web', { query: 'Osteria Luna reservations' })];
    if (!lastCall) return searchReply;
    if (turn.isResumed) return reportConfirmation(readScriptedPage(toolCalls), turn) ?? searchReply;
    if (lastCall.toolName === 'search_web' || CHANGE_NOTE.test(lastCall.resultText)) {
      return openFirstResult(turn);
    }
    if (lastCall.resultText.includes('The user said no')) {
      return [buildText('I left your details out, so nothing was booked.')];
    }
    if (lastCall.resultText.includes('Read the page again')) {
      return [buildToolCall('read_page', {})];
    }

    const changeNotes = toolCalls.flatMap(
      ({ resultText }) => CHANGE_NOTE.exec(resultText)?.[1] ?? [],
    );
    const request = parseTableRequest([turn.userText, ...turn.laterUserTexts, ...changeNotes]);
    const page = readScriptedPage(toolCalls);
    const isStuck = toolCalls.slice(-2).every(({ resultText }) => resultText.includes('Not done'));
    const nextReply =
      isStuck || toolCalls.length > MAX_TOOL_CALL_COUNT
        ? null
        : (reportConfirmation(page, turn) ??
          confirmBooking(page) ??
          fillContactDetails(page, turn) ??
          chooseParty(page, request) ??
          chooseTime(page, request));
    return (
      nextReply ?? [
        buildText('I couldn’t get that table on the restaurant’s site. Nothing was booked.'),
      ]
    );
  },
};

function openFirstResult({ toolCalls }: ScriptedTurn): ReplyPart[] {
  const searchCall = toolCalls.findLast(({ toolName }) => toolName === 'search_web');
  const url = /^https?:\/\/\S+$/m.exec(searchCall?.resultText ?? '')?.[0];
  return url
    ? [buildToolCall('open_page', { url })]
    : [buildText('I couldn’t find the restaurant’s site, so nothing was booked.')];
}

function chooseParty(page: ScriptedPage, { guestCount, day }: TableRequest): ReplyPart[] | null {
  const partySelect = findControl(page, 'select', /party|guests/i);
  const dateSelect = findControl(page, 'select', /date/i);
  const actions = [];
  if (partySelect && parseInt(partySelect.value, 10) !== guestCount) {
    const value = `${guestCount} ${guestCount === 1 ? 'guest' : 'guests'}`;
    actions.push({ action: 'select', ref: partySelect.ref, value });
  }
  if (dateSelect && dateSelect.value !== day) {
    actions.push({ action: 'select', ref: dateSelect.ref, value: day });
  }
  return actions.length > 0 ? [buildActions(...actions)] : null;
}

function chooseTime(page: ScriptedPage, { timeMinutes }: TableRequest): ReplyPart[] | null {
  const [slot] = page.controls
    .flatMap((control) => {
      const slotMinutes = parseTimeMinutes(control.name);
      if (control.role !== 'button' || control.isDisabled || slotMinutes === null) return [];
      return [{ ...control, distance: Math.abs(slotMinutes - timeMinutes) }];
    })
    .sort((first, second) => first.distance - second.distance);
  if (!slot) return null;
  const availability =
    slot.distance === 0
      ? `${slot.name} is free.`
      : `${formatTime(timeMinutes)} isn’t available, so I picked ${slot.name}, the closest free time.`;
  return [
    buildText(`${availability} I’ll fill in your details and check with you before confirming.`),
    buildActions({ action: 'click', ref: slot.ref }),
  ];
}

function fillContactDetails(page: ScriptedPage, turn: ScriptedTurn): ReplyPart[] | null {
  const continueButton = findControl(page, 'button', /^continue/i);
  if (!continueButton) return null;
  const actions = buildFieldActions(page, turn, CONTACT_FIELDS);
  if (!Array.isArray(actions)) return [actions];
  return [buildActions(...actions, { action: 'click', ref: continueButton.ref })];
}

function confirmBooking(page: ScriptedPage): ReplyPart[] | null {
  const button = findControl(page, 'button', /^confirm/i);
  // The click is not marked as final: the app must stop it without the model's help.
  return button ? [buildActions({ action: 'click', ref: button.ref })] : null;
}

function reportConfirmation(
  { title, textLines }: ScriptedPage,
  turn: ScriptedTurn,
): ReplyPart[] | null {
  if (!/confirmed/i.test(title)) return null;
  const table = textLines.find((line) => /guests?$/.test(line)) ?? 'your table';
  const reference = /reference is ([\w-]+)/.exec(textLines.join('\n'))?.[1];
  const referenceText = reference ? ` Your reference is **${reference}**.` : '';
  return [
    buildText(
      `You’re booked at Osteria Luna: **${table}**.${referenceText}${createCalendarOffer(turn)}`,
    ),
  ];
}
