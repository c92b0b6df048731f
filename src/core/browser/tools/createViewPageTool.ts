import { z } from 'zod';
import type { SingleActionTool, ToolContext } from '../../tools/Tool';
import { saveScreenshot } from '../policy/saveScreenshot';
import { catchPageError } from './ActionResult';
import { describeStep } from './describeStep';
import type { RunBrowser } from './RunBrowser';

const inputSchema = z.object({ ref: z.number().int().optional() });

/** Offered only to a model that reads images. */
export function createViewPageTool(
  getRunBrowser: (context: ToolContext) => RunBrowser,
): SingleActionTool<z.infer<typeof inputSchema>> {
  return {
    name: 'view_page',
    description: 'Get a screenshot, centred on ref if given. Only when the text is not enough.',
    inputSchema,
    sideEffectLevel: 'none',
    describeStep: () => describeStep('read', 'Looked at the page', 'Looking at the page'),
    execute: ({ ref }, context) =>
      catchPageError(async () => {
        const runBrowser = getRunBrowser(context);
        const { references } = runBrowser.snapshots;
        const target = ref === undefined ? undefined : references.findControl(ref);
        if (ref !== undefined && !target)
          return { text: `No snapshot has ref ${ref}.`, isError: true };

        await runBrowser.readPage();
        await runBrowser.readPageForModel();
        const privatePatterns = await runBrowser.listPrivatePatterns();
        const { screenshotPath } = await saveScreenshot(runBrowser, target, privatePatterns);
        if (!screenshotPath) {
          const text = 'No screenshot is possible now. Use read_page.';
          return { text, summary: 'No picture could be taken', isError: true };
        }
        return {
          text: 'The screenshot follows. The user’s details and secret fields are blanked.',
          summary: 'Your details were hidden from the picture',
          image: { path: screenshotPath, mediaType: 'image/jpeg' },
        };
      }),
  };
}
