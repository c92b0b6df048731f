import type { Phone } from './openPhone';
import { getButton, getText, sendMessage } from './pageActions';

/** Creates a weekly price task from chat and waits for its first reading of $45.00. */
export async function followTrailRunners({ page, control, loadSampleData }: Phone) {
  await loadSampleData();
  await control(({ server }) => server.demoSites.shop.setPrice(4500));
  await sendMessage(page, 'Check the price of the trail runners weekly');
  await getButton(page, 'Start checking').click();
  await getText(page, 'Now $45.00').waitFor();
}

export function advanceOneWeek({ control }: Phone) {
  return control((preview) => preview.advanceTime(7 * 86_400_000));
}

export function listNotifications({ control }: Phone) {
  return control(({ platform }) => platform.notificationCenter.notifications$.value);
}
