import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { launchChromiumBrowser } from '../browser/launchChromiumBrowser';
import { startDemoSites } from '../sites/startDemoSites';
import { inspectionRequestSchema } from './createInspectionScript';
import { createPageInspector, type Inspection, type PageInspector } from './createPageInspector';

async function inspectLine(inspector: PageInspector, line: string): Promise<Inspection> {
  try {
    return await inspector.inspectPage(inspectionRequestSchema.parse(JSON.parse(line)));
  } catch (error) {
    return { snapshot: '', promptCount: 0, price: null, durationMs: 0, error: String(error) };
  }
}

function formatInspection({ snapshot, promptCount, price, durationMs, error }: Inspection): string {
  return [
    `${snapshot}\n`,
    `Prompts:  ${promptCount}`,
    `Price:    ${price ? `${price.amount} ${price.currency}` : 'none'}`,
    `Duration: ${durationMs} ms`,
    ...(error ? [`Error:    ${error}`] : []),
  ].join('\n');
}

/** Usage: `inspect:page [--live] [URL [CLICK_TARGET_NAME]]`. Without a URL it reads JSON Lines. */
async function inspectPages(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { live: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [url, clickTargetName] = positionals;
  const demoSites = await startDemoSites();
  const browser = await launchChromiumBrowser({ demoSites, isLive: values.live });
  try {
    const inspector = await createPageInspector(browser);
    if (url) {
      console.log(formatInspection(await inspector.inspectPage({ url, clickTargetName })));
    } else {
      for await (const line of createInterface({ input: process.stdin })) {
        if (line.trim()) console.log(JSON.stringify(await inspectLine(inspector, line)));
      }
    }
    await inspector.close();
  } finally {
    await browser.close();
    await demoSites.close();
  }
}

inspectPages().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
