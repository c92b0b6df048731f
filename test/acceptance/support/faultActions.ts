import type { Phone } from './openPhone';
import { getButton, getText } from './pageActions';

export function goOffline({ control }: Phone) {
  return control((preview) => preview.isOnline$.next(false));
}

export function goOnline({ control }: Phone) {
  return control((preview) => preview.isOnline$.next(true));
}

/** Waits for the chat to report the lost network, reconnects and taps Retry. */
export async function retryAfterReconnecting(phone: Phone) {
  await getText(phone.page, 'No connection').waitFor();
  await goOnline(phone);
  await getButton(phone.page, 'Retry').click();
}

/** Restarts the app during a job, and taps Continue on Home. */
export async function restartAndContinue({ page, relaunch }: Phone) {
  await relaunch();
  await getButton(page, 'Continue').click();
}
