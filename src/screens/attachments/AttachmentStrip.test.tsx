import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { of } from 'rxjs';
import { connectTestProvider, type TestServices } from '../../../test/support/createTestServices';
import { createScreenServices, renderScreen } from '../../../test/support/renderScreen';

async function renderDraftWithPhoto(canReadImages: boolean): Promise<TestServices> {
  const services = await createScreenServices();
  await connectTestProvider(services);
  const model = { ...(await services.models.findModel(null))!, canReadImages };
  jest.spyOn(services.models, 'observeModel').mockReturnValue(of(model));
  const photo = await services.attachments.importAttachment(
    services.platform.addExternalFile('Receipt.heic', 'pixels'),
  );
  const chat = await services.chats.createChat({ draft: { text: 'Total?', attachments: [photo] } });
  await renderScreen(services, { name: 'Chat', params: { chatId: chat.id } });
  return services;
}

test('disables Send and says why when the model reads no images', async () => {
  await renderDraftWithPhoto(false);

  expect(await screen.findByText(/can’t read images/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Send', disabled: true })).toBeTruthy();
});

test('erases a removed attachment', async () => {
  const { platform } = await renderDraftWithPhoto(true);
  const listAttachmentFiles = () => platform.fileStorage.listFiles('attachments');
  expect(await listAttachmentFiles()).toHaveLength(1);

  fireEvent.press(await screen.findByRole('button', { name: 'Remove Receipt.jpg' }));

  await waitFor(async () => expect(await listAttachmentFiles()).toEqual([]));
});
