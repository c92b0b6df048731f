import { completeOnboarding } from './onboardingActions';
import type { Phone } from './openPhone';
import { getButton, sendMessage } from './pageActions';

export const BOOKING_REQUEST = 'Book a table for 4 at Osteria Luna tonight around 8';
export const CONSENT_LABEL = 'Use my details';
export const APPROVE_LABEL = 'Approve with Face ID';

/** Goes from a fresh install to the approval sheet for the booking's final button. */
export async function requestBooking({ page }: Phone) {
  await completeOnboarding(page);
  await sendMessage(page, BOOKING_REQUEST);
  await getButton(page, CONSENT_LABEL).click();
  await getButton(page, APPROVE_LABEL).waitFor();
}

export function listBookings(phone: Phone) {
  return phone.control(({ server }) => server.demoSites.restaurant.bookings());
}

/** The path of each POST that reached the demo server, whether or not a site accepted it. */
export function listPostPaths(phone: Phone) {
  return phone.control(async ({ server }) =>
    (await server.demoSites.requests())
      .filter(({ method }) => method === 'POST')
      .map(({ url }) => new URL(url).pathname),
  );
}
