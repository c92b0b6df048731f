import { expect, test } from 'vitest';
import { buildToolCall } from '../../../dev/model/replyBuilders';
import { createBrowserTools } from '../../../src/core/browser/createBrowserTools';
import type { RunBrowserDependencies } from '../../../src/core/browser/tools/createRunBrowser';
import { setUpBrowserHarness } from './setUpBrowserHarness';

const { createApp, startPageRun } = setUpBrowserHarness();

/** Returns the image that the model receives for a page that shows `html`, also in its frame. */
async function captureImage(html: string): Promise<string> {
  const run = await startPageRun(
    `<h1>Account</h1><div>${html}</div><iframe style="position:fixed;top:300px" src="https://other.example/frame"></iframe>`,
    [buildToolCall('view_page', {})],
    { '/frame': () => ({ body: `<div>${html}</div>` }) },
  );
  await run.waitForState('succeeded');
  const [image] = (await run.listParts()).flatMap((part) => ('image' in part && part.image) || []);
  // RxDB limits the open collections of a process, and a test captures two images.
  await run.services.closeServices();
  return Buffer.from(await run.services.platform.fileStorage.readBytes(image!.path)).toString(
    'base64',
  );
}

test.each([
  ['a profile value in text', '<p>Write to sam@example.com</p>'],
  ['a profile value that markup splits', '<p><b>Sam</b> <i>Taylor</i></p>'],
  ['a profile value in a field', '<input value="(555) 0142">'],
  ['a card number', '<input autocomplete="cc-number" value="4242424242424242">'],
])('hides %s', async (_, html) => {
  expect(await captureImage(html)).toBe(await captureImage(''));
});

test('shows other text', async () => {
  expect(await captureImage('<p>Open today</p>')).not.toBe(await captureImage(''));
});

test('does not offer view_page to a model that reads no images', async () => {
  const { services } = await createApp();
  const model = (await services.models.findModel(null))!;
  const listTools = createBrowserTools({ settings: services.settings } as RunBrowserDependencies);

  const tools = await listTools({ ...model, canReadImages: false });

  expect(tools.map(({ name }) => name)).not.toContain('view_page');
});
