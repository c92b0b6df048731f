import { BOOKING_REQUEST, CONSENT_LABEL } from '../../../test/acceptance/support/bookingActions';
import {
  getButton,
  getText,
  openTab,
  sendMessage,
} from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async (phone, capture) => {
  const { page, control } = phone;
  const goBack = (): Promise<void> => getButton(page, 'Back').last().click();
  async function openChat(title: RegExp): Promise<void> {
    await openTab(page, 'Chats');
    await getButton(page, title).click();
  }

  await phone.loadSampleData();
  await sendMessage(page, 'Book a table for 2 tomorrow at 7');
  await getButton(page, CONSENT_LABEL).waitFor();
  await goBack();
  await sendMessage(page, BOOKING_REQUEST);
  await getButton(page, CONSENT_LABEL).waitFor();
  await control((preview) => preview.networkCondition$.next('stalled'));
  await getButton(page, CONSENT_LABEL).click();
  await capture('run-working');
  await goBack();
  await openChat(/^Book a table for 2/);
  await getButton(page, CONSENT_LABEL).click();
  await getText(page, 'In line').last().waitFor();
  await capture('run-queued');
  await getButton(page, 'Stop').click();
  await goBack();

  await openChat(/^Book a table for 4/);
  await getButton(page, 'Watch').click();
  await getButton(page, 'Pause').click();
  await control((preview) => preview.networkCondition$.next('normal'));
  await getText(page, /^Paused · /)
    .last()
    .waitFor();
  await capture('run-viewer-paused');
  await getButton(page, 'Close').click();
  await capture('run-paused');
  await phone.relaunch();
  await openChat(/^Book a table for 4/);
  await getText(page, 'The app closed before this finished').waitFor();
  await capture('run-interrupted');

  await control((preview) => preview.networkCondition$.next('stalled'));
  await getButton(page, 'Continue').click();
  await getText(page, 'Thinking').waitFor();
  await capture('chat-thinking');
  await control(({ platform: { clock }, networkCondition$ }) => {
    // `advanceTime` would also fire the model request's timeout.
    const { getNow } = clock;
    clock.getNow = (): number => getNow() + 15 * 60_000;
    networkCondition$.next('normal');
  });
  await getText(page, 'Step limit reached').waitFor();
  await capture('run-step-limit');
};
