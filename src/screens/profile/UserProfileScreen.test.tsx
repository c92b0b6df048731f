import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createScreenServices, renderScreen } from '../../../test/support/renderScreen';
import { userProfileSetting } from '../../core/profile/UserProfile';
import type { Services } from '../../core/services/Services';

async function submitEmail(email: string): Promise<Services> {
  const services = await createScreenServices();
  await renderScreen(services, { name: 'UserProfile' });
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return services;
}

test.each(['sam@', 'sam@example'])('shows an inline error for the email %s', async (email) => {
  await submitEmail(email);

  expect(await screen.findByText('Enter an email like sam@example.com')).toBeTruthy();
});

test('stores a valid email without surrounding whitespace', async () => {
  const { settings } = await submitEmail(' sam@example.com ');

  await waitFor(async () => {
    expect((await settings.getSetting(userProfileSetting)).email).toBe('sam@example.com');
  });
});
