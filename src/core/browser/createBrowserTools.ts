import { userProfileSetting } from '../profile/UserProfile';
import type { ToolContext, ToolSource } from '../tools/Tool';
import { listSetFields } from './policy/profilePlaceholders';
import { createActOnPageTool } from './tools/createActOnPageTool';
import { createOpenPageTool } from './tools/createOpenPageTool';
import { createReadPageTool } from './tools/createReadPageTool';
import { createRunBrowser, type RunBrowserDependencies } from './tools/createRunBrowser';
import { createSearchWebTool } from './tools/createSearchWebTool';
import { createViewPageTool } from './tools/createViewPageTool';
import type { RunBrowser } from './tools/RunBrowser';

export function createBrowserTools(dependencies: RunBrowserDependencies): ToolSource {
  const runBrowsers = new WeakMap<ToolContext, RunBrowser>();

  function getRunBrowser(context: ToolContext): RunBrowser {
    const runBrowser = runBrowsers.get(context) ?? createRunBrowser(dependencies, context);
    runBrowsers.set(context, runBrowser);
    return runBrowser;
  }

  return async ({ canReadImages }) => [
    createSearchWebTool(getRunBrowser),
    createOpenPageTool(getRunBrowser),
    createActOnPageTool(
      getRunBrowser,
      listSetFields(await dependencies.settings.getSetting(userProfileSetting)),
    ),
    createReadPageTool(getRunBrowser),
    ...(canReadImages ? [createViewPageTool(getRunBrowser)] : []),
  ];
}
