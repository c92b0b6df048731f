import { appendFileSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { integrationNameSchema } from '../../src/core/integrations/integrationGrants';
import { launchChromiumBrowser } from '../browser/launchChromiumBrowser';
import { startDemoSites } from '../sites/startDemoSites';
import { createFileModel } from './createFileModel';
import { loadFixtureSite } from './loadFixtureSite';
import { runUnattendedChat } from './runUnattendedChat';

const USAGE =
  'Usage: play:model --directory DIRECTORY [--site HOST=PATH ...] [--integrations] MESSAGE';

/** Runs one chat in which a person or another program writes the model's replies. */
async function playModel(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      directory: { type: 'string' },
      site: { type: 'string', multiple: true },
      integrations: { type: 'boolean' },
    },
    allowPositionals: true,
  });
  const userText = positionals.join(' ');
  if (!values.directory || !userText) throw new Error(USAGE);
  const directory = resolve(values.directory);
  mkdirSync(directory, { recursive: true });
  if (readdirSync(directory).length > 0) throw new Error(`--directory ${directory} is not empty`);
  const logLine = (line: string): void => {
    console.log(line);
    appendFileSync(join(directory, 'log.txt'), `${line}\n`);
  };

  const fixtureSites = await Promise.all((values.site ?? []).map(loadFixtureSite));
  const demoSites = await startDemoSites();
  fixtureSites.forEach(demoSites.registerSite);
  const browser = await launchChromiumBrowser({ demoSites });
  try {
    const createReply = createFileModel(directory, logLine);
    const { run, steps } = await runUnattendedChat({
      browser,
      userText,
      integrationNames: values.integrations ? integrationNameSchema.options : [],
      createReply,
      onPrompt: logLine,
    });
    const result = {
      state: run.state,
      endReason: run.endReason,
      steps: steps.map(({ title, status, result }) => ({ title, status, result })),
      siteRequests: demoSites.requests.map(({ method, url, body }) =>
        `${method} ${url} ${body}`.trim(),
      ),
    };
    writeFileSync(join(directory, 'result.json'), JSON.stringify(result, null, 2));
    logLine(`The run ended as ${run.state}. See result.json.`);
  } finally {
    await browser.close();
    await demoSites.close();
  }
}

playModel().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
