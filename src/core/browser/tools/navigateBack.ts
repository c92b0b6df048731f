import type { RunBrowser } from './RunBrowser';

/** Each site has its own web view, so the engine's history ends where the agent changed site. */
export async function navigateBack(runBrowser: RunBrowser): Promise<void> {
  const { visitedUrls } = runBrowser.state;
  const driver = runBrowser.getDriver();
  const before = await runBrowser.readPage();
  await driver.navigateBack();
  visitedUrls.pop();

  const after = await driver.readPage();
  const hasNavigated = after.documentId !== before.documentId || after.url !== before.url;
  const previousUrl = visitedUrls.at(-1);
  if (!hasNavigated && previousUrl) await runBrowser.openUrl(previousUrl);
}
