import {
  APPROVE_LABEL,
  BOOKING_REQUEST,
  CONSENT_LABEL,
} from '../../../test/acceptance/support/bookingActions';
import {
  getButton,
  getField,
  getText,
  sendMessage,
} from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async ({ page, control, loadSampleData }, capture) => {
  await loadSampleData();
  await sendMessage(page, BOOKING_REQUEST);
  await getButton(page, CONSENT_LABEL).click();
  await control(({ biometrics }) => biometrics.result$.next('failed'));
  await getButton(page, APPROVE_LABEL).click();
  await getText(page, /^That didn’t work/).waitFor();
  await capture('approval-biometrics-failed');
  await control(({ biometrics }) => biometrics.method$.next('none'));
  await getButton(page, APPROVE_LABEL).click();
  await getText(page, 'Set a passcode to approve').waitFor();
  await capture('approval-no-passcode');
  await control(({ biometrics }) => biometrics.method$.next('fingerprint'));
  await getButton(page, 'Change something').click();
  await getField(page, 'What should change?').fill('Make it 8:30 instead');
  await capture('approval-change');
  await getButton(page, 'Back').last().click();
  await getButton(page, 'Approve with your fingerprint').waitFor();
  await capture('approval-fingerprint');

  await control((preview) => preview.advanceTime(11 * 60_000));
  await getText(page, 'The approval ran out of time').waitFor();
  await capture('run-expired');
  await getButton(page, 'Back').last().click();
  await sendMessage(page, BOOKING_REQUEST);
  await getButton(page, 'Decline').click();
  await getText(page, 'You declined').waitFor();
  await capture('run-declined');
  await getButton(page, 'Back').last().click();
  await sendMessage(page, 'Buy the trail runners for me');
  await getText(page, 'Choose one, or answer in the chat.').waitFor();
  await capture('run-question');
};
