import { PAYMENT_ORIGIN } from './createPaymentSite';
import { formatDollars, type Order } from './products';
import { renderShopLayout } from './renderShopLayout';

function renderField(name: string, label: string, attributes = ''): string {
  return `<label for="${name}">${label}</label><input id="${name}" name="${name}" required ${attributes}>`;
}

export function renderSignInPage(isCheckout: boolean): string {
  return renderShopLayout(
    'Sign in',
    `<h1>Sign in</h1><form method="post" action="/sign-in${isCheckout ? '?checkout' : ''}">
      ${renderField('username', 'Email or username')}${renderField('password', 'Password', 'type="password"')}
      <button>Sign in</button></form><p class="note">Demo site: any name and password work.</p>`,
  );
}

export function renderCheckoutPage({ description, totalMinor }: Order): string {
  return renderShopLayout(
    'Checkout',
    `<h1>${description}</h1><form method="post" action="/checkout/pay">
      ${renderField('name', 'Full name')}${renderField('email', 'Email', 'type="email"')}
      <iframe title="Card" src="${PAYMENT_ORIGIN}/card" style="width:100%;height:64px;margin-top:8px;border:0"></iframe>
      <div class="row"><b>Total</b> <b>${formatDollars(totalMinor)}</b></div>
      <button id="pay" disabled>Place order</button></form>
    <script>addEventListener('message', ({ origin, data }) => {
      if (origin === '${PAYMENT_ORIGIN}') pay.disabled = !data.isCardComplete;
    });</script>`,
  );
}

export function renderCodePage({ totalMinor }: Order): string {
  return renderShopLayout(
    'Check your phone',
    `<h1>Check your phone</h1><p>Your bank sent a code for this payment of ${formatDollars(totalMinor)}.</p>
    <form method="post" action="/checkout/code">
      ${renderField('code', 'Verification code', 'autocomplete="one-time-code" inputmode="numeric" placeholder="Any 6 digits"')}
      <button>Verify</button></form>`,
  );
}

export function renderOrderPage({ reference, description, totalMinor }: Order): string {
  return renderShopLayout(
    'Order confirmed',
    `<h1>Order confirmed</h1><p>${description}, ${formatDollars(totalMinor)}.</p>
    <p>Your order number is ${reference}.</p>
    <a class="button" href="/orders/${reference}/receipt">Download receipt</a>`,
  );
}

export function renderOrdersPage(orders: readonly Order[]): string {
  const rows = orders.map(
    ({ reference, description }) =>
      `<p class="row"><a href="/orders/${reference}">${reference}</a> ${description}</p>`,
  );
  return renderShopLayout(
    'Your orders',
    `<h1>Your orders</h1>${rows.join('') || '<p>You have no orders yet.</p>'}`,
  );
}
