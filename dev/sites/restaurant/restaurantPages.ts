import { DateTime } from 'luxon';
import { escapeHtml } from '../escapeHtml';
import { renderRestaurantLayout } from './renderRestaurantLayout';
import { MAX_GUEST_COUNT, type Booking, type Reservation, type Table } from './reservationSchema';

const BOOKABLE_DAY_COUNT = 14;

const AVAILABILITY_SCRIPT = `
  const form = document.querySelector('form');
  const times = document.querySelector('.times');
  let latestRequestId = 0;
  async function loadAvailability() {
    const requestId = ++latestRequestId;
    const query = new URLSearchParams(new FormData(form));
    times.setAttribute('aria-busy', 'true');
    times.textContent = 'Finding tables…';
    const slots = await (await fetch('/api/availability?' + query)).json();
    if (requestId !== latestRequestId) return;
    times.removeAttribute('aria-busy');
    times.replaceChildren(...slots.map(({ time, isAvailable }) => {
      const button = document.createElement('button');
      Object.assign(button, { type: 'button', textContent: time, disabled: !isAvailable });
      button.onclick = () => location.assign('/reservations/details?' + query + '&time=' + encodeURIComponent(time));
      return button;
    }));
  }
  form.addEventListener('change', loadAvailability);
  loadAvailability();`;

function formatGuestCount(guestCount: number): string {
  return guestCount === 1 ? '1 guest' : `${guestCount} guests`;
}

function formatDate(date: DateTime): string {
  return date.toFormat('cccc d LLLL', { locale: 'en-US' });
}

function formatTable({ date, time, guestCount }: Table): string {
  return `${formatDate(DateTime.fromISO(date))} · ${time} · ${formatGuestCount(guestCount)}`;
}

function formatDeposit(depositMinor: number): string {
  return `$${(depositMinor / 100).toFixed(2)}`;
}

function renderHiddenFields(values: Table | Reservation): string {
  return Object.entries(values)
    .map(
      ([name, value]) =>
        `<input type="hidden" name="${name}" value="${escapeHtml(String(value))}">`,
    )
    .join('');
}

function renderContactDetails({ name, email, phone }: Reservation): string {
  return `<dl><dt>Name</dt><dd>${escapeHtml(name)}</dd><dt>Email</dt><dd>${escapeHtml(email)}</dd>
    <dt>Phone</dt><dd>${escapeHtml(phone)}</dd></dl>`;
}

export function renderHomePage(): string {
  return renderRestaurantLayout(
    'Handmade pasta in Portland',
    `
    <svg viewBox="0 0 360 130" aria-hidden="true"><path d="M0 0h360v130H0z" fill="#2c1a24"/>
      <circle cx="272" cy="48" r="26" fill="#f6dfae"/><circle cx="284" cy="41" r="23" fill="#2c1a24"/>
      <path d="M0 104q80-50 170-10t190-8v44H0z" fill="#7a2e1d"/><path d="M0 122q130-34 360-6v14H0z" fill="#a8502f"/></svg>
    <h1 class="display">Handmade pasta, by moonlight</h1>
    <p>A neighborhood osteria at 27 Alder Street, Portland. Open every evening from 5:30.</p>
    <a class="button" href="/reservations">Reservations</a>
    <h2>On the menu</h2>
    <dl><dt>Burrata, roast pear</dt><dd>$16</dd><dt>Tagliatelle al ragù</dt><dd>$24</dd><dt>Tiramisù</dt><dd>$11</dd></dl>`,
  );
}

export function renderReservationsPage(): string {
  const guestOptions = Array.from({ length: MAX_GUEST_COUNT }, (_, index) => {
    const guestCount = index + 1;
    return `<option value="${guestCount}"${guestCount === 2 ? ' selected' : ''}>${formatGuestCount(guestCount)}</option>`;
  });
  const dateOptions = Array.from({ length: BOOKABLE_DAY_COUNT }, (_, dayOffset) => {
    const date = DateTime.now().plus({ days: dayOffset });
    return `<option value="${date.toISODate()}">${['Today', 'Tomorrow'][dayOffset] ?? formatDate(date)}</option>`;
  });
  return renderRestaurantLayout(
    'Reservations',
    `
    <h1>Reservations</h1>
    <form class="columns" aria-label="Find a table">
      <div><label for="guests">Party size</label><select id="guests" name="guestCount">${guestOptions.join('')}</select></div>
      <div><label for="date">Date</label><select id="date" name="date">${dateOptions.join('')}</select></div>
    </form>
    <h2>Available times</h2><div class="times" aria-live="polite"></div>
    <p class="note">For more than ${MAX_GUEST_COUNT} guests, call us on 555 0188.</p>
    <script>${AVAILABILITY_SCRIPT}</script>`,
  );
}

export function renderDetailsPage(table: Table, errorMessage?: string): string {
  return renderRestaurantLayout(
    'Your details',
    `
    <h1>${formatTable(table)}</h1>
    ${errorMessage ? `<p class="error" role="alert">${errorMessage}</p>` : ''}
    <form method="post" action="/reservations/review">${renderHiddenFields(table)}
      <label for="name">Full name</label><input id="name" name="name" autocomplete="name" required>
      <label for="email">Email</label><input id="email" name="email" type="email" autocomplete="email" required>
      <label for="phone">Phone</label><input id="phone" name="phone" type="tel" autocomplete="tel" required>
      <button>Continue to review</button>
    </form>`,
  );
}

export function renderReviewPage(reservation: Reservation, depositMinor: number): string {
  return renderRestaurantLayout(
    'Review your booking',
    `
    <form method="post" action="/reservations/confirm">${renderHiddenFields(reservation)}
      <h1>${formatTable(reservation)}</h1>
      <p>Deposit ${formatDeposit(depositMinor)}, refundable until noon</p>
      <button>Confirm booking</button>
      ${renderContactDetails(reservation)}
    </form>`,
  );
}

export function renderConfirmationPage(booking: Booking): string {
  return renderRestaurantLayout(
    'Booking confirmed',
    `
    <h1 class="display">Booking confirmed</h1>
    <p><strong>${formatTable(booking)}</strong></p>
    <p>Your reference is <strong>${booking.reference}</strong>.</p>
    <p>Deposit paid: ${formatDeposit(booking.depositMinor)}</p>
    <p class="note">We hold your table for 15 minutes. See you at 27 Alder Street.</p>`,
  );
}

export function renderNotFoundPage(): string {
  return renderRestaurantLayout(
    'Not available',
    `
    <h1>That page or table is not available</h1><a class="button" href="/reservations">Reservations</a>`,
  );
}
