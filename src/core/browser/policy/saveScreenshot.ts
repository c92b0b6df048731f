import { toUint8Array } from 'js-base64';
import type { ApprovalScreenshot } from '../../approvals/Approval';
import type { RunBrowser } from '../tools/RunBrowser';
import type { ReferencedControl } from '../snapshot/createReferenceTable';
import { CARD_NUMBER } from './maskSecrets';

/**
 * Stores the viewport with `target` marked, and with secret fields, card numbers and matches of `privatePatterns`
 * hidden. Empty when none was taken.
 */
export async function saveScreenshot(
  runBrowser: RunBrowser,
  target?: ReferencedControl,
  privatePatterns: RegExp[] = [],
): Promise<ApprovalScreenshot> {
  const { platform, context } = runBrowser;
  const driver = runBrowser.getDriver();
  const page = await driver.readPage();
  const documentIds = new Set([page.documentId, ...page.items.map((item) => item.documentId)]);
  const liveDocumentIds = [...documentIds].filter((documentId) => driver.getOrigin(documentId));
  const patterns = [CARD_NUMBER, ...privatePatterns].map(({ source, flags }) => ({
    source,
    flags,
  }));
  try {
    const [centerY] = await Promise.all(
      liveDocumentIds.map((documentId) => {
        const elementId = target?.documentId === documentId ? target.elementId : null;
        return driver.sendCommand('prepareScreenshot', { elementId, patterns }, { documentId });
      }),
    );
    const base64 = await driver.session.captureScreenshot();
    if (base64 === null) return {};
    const screenshotPath = `screenshots/${context.runId}/${platform.cryptography.createUuid()}.jpg`;
    await platform.fileStorage.writeBytes(screenshotPath, toUint8Array(base64));
    return { screenshotPath, ...(typeof centerY === 'number' && { targetCenterY: centerY }) };
  } finally {
    await Promise.allSettled(
      liveDocumentIds.map((documentId) =>
        driver.sendCommand('restoreAfterScreenshot', null, { documentId }),
      ),
    );
  }
}
