import { Alert } from 'react-native';
import { createSystemUi } from './createSystemUi';

const DIALOG = { title: 'Delete chat?', confirmLabel: 'Delete' };

test.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation answered with %s to %s', async (label, expectedResult) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    buttons?.find((button) => button.text === label)?.onPress?.();
  });

  expect(await createSystemUi().showConfirmation(DIALOG)).toBe(expectedResult);
});

test('resolves a dismissed confirmation to false', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

  expect(await createSystemUi().showConfirmation(DIALOG)).toBe(false);
});
