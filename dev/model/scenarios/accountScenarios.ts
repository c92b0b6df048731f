import { BANK_URL } from '../../sites/createBankSite';
import { SHOP_HOST } from '../../sites/shop/products';
import { findControl, readScriptedPage } from '../readScriptedPage';
import { buildActions, buildText, buildToolCall } from '../replyBuilders';
import type { Scenario } from '../Scenario';
import { buyProductScenario } from './buyProductScenario';

const bankBalanceScenario: Scenario = {
  exampleRequest: 'Check my balance at First Harbor Bank',
  isMatch: (userText) => /\b(my|bank|account) balance\b|first ?harbor/i.test(userText),
  createReply({ toolCalls }) {
    if (toolCalls.length === 0) return [buildToolCall('open_page', { url: BANK_URL })];
    const balance = /\$[\d,.]+/.exec(readScriptedPage(toolCalls).textLines.join('\n'))?.[0];
    return [
      buildText(
        balance
          ? `Your checking balance is **${balance}**.`
          : 'I didn’t see your accounts, so I can’t tell you the balance.',
      ),
    ];
  },
};

const listOrdersScenario: Scenario = {
  exampleRequest: 'Show my orders at Ridgeline',
  isMatch: (userText) => /\bmy orders\b/i.test(userText),
  createReply({ toolCalls }) {
    if (toolCalls.length === 0) {
      return [buildToolCall('open_page', { url: `https://${SHOP_HOST}/orders` })];
    }
    const page = readScriptedPage(toolCalls);
    const passwordField = findControl(page, 'textbox', /password/i);
    if (passwordField && toolCalls.length === 1) {
      return [buildActions({ action: 'hand_over', ref: passwordField.ref })];
    }
    if (passwordField) return [buildText('You’re not signed in, so I can’t see your orders.')];
    const orderCount = page.controls.filter(({ name }) => name.startsWith('RL-')).length;
    const orders = orderCount === 1 ? '1 order' : `${orderCount || 'no'} orders`;
    return [buildText(`You have ${orders} at Ridgeline.`)];
  },
};

/** The jobs in which the user signs in. */
export const ACCOUNT_SCENARIOS: readonly Scenario[] = [
  buyProductScenario,
  bankBalanceScenario,
  listOrdersScenario,
];
