import { catchError, concatMap, EMPTY, filter, take } from 'rxjs';
import type { ApprovalRequest } from '../../approvals/Approval';
import type { Authorization } from '../../approvals/Authorization';
import type { ReferencedControl } from '../snapshot/createReferenceTable';
import type { RunBrowser } from '../tools/RunBrowser';
import { saveScreenshot } from './saveScreenshot';

/** Adds the page's screenshot. iOS captures none in the background, so it is retaken later. */
export async function authorizeApproval(
  runBrowser: RunBrowser,
  request: ApprovalRequest,
  target?: ReferencedControl,
): Promise<Authorization> {
  const approval = { ...request, ...(await saveScreenshot(runBrowser, target)) };
  if (approval.screenshotPath) return { decision: 'require_approval', approval };
  const lateScreenshot$ = runBrowser.platform.appLifecycle.isActive$.pipe(
    filter(Boolean),
    concatMap(() => saveScreenshot(runBrowser, target)),
    filter(({ screenshotPath }) => screenshotPath !== undefined),
    take(1),
    // The approval is complete without a screenshot.
    catchError(() => EMPTY),
  );
  return { decision: 'require_approval', approval, lateScreenshot$ };
}
