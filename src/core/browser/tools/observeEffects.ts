import type { PageContent } from '../driver/PageDriver';
import type { ActionRefusal } from '../actionProtocol';
import { isSamePage } from '../snapshot/createSnapshotWriter';
import { createRefusalResult, type ActionResult } from './ActionResult';
import { quotePageTitle } from './describeStep';
import type { RunBrowser } from './RunBrowser';

/** Compares the page before and after `performAction`, which includes its wait for idle. */
export async function observeEffects(
  runBrowser: RunBrowser,
  performAction: () => Promise<ActionRefusal | undefined>,
): Promise<ActionResult> {
  const before = runBrowser.state.content ?? (await runBrowser.readPage());
  const noticeCount = runBrowser.state.notices.length;
  const refusal = await performAction();
  if (refusal) return createRefusalResult(refusal);

  const after = await runBrowser.readPage();
  if (!isSamePage(before, after)) {
    return {
      text: 'Done.',
      summary: `${quotePageTitle(after.title)} opened`,
      stopReason: 'a new page opened',
    };
  }
  if (!hasDialog(before) && hasDialog(after)) {
    return { text: 'Done.', summary: 'A panel opened', stopReason: 'a dialog opened' };
  }
  if (runBrowser.getDriver().isBusy()) {
    return { text: 'Done; the page is still loading.', summary: 'The page is still loading' };
  }
  if (JSON.stringify(before.items) !== JSON.stringify(after.items)) {
    return { text: 'Done.', summary: 'The page updated' };
  }
  return runBrowser.state.notices.length > noticeCount
    ? { text: 'Done.', summary: 'The page responded' }
    : { text: 'Done, with no visible effect.', summary: 'Nothing changed', hasNoEffect: true };
}

function hasDialog({ items }: PageContent): boolean {
  return items.some(({ region }) => region === 'dialog');
}
