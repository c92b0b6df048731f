import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createScreenServices, renderScreen } from '../../../test/support/renderScreen';
import { SUGGESTED_WIDGETS } from '../../core/home/widgetLayout';
import { widgetsSetting } from '../../core/home/widgetSettings';

async function findWeatherWidget() {
  const services = await createScreenServices();
  await services.settings.setSetting(widgetsSetting, [...SUGGESTED_WIDGETS]);
  await renderScreen(services, { name: 'HomeEdit' });
  return screen.findByLabelText('Weather, small, position 3 of 5');
}

test('moves a widget through a screen reader action', async () => {
  fireEvent(await findWeatherWidget(), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveEarlier' },
  });

  expect(await screen.findByLabelText('Weather, small, position 2 of 5')).toBeTruthy();
});

test('resizes a widget on a press', async () => {
  fireEvent.press(await findWeatherWidget());

  expect(await screen.findByLabelText('Weather, wide, position 3 of 5')).toBeTruthy();
});
