import { CONSENT_LABEL } from '../../../test/acceptance/support/bookingActions';
import { getButton, getText, openTab } from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async ({ page, control, loadSampleData }, capture) => {
  const goBack = (): Promise<void> => getButton(page, 'Back').last().click();
  await loadSampleData();
  await openTab(page, 'Tasks');
  await getButton(page, 'Run checks on time').click();
  await getButton(page, 'Open Shortcuts').waitFor();
  await capture('task-timing');

  await control(({ platform }) => {
    platform.incomingUrl$.next('aitaskagent://open?kind=home');
    const uri = URL.createObjectURL(new Blob(['Item,Cost\nTent,120\n']));
    const files = [
      { uri, name: 'Camping.csv' },
      { uri: URL.createObjectURL(new Blob(['0'])), name: 'Clip.mov' },
    ];
    platform.shareInbox.shareContent({ texts: ['https://ridgeline.example'], files });
  });
  await getText(page, /^Couldn’t attach Clip/).waitFor();
  await capture('share-draft');
  await goBack();

  await control(({ platform }) =>
    platform.appIntents.performIntent({
      kind: 'ask',
      text: 'Book a table for 4 at Osteria Luna tonight around 8',
    }),
  );
  await getButton(page, CONSENT_LABEL).waitFor();
  await goBack();
  await capture('home-run-waiting');
  await openTab(page, 'Tasks');
  await capture('job-bar-waiting');
  await getButton(page, /^Current job/).click();
  await control((preview) => preview.networkCondition$.next('stalled'));
  await getButton(page, CONSENT_LABEL).click();
  await goBack();
  await capture('job-bar-working');
};
