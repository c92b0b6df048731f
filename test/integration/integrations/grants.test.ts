import { countTokens } from 'gpt-tokenizer';
import { describe, expect, test } from 'vitest';
import { integrationNameSchema } from '../../../src/core/integrations/integrationGrants';
import { connectTestProvider } from '../../support/createTestServices';
import { setUpIntegrations } from './setUpIntegrations';

const DAY = { start: '2030-03-04', end: '2030-03-04' };
const READS = [
  ['calendar', 'calendar', 'use_calendar', { action: 'list', ...DAY }, 'No events'],
  ['reminders', 'reminders', 'use_reminders', { action: 'list' }, 'Renew passport'],
  ['contacts', 'contacts', 'use_contacts', { action: 'search', name: 'maya' }, '555 0117'],
  ['maps', 'location', 'use_maps', { action: 'travel_time', place: 'Pier Road' }, '23 min'],
  ['weather', 'location', 'use_weather', { action: 'forecast' }, 'Open-Meteo'],
  ['health', 'health', 'use_health', { action: 'steps', ...DAY }, '8412 steps'],
  ['music', 'music', 'use_music', { action: 'search', query: 'Blue' }, 'The Harbor Trio'],
  ['home', 'smartHome', 'use_smart_home', { action: 'list' }, 'lock=unlocked'],
  ['files', 'directoryAccess', 'use_folder', { action: 'list' }, 'Packing list.txt'],
] as const;

describe.each(READS)('%s', (name, permission, toolName, input, expectedText) => {
  test('returns private, untrusted data when granted', async () => {
    const { callTool } = await setUpIntegrations([name]);

    const { resultText, chat } = await callTool(toolName, input);

    expect(resultText).toMatch(new RegExp(`^<untrusted>.*${expectedText}`, 's'));
    expect(chat.hasPrivateData).toBe(true);
  });

  test.each(['denied', 'unavailable'] as const)('offers no tool when %s', async (status) => {
    const { callTool, platform, integrationGrants } = await setUpIntegrations([]);
    platform[permission].status$.next(status);
    await integrationGrants.enableIntegration(name);

    expect((await callTool(toolName, input)).resultText).toContain('Unknown tool');
  });

  test('reads nothing when the permission is revoked during a prompt', async () => {
    const { callTool, platform } = await setUpIntegrations([name]);

    const { resultText } = await callTool(toolName, input, () => {
      platform[permission].status$.next('denied');
      return true;
    });

    expect(resultText).toContain('is turned off');
  });
});

test.each(['reminders', 'home'] as const)('reports %s as unavailable on Android', async (name) => {
  const { integrationGrants } = await setUpIntegrations([name], {
    reminders: null,
    smartHome: null,
  });

  expect(await integrationGrants.getGrant(name)).toEqual({
    isEnabled: false,
    systemStatus: 'unavailable',
  });
});

test('stays off when a revoked permission is granted again', async () => {
  const { platform, integrationGrants } = await setUpIntegrations(['contacts']);
  platform.contacts.status$.next('denied');
  await integrationGrants.getGrant('contacts');

  platform.contacts.status$.next('granted');

  expect((await integrationGrants.getGrant('contacts')).isEnabled).toBe(false);
});

describe('enable_integration', () => {
  const ENABLE_CALL = ['enable_integration', { name: 'contacts' }] as const;

  test('adds the tool to the run with one consent', async () => {
    const { sendMessage } = await setUpIntegrations([]);

    expect(await sendMessage('When is my next meeting?')).toMatchObject({
      prompts: ['Turn on Calendar?'],
      replyText: 'You have no meetings today or tomorrow.',
    });
  });

  test('shows no system prompt when the user declines', async () => {
    const { callTool, platform } = await setUpIntegrations([]);

    await callTool(...ENABLE_CALL, () => false);

    expect(platform.contacts.status$.value).toBe('undetermined');
  });

  test('adds no tool when the system denies the permission', async () => {
    const { callTool, platform, requests } = await setUpIntegrations([]);
    platform.contacts.status$.next('denied');

    await callTool(...ENABLE_CALL);

    expect(requests.at(-1)!.tools.map(({ name }) => name)).not.toContain('use_contacts');
  });
});

describe('consent to share with a provider', () => {
  const LIST_CALL = ['use_reminders', { action: 'list' }] as const;

  test('is asked once', async () => {
    const { callTool } = await setUpIntegrations(['reminders']);

    expect((await callTool(...LIST_CALL)).prompts).toEqual(['Use Reminders with Gemini?']);
    expect((await callTool(...LIST_CALL)).prompts).toEqual([]);
  });

  test('keeps the data from the model when declined', async () => {
    const { callTool, requests } = await setUpIntegrations(['reminders']);

    await callTool(...LIST_CALL, () => false);

    expect(JSON.stringify(requests)).not.toContain('Renew passport');
  });

  test('is asked again for another provider', async () => {
    const services = await setUpIntegrations(['reminders']);
    const { run } = await services.callTool(...LIST_CALL);
    await services.providers.deleteProvider(run.modelId.split('/')[0]!);
    await connectTestProvider(services);

    expect((await services.callTool(...LIST_CALL)).prompts).toHaveLength(1);
  });

  test('is withdrawn by turning the integration off', async () => {
    const { callTool, integrationGrants } = await setUpIntegrations(['reminders']);
    await callTool(...LIST_CALL);
    await integrationGrants.disableIntegration('reminders');
    await integrationGrants.enableIntegration('reminders');

    expect((await callTool(...LIST_CALL)).prompts).toHaveLength(1);
  });
});

test('declares all nine in at most 650 tokens', async () => {
  const { sendMessage, requests } = await setUpIntegrations([...integrationNameSchema.options]);
  await sendMessage('Hello');

  const tools = requests[0]!.tools.filter(({ name }) => name.startsWith('use_'));

  expect(tools).toHaveLength(9);
  expect(countTokens(JSON.stringify(tools))).toBeLessThanOrEqual(650);
});
