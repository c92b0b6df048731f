import { fireEvent, screen } from '@testing-library/react-native';
import { createScreenServices, renderScreen } from '../../../test/support/renderScreen';

test('links to system settings when access is denied', async () => {
  const services = await createScreenServices();
  services.platform.contacts.status$.next('denied');
  const openSettings = jest.spyOn(services.platform.systemUi, 'openSystemSettings');
  await renderScreen(services, { name: 'Integrations' });

  fireEvent.press(await screen.findByRole('button', { name: 'Allow Contacts in system settings' }));

  expect(openSettings).toHaveBeenCalled();
});

test('has no toggle for a service that the phone lacks', async () => {
  await renderScreen(await createScreenServices({ smartHome: null }), { name: 'Integrations' });

  await screen.findByText('Not available on this phone');

  expect(screen.queryByRole('switch', { name: 'Home' })).toBeNull();
});
