import {
  getButton,
  getField,
  getText,
  openTab,
  sendMessage,
} from '../../../test/acceptance/support/pageActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

export const runFlow: ScreenshotFlow = async ({ page, control, loadSampleData }, capture) => {
  const goBack = (): Promise<void> => getButton(page, 'Back').last().click();
  await loadSampleData();
  await openTab(page, 'Tasks');
  await capture('tasks-list');
  for (const [name, title] of Object.entries({
    described: /^Campsite/,
    failed: /^Hiking/,
    price: /^Trail/,
  })) {
    await getButton(page, title).last().click();
    await getText(page, 'History').waitFor();
    await capture(`task-${name}`);
    if (name !== 'price') await goBack();
  }
  await getButton(page, 'Edit task').click();
  await getButton(page, /^Time/).click();
  await getText(page, 'Notify me').scrollIntoViewIfNeeded();
  await capture('task-edit');
  await goBack();
  await control(({ server }) => server.demoSites.shop.setPrice(3900));
  await getButton(page, 'Buy it for me').click();
  await getText(page, /Sign in yourself|Which size/)
    .first()
    .waitFor();
  await capture('task-buy');
  await goBack();
  await goBack();

  await getButton(page, 'New task').click();
  await getButton(page, 'Save and check now').click();
  await capture('task-form-errors');
  await control(({ platform }) => platform.notificationCenter.status$.next('denied'));
  await getField(page, 'Instruction').fill('Watch the camp shoes');
  await getField(page, 'Link').fill('ridgeline.example/products/camp-shoes');
  await getButton(page, 'Save and check now').click();
  await getText(page, 'Now $24.00').first().waitFor();
  await capture('task-first-check');
  await goBack();

  await openTab(page, 'Home');
  await sendMessage(page, 'Tell me when the campsite has a free weekend');
  await getButton(page, 'Start checking').waitFor();
  await capture('task-consent');
  await getButton(page, 'Start checking').click();
  await getText(page, 'Nothing free yet').waitFor();
  await capture('task-created');
};
