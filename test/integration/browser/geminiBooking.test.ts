import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createScriptedProviderFetch } from '../../../dev/model/createScriptedProviderFetch';
import { userProfileSetting } from '../../../src/core/profile/UserProfile';
import { createTestServices } from '../../support/createTestServices';
import { TEST_PROFILE, setUpBrowserHarness } from './setUpBrowserHarness';

const harness = setUpBrowserHarness();

/** Serves the scripted provider over HTTP on loopback. */
async function startGeminiServer() {
  const answerRequest = createScriptedProviderFetch();
  const requestBodies: string[] = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    requestBodies.push(body);
    const answer = await answerRequest(`http://${request.headers.host}${request.url}`, {
      method: request.method,
      headers: { 'x-goog-api-key': String(request.headers['x-goog-api-key']) },
      body: body || undefined,
    });
    response.writeHead(answer.status, Object.fromEntries(answer.headers)).end(await answer.text());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const { port } = server.address() as AddressInfo;
  return { baseUrl: `http://127.0.0.1:${port}/v1beta`, requestBodies };
}

test('books through the Gemini adapter over HTTP, returning each thought signature', async () => {
  const { baseUrl, requestBodies } = await startGeminiServer();
  const services = await createTestServices({ browser: harness.getBrowser(), fetch });
  onTestFinished(() => services.closeServices());
  const provider = await services.providers.saveProvider({
    kind: 'gemini',
    apiKey: 'key',
    baseUrl,
  });
  await services.providers.testProvider(provider.id);
  await services.settings.setSetting(userProfileSetting, TEST_PROFILE);

  const run = await harness.startRun({ services, requests: [] }, 'Book a table for 4 around 8');
  await run.answerConsent(true);
  await run.approve();

  expect(await run.getLastText('text')).toContain('OL-4821');
  expect(harness.listPosts('/reservations/confirm')).toHaveLength(1);
  expect(requestBodies.at(-1)?.match(/"thoughtSignature":"c2NyaXB0ZWQ="/g)).toHaveLength(6);
});
