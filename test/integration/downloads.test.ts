import { expect, onTestFinished, test } from 'vitest';
import { launchChromiumBrowser } from '../../dev/browser/launchChromiumBrowser';
import { createFakeFileStorage } from '../../dev/fakes/createFakeFileStorage';
import { createScriptedProviderFetch } from '../../dev/model/createScriptedProviderFetch';
import { readScriptedPage } from '../../dev/model/readScriptedPage';
import { buildText, buildToolCall } from '../../dev/model/replyBuilders';
import type { Script } from '../../dev/model/Scenario';
import { startDemoSites } from '../../dev/sites/startDemoSites';
import { connectTestProvider, createTestServices } from '../support/createTestServices';
import { waitForRunState } from '../support/waitForRun';

const clickFirstLink: Script = ({ messages }) => {
  const results = messages
    .flatMap(({ parts }) => parts)
    .flatMap((part) => (part.kind === 'tool_result' ? [{ resultText: part.text }] : []));
  if (results.length === 0) return [buildToolCall('open_page', { url: 'https://rail.example/' })];
  if (results.length > 1) return [buildText('Finished.')];
  const actions = [{ action: 'click', ref: readScriptedPage(results).controls[0]?.ref }];
  return [buildToolCall('act_on_page', { actions })];
};

async function startTicketApp() {
  const demoSites = await startDemoSites();
  demoSites.registerSite({
    host: 'rail.example',
    handleRequest: ({ url }) =>
      url.pathname === '/ticket'
        ? {
            body: '%PDF-1.4',
            headers: {
              'content-type': 'application/pdf',
              'content-disposition': 'attachment; filename="Ticket.pdf"',
            },
          }
        : { body: '<!doctype html><a href="/ticket">Your ticket</a>' },
  });
  const fileStorage = createFakeFileStorage();
  const browser = await launchChromiumBrowser({ demoSites, fileStorage });
  const fetch = createScriptedProviderFetch({ script: clickFirstLink });
  const services = await createTestServices({ browser, fileStorage, fetch });
  onTestFinished(async () => {
    await services.closeServices();
    await browser.close();
    await demoSites.close();
  });
  await connectTestProvider(services);
  return services;
}

test('saves a downloaded ticket to Files and shows its card in the chat', async () => {
  const { chats, runs, files } = await startTicketApp();
  const chat = await chats.createChat();

  const result = await runs.sendMessage(chat.id, {
    text: 'Get my ticket from rail.example',
    attachments: [],
  });
  await waitForRunState(runs, (result as { runId: string }).runId, 'succeeded');

  const file = await files.findFileByName('Ticket.pdf');
  const parts = (await chats.listMessages(chat.id)).flatMap(({ parts }) => parts);
  expect(parts).toContainEqual(
    expect.objectContaining({ card: { kind: 'file', recordId: file?.id } }),
  );
});
