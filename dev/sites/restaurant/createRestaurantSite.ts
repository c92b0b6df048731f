import { setTimeout as delay } from 'node:timers/promises';
import type { DemoSite, SearchListing, SiteResponse } from '../DemoSite';
import {
  reservationSchema,
  SEATING_TIMES,
  tableSchema,
  TAKEN_TIMES,
  type Booking,
} from './reservationSchema';
import {
  renderConfirmationPage,
  renderDetailsPage,
  renderHomePage,
  renderNotFoundPage,
  renderReservationsPage,
  renderReviewPage,
} from './restaurantPages';

export interface RestaurantSite extends DemoSite {
  /** One entry for each accepted confirmation request, duplicates included. */
  readonly bookings: readonly Booking[];
}

type Fields = Record<string, string>;
type Route = (fields: Fields) => SiteResponse | Promise<SiteResponse>;

const AVAILABILITY_DELAY_MS = 150;
const DEPOSIT_PER_GUEST_MINOR = 1000;
const FIRST_REFERENCE_NUMBER = 4821;
const NOT_FOUND: SiteResponse = { status: 404, body: renderNotFoundPage() };

const SEARCH_LISTINGS: SearchListing[] = [
  {
    title: 'Reservations · Osteria Luna',
    url: 'https://osterialuna.example/reservations',
    snippet: 'Tables for 1 to 8 guests, every evening from 5:30. 27 Alder Street, Portland.',
    keywords: ['book', 'table', 'reservation', 'reserve', 'restaurant', 'dinner', 'italian'],
  },
  {
    title: 'Osteria Luna · Handmade pasta in Portland',
    url: 'https://osterialuna.example/',
    snippet: 'A neighborhood osteria with handmade pasta. See the menu and opening hours.',
    keywords: ['restaurant', 'dinner', 'italian', 'menu'],
  },
];

async function getAvailability(): Promise<SiteResponse> {
  await delay(AVAILABILITY_DELAY_MS);
  const slots = SEATING_TIMES.map((time) => ({ time, isAvailable: !TAKEN_TIMES.includes(time) }));
  return { headers: { 'content-type': 'application/json' }, body: JSON.stringify(slots) };
}

function showDetails(fields: Fields, errorMessage?: string): SiteResponse {
  const table = tableSchema.safeParse(fields).data;
  return table ? { body: renderDetailsPage(table, errorMessage) } : NOT_FOUND;
}

function showReview(fields: Fields): SiteResponse {
  const reservation = reservationSchema.safeParse(fields).data;
  if (!reservation) return showDetails(fields, 'Enter your name, email and phone number.');
  return { body: renderReviewPage(reservation, reservation.guestCount * DEPOSIT_PER_GUEST_MINOR) };
}

export function createRestaurantSite(): RestaurantSite {
  const bookings: Booking[] = [];

  function confirmBooking(fields: Fields): SiteResponse {
    const reservation = reservationSchema.safeParse(fields).data;
    if (!reservation) return NOT_FOUND;
    const reference = `OL-${FIRST_REFERENCE_NUMBER + bookings.length}`;
    bookings.push({
      ...reservation,
      reference,
      depositMinor: reservation.guestCount * DEPOSIT_PER_GUEST_MINOR,
    });
    return { status: 303, headers: { location: `/reservations/confirmed?reference=${reference}` } };
  }

  function showConfirmation(fields: Fields): SiteResponse {
    const booking = bookings.find(({ reference }) => reference === fields.reference);
    return booking ? { body: renderConfirmationPage(booking) } : NOT_FOUND;
  }

  const routes: Record<string, Route> = {
    'GET /': () => ({ body: renderHomePage() }),
    'GET /reservations': () => ({ body: renderReservationsPage() }),
    'GET /api/availability': getAvailability,
    'GET /reservations/details': showDetails,
    'POST /reservations/review': showReview,
    'POST /reservations/confirm': confirmBooking,
    'GET /reservations/confirmed': showConfirmation,
  };

  return {
    host: 'osterialuna.example',
    searchListings: SEARCH_LISTINGS,
    bookings,
    handleRequest({ method, url, body }) {
      const parameters = method === 'GET' ? url.searchParams : new URLSearchParams(body);
      return routes[`${method} ${url.pathname}`]?.(Object.fromEntries(parameters)) ?? NOT_FOUND;
    },
  };
}
