import {
  APPROVE_LABEL,
  BOOKING_REQUEST,
  CONSENT_LABEL,
} from '../../../test/acceptance/support/bookingActions';
import { getButton, getText, sendMessage } from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async ({ page, loadSampleData }, capture) => {
  await loadSampleData();
  await sendMessage(page, BOOKING_REQUEST);
  await getButton(page, CONSENT_LABEL).waitFor();
  await capture('booking-consent');
  await getButton(page, 'Watch').click();
  await capture('run-viewer');
  await getButton(page, CONSENT_LABEL).last().click();
  await getButton(page, APPROVE_LABEL).waitFor();
  await capture('approval');
  await getButton(page, APPROVE_LABEL).click();
  await getText(page, /OL-4821/)
    .first()
    .waitFor();
  await capture('booking-confirmed');
};
