import type { NavigationTarget } from '../notifications/NotificationCenter';
import type { Run } from '../runs/Run';

/** Returns the screen on which the user can answer or follow `run`. */
export function getRunTarget({ id: runId, chatId, prompt, page }: Run): NavigationTarget {
  if (prompt?.kind === 'approval') return { kind: 'approval', runId };
  const isOnPage = prompt ? prompt.kind === 'manual_control' : Boolean(page?.sessionId);
  return isOnPage ? { kind: 'run_viewer', runId } : { kind: 'chat', chatId };
}
