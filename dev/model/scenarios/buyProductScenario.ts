import { TRAIL_RUNNERS_URL } from '../../sites/shop/products';
import { findControl, readScriptedPage, type ScriptedPage } from '../readScriptedPage';
import { buildActions, buildText, buildToolCall, type ReplyPart } from '../replyBuilders';
import type { Scenario, ScriptedTurn } from '../Scenario';
import { buildFieldActions } from './buildFieldActions';

const MAX_TOOL_CALL_COUNT = 30;
const CONTACT_FIELDS = [
  { name: /full name/i, profileField: 'fullName', question: 'What name is the order for?' },
  { name: /^email$/i, profileField: 'email', question: 'Which email should get the receipt?' },
];

export const buyProductScenario: Scenario = {
  exampleRequest: 'Buy the trail runners in size 9 for me',
  isMatch: (userText) => /^buy\b.*\b(for me|runners|shoes)\b/is.test(userText),
  createReply(turn) {
    const { userText, toolCalls } = turn;
    const lastResultText = toolCalls.at(-1)?.resultText;
    const url = /https?:\/\/\S*[^\s.,]/.exec(userText)?.[0] ?? TRAIL_RUNNERS_URL;
    if (lastResultText === undefined) return [buildToolCall('open_page', { url })];
    if (turn.isResumed) return resumePurchase(turn, url);
    if (lastResultText.includes('Read the page again')) return [buildToolCall('read_page', {})];

    const page = readScriptedPage(toolCalls);
    const isStopped = lastResultText.includes('Not done') || toolCalls.length > MAX_TOOL_CALL_COUNT;
    const nextReply = isStopped
      ? null
      : (reportOrder(page, turn) ??
        addToCart(page, turn) ??
        clickControl(page, 'link', /checkout/i) ??
        fillContactDetails(page, turn) ??
        clickControl(page, 'button', /place order/i) ??
        handOverSecretField(page));
    return nextReply ?? [buildText('I stopped before the order was confirmed.')];
  },
};

/** Returns to the cart once the product is in it, so that it is not added twice. */
function resumePurchase(turn: ScriptedTurn, productUrl: string): ReplyPart[] {
  const isInCart = turn.toolCalls.some(({ resultText }) => resultText.includes('Page: Your cart'));
  const url = isInCart ? new URL('/cart', productUrl).href : productUrl;
  return (
    reportOrder(readScriptedPage(turn.toolCalls), turn) ?? [buildToolCall('open_page', { url })]
  );
}

function clickControl(page: ScriptedPage, role: string, name: RegExp): ReplyPart[] | null {
  const control = findControl(page, role, name);
  if (!control || control.isDisabled) return null;
  return [buildActions({ action: 'click', ref: control.ref })];
}

function addToCart(page: ScriptedPage, { userText, toolCalls }: ScriptedTurn): ReplyPart[] | null {
  const sizeSelect = findControl(page, 'select', /size/i);
  const addButton = findControl(page, 'button', /add to cart/i);
  if (!sizeSelect || !addButton) return null;

  const price = page.textLines.flatMap((line) => /^\$([\d.]+)/.exec(line)?.[1] ?? [])[0];
  const limit = /still \$([\d.]+)/.exec(userText)?.[1];
  if (Number(price) > Number(limit)) {
    return [buildText(`They’re **$${price}** now, more than $${limit}, so I didn’t buy them.`)];
  }
  const answer = toolCalls.find(({ toolName }) => toolName === 'ask_user')?.resultText;
  const size = /size (\d+(?:\.5)?)/i.exec(userText)?.[1] ?? /\d+(\.5)?/.exec(answer ?? '')?.[0];
  if (!size) {
    const choices = ['8', '9', '9.5', '10'];
    return [buildToolCall('ask_user', { question: 'Which size?', choices })];
  }
  return [
    buildActions(
      { action: 'select', ref: sizeSelect.ref, value: size },
      { action: 'click', ref: addButton.ref },
    ),
  ];
}

function fillContactDetails(page: ScriptedPage, turn: ScriptedTurn): ReplyPart[] | null {
  const actions = buildFieldActions(page, turn, CONTACT_FIELDS);
  if (!Array.isArray(actions)) return [actions];
  return actions.length > 0 ? [buildActions(...actions)] : null;
}

function handOverSecretField(page: ScriptedPage): ReplyPart[] | null {
  const field = findControl(page, 'textbox', /password|card number|code/i);
  return field ? [buildActions({ action: 'hand_over', ref: field.ref })] : null;
}

function reportOrder(
  page: ScriptedPage,
  { toolCalls, isResumed }: ScriptedTurn,
): ReplyPart[] | null {
  const reference = /order number is ([\w-]+)/.exec(page.textLines.join('\n'))?.[1];
  if (!reference) return null;
  const hasReceipt = toolCalls.some(({ resultText }) => resultText.includes('is in Files'));
  const isJustConfirmed = toolCalls.at(-1)?.resultText.includes(`order number is ${reference}`);
  if (!hasReceipt && isJustConfirmed && !isResumed) return clickControl(page, 'link', /receipt/i);
  const receiptText = hasReceipt ? ' The receipt is in Files.' : '';
  return [buildText(`Your order **${reference}** is confirmed.${receiptText}`)];
}
