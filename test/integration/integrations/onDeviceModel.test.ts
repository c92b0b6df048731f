import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { FAKE_ON_DEVICE_REPLY } from '../../../dev/fakes/createFakeOnDeviceModel';
import type { ModelEvent } from '../../../src/core/models/ModelClient';
import type { OnDeviceStatus } from '../../../src/core/on-device/OnDeviceModel';
import { ON_DEVICE_MODEL } from '../../../src/core/on-device/onDeviceModelDefinition';
import { setUpIntegrations } from './setUpIntegrations';

async function setUpOnDeviceModel(status: OnDeviceStatus) {
  const services = await setUpIntegrations([]);
  services.platform.onDeviceModel.status$.next(status);
  await services.models.setDefaultModel(ON_DEVICE_MODEL.id);
  return services;
}

async function collectEvents(onEvent: (controller: AbortController) => void = () => undefined) {
  const { models } = await setUpOnDeviceModel('available');
  const controller = new AbortController();
  const events: ModelEvent[] = [];
  for await (const event of models.createModelClient(ON_DEVICE_MODEL).sendMessages(
    {
      systemPrompt: '',
      tools: [],
      messages: [{ role: 'user', parts: [{ kind: 'text', text: 'Hi' }] }],
    },
    controller.signal,
  )) {
    events.push(event);
    onEvent(controller);
  }
  return events;
}

test('answers offline at no cost', async () => {
  const { sendMessage, platform } = await setUpOnDeviceModel('available');
  platform.setOnline(false);

  const { replyText, run } = await sendMessage('Hi');

  expect([replyText, run.costMicros]).toEqual([FAKE_ON_DEVICE_REPLY, 0]);
});

test('streams deltas that add up to the reply', async () => {
  const deltas = (await collectEvents()).flatMap((event) =>
    event.kind === 'text_delta' ? [event.text] : [],
  );

  expect(deltas.length).toBeGreaterThan(1);
  expect(deltas.join('')).toBe(FAKE_ON_DEVICE_REPLY);
});

test('ends the stream when aborted', async () => {
  expect(await collectEvents((controller) => controller.abort())).toHaveLength(1);
});

test.each(['unsupported', 'turned_off', 'downloading'] as const)(
  'fails when %s and calls no remote model',
  async (status) => {
    const { sendMessage, requests } = await setUpOnDeviceModel(status);

    const { run } = await sendMessage('Hi');

    expect(run.endReason).toMatchObject({ failure: { kind: `on_device_${status}` } });
    expect(requests).toEqual([]);
  },
);

test('reports a full context and keeps the draft', async () => {
  const { sendMessage } = await setUpOnDeviceModel('available');
  const text = 'word'.repeat(4000);

  const { run, chat } = await sendMessage(text);

  expect(run.endReason).toMatchObject({ failure: { kind: 'on_device_context_full' } });
  expect(chat.draft.text).toBe(text);
});

test('is not listed on an unsupported phone', async () => {
  const { models } = await setUpIntegrations([]);

  expect(await firstValueFrom(models.observeModels())).not.toContainEqual(ON_DEVICE_MODEL);
});
