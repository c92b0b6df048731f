import { completeOnboarding } from '../../../test/acceptance/support/onboardingActions';
import {
  getButton,
  getField,
  getText,
  openTab,
} from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async ({ page, control, loadSampleData }, capture) => {
  await completeOnboarding(page);
  await openTab(page, 'Tasks');
  await capture('tasks-empty');
  await openTab(page, 'Home');
  await capture('home-empty');
  await getButton(page, 'Add suggested widgets').click();
  await getButton(page, /Choose a place/).waitFor();
  await capture('home-widgets-empty');
  await control(({ platform }) => platform.location.status$.next('denied'));
  await getButton(page, /Choose a place/).click();
  await getButton(page, 'Use my location').click();
  await getField(page, 'Search for a city').fill('Port');
  await getText(page, 'Porto').waitFor();
  await capture('home-weather-place');
  await getButton(page, 'Close').click({ position: { x: 20, y: 20 } });
  await getButton(page, 'Edit Home').click();
  for (const title of ['Needs you', 'Weather', 'Scheduled'])
    await getButton(page, `Remove ${title}`).click();
  await capture('home-edit');
  for (const title of ['Next meeting', 'Followed prices'])
    await getButton(page, `Remove ${title}`).click();
  await getButton(page, /^Followed prices The latest/).waitFor();

  await loadSampleData();
  await getText(page, 'Portland').waitFor();
  await capture('home-widgets');
  await getButton(page, 'Edit Home').click();
  await capture('home-edit-full');
  for (const title of ['Scheduled', 'Followed prices', 'Weather', 'Next meeting', 'Needs you']) {
    await getButton(page, new RegExp(`^${title}, `)).dispatchEvent('click');
  }
  await getButton(page, 'Done').click();
  await capture('home-other-sizes');
};
