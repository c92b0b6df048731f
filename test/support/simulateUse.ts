import { firstValueFrom } from 'rxjs';
import { withFakeWeather } from '../../dev/fakes/withFakeWeather';
import { DEMO_TOOL_SERVER_URL, withDemoToolServer } from '../../dev/mcp/withDemoToolServer';
import { createScriptedProviderFetch } from '../../dev/model/createScriptedProviderFetch';
import { TRAIL_RUNNERS_URL } from '../../dev/sites/shop/products';
import type { Attachment } from '../../src/core/chats/Message';
import { EMPTY_USER_PROFILE, userProfileSetting } from '../../src/core/profile/UserProfile';
import type { Services } from '../../src/core/services/Services';
import { DEFAULT_SCHEDULE } from '../../src/core/tasks/Schedule';
import { connectTestProvider, type TestPlatform } from './createTestServices';
import { waitForRunState } from './waitForRun';

export const API_KEY = 'provider-key-7f3a9c';
export const TOOL_SERVER_TOKEN = 'server-token-5d1e8b';
/** Words that each occur in one part of the data that `simulateUse` stores. */
export const MARKER_WORDS = {
  message: 'quetzalcoatl',
  attachment: 'xylophonist',
  profile: 'zanzibarova',
};

/** Answers the provider, the demo tool server and the weather service. */
export function createDemoFetch(): typeof fetch {
  return withFakeWeather(withDemoToolServer(createScriptedProviderFetch()), Date.now);
}

export async function startChat(
  { chats, runs }: Services,
  text: string,
  attachments: Attachment[] = [],
) {
  const { id: chatId } = await chats.createChat();
  const result = await runs.sendMessage(chatId, { text, attachments });
  if (result.kind !== 'started') throw new Error(`sendMessage returned ${result.kind}`);
  return { chatId, runId: result.runId };
}

/** Uses every feature that needs no browser. Returns the chat that holds the marker words. */
export async function simulateUse(services: Services, platform: TestPlatform) {
  const { settings, toolServers, attachments, runs, tasks } = services;
  await connectTestProvider(services, API_KEY);
  await settings.setSetting(userProfileSetting, {
    ...EMPTY_USER_PROFILE,
    firstName: 'Sam',
    lastName: MARKER_WORDS.profile,
    email: 'sam@example.com',
    phone: '555 0142',
  });
  const server = await toolServers.saveServer({
    name: 'Pantry',
    url: DEMO_TOOL_SERVER_URL,
    token: TOOL_SERVER_TOKEN,
  });
  await toolServers.testServer(server.id);
  await services.sites.setMarkedProtected('clinic.example', true);

  platform.addExternalFile('Notes.txt', `Call the ${MARKER_WORDS.attachment}`);
  const [notes] = await attachments.pickFiles('pickFiles');
  const attachment = await attachments.importAttachment(notes!);
  const markedChat = await startChat(services, `Who was ${MARKER_WORDS.message}?`, [attachment]);
  await waitForRunState(runs, markedChat.runId, 'succeeded');
  const documentChat = await startChat(services, 'Make me a spreadsheet of three rows');
  await waitForRunState(runs, documentChat.runId, 'succeeded');

  const task = await tasks.createTask({
    title: 'Trail runners',
    instruction: 'Watch the trail runners',
    url: TRAIL_RUNNERS_URL,
    variant: null,
    conditions: [{ kind: 'price_drop' }],
    schedule: { ...DEFAULT_SCHEDULE, frequency: 'daily' },
    modelId: null,
    isNotificationEnabled: true,
  });
  await tasks.runCheck(task.id);
  return { chatId: markedChat.chatId, serverId: server.id, taskId: task.id };
}

export async function approvePendingAction({ runs }: Services, runId: string) {
  const { approvals } = await waitForRunState(runs, runId, 'awaiting_approval');
  await runs.approveAction(runId, approvals.at(-1)!.id);
  await waitForRunState(runs, runId, 'succeeded');
}

/** `simulateUse`, then a booking, a tool call and the weather. It needs the demo sites. */
export async function simulateFullDay(services: Services, platform: TestPlatform) {
  const ids = await simulateUse(services, platform);
  const booking = await startChat(services, 'Book a table for 4 at Osteria Luna tonight around 8');
  await waitForRunState(services.runs, booking.runId, 'awaiting_consent');
  await services.runs.answerConsent(booking.runId, true);
  await approvePendingAction(services, booking.runId);
  const toolCall = await startChat(services, 'Add oat milk to my shopping list');
  await approvePendingAction(services, toolCall.runId);
  await services.home.selectWeatherPlace({ kind: 'current_location' });
  await firstValueFrom(services.home.observeWeather());
  return ids;
}
