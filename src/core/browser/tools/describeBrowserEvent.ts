import type { BrowserEvent } from '../Browser';

const MAX_DIALOG_LENGTH = 300;
const RETRY_HINT = 'If the job needs it, repeat the click with final: true.';

/** Returns what the model must know about `event`, or null. */
export function describeBrowserEvent(
  event: BrowserEvent,
  isActionApproved: boolean,
): string | null {
  switch (event.kind) {
    case 'dialog': {
      const message = JSON.stringify(event.message.slice(0, MAX_DIALOG_LENGTH));
      if (event.dialogType !== 'confirm') return `The page showed a message: ${message}`;
      return isActionApproved
        ? `Accepted the page's question ${message}`
        : `Dismissed the page's question ${message}. ${RETRY_HINT}`;
    }
    case 'navigation_blocked':
      return event.isMainFrame
        ? `Blocked an unapproved ${event.method} to ${new URL(event.url).host}. ${isActionApproved ? '' : RETRY_HINT}`
        : null;
    case 'download':
      return `Downloaded ${event.fileName}.`;
    case 'external_scheme':
      return `The page tried to open another app (${event.url.split(':')[0]}:), which is not possible here.`;
    default:
      return null;
  }
}
