import type {
  CommandHandlers,
  CommandMessage,
  CommandName,
  PageMessage,
} from '../core/browser/pageProtocol';
import { blurField, performAction } from './actions/performAction';
import { scrollPage } from './actions/scrollPage';
import { linkFrames } from './dom/frames';
import { observePageActivity, waitForChange, waitForPageIdle } from './idle/pageActivity';
import { POLICY_HANDLERS } from './policy/policyHandlers';
import { guardRequests, REQUEST_HANDLERS } from './requests/guardRequests';
import { readDocument } from './snapshot/readDocument';
import { readProduct } from './price/readProduct';

/** Provided by the engine, in the isolated world only. */
declare const agentChannel: {
  postMessage(payload: string): void;
  onmessage: ((event: { data: string }) => void) | null;
};

const HANDLERS: CommandHandlers = {
  readDocument,
  readProduct,
  performAction,
  scrollPage,
  blurField,
  waitForPageIdle,
  waitForChange,
  ...POLICY_HANDLERS,
  ...REQUEST_HANDLERS,
};

// `crypto.randomUUID` is missing on http pages.
const documentId = crypto.getRandomValues(new Uint32Array(4)).join('-');

function sendMessage(message: PageMessage): void {
  agentChannel.postMessage(JSON.stringify({ documentId, ...message }));
}

async function executeCommand<Name extends CommandName>(
  command: CommandMessage<Name>,
): Promise<void> {
  const { commandId, name, input } = command;
  try {
    sendMessage({ kind: 'result', commandId, output: await HANDLERS[name](input) });
  } catch (error) {
    sendMessage({ kind: 'error', commandId, errorMessage: String(error) });
  }
}

agentChannel.onmessage = ({ data }) => void executeCommand(JSON.parse(data) as CommandMessage);
observePageActivity();
guardRequests(sendMessage);
linkFrames(documentId);
sendMessage({ kind: 'ready' });
addEventListener('pagehide', (event) => {
  if (event.isTrusted) sendMessage({ kind: 'unloaded' });
});
// A document restored from the back-forward cache does not run this script again.
addEventListener('pageshow', (event) => {
  if (event.isTrusted && event.persisted) sendMessage({ kind: 'ready' });
});
