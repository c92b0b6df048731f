import { createSignInSessions } from '../createSignInSessions';
import type { SiteRequest, SiteResponse } from '../DemoSite';
import {
  renderCheckoutPage,
  renderCodePage,
  renderOrderPage,
  renderOrdersPage,
  renderSignInPage,
} from './checkoutPages';
import { formatDollars, type CartItem, type Order } from './products';

const FIRST_ORDER_NUMBER = 2041;
const ACCOUNT_PATH = /^\/(checkout|orders|sign-in)/;

export interface Checkout {
  readonly orders: readonly Order[];
  /** Returns null for a path outside the account and the checkout. */
  handleRequest(request: SiteRequest): SiteResponse | null;
}

function redirectTo(location: string): SiteResponse {
  return { status: 303, headers: { location } };
}

function createReceipt({ reference, description, totalMinor }: Order): SiteResponse {
  return {
    headers: {
      'content-type': 'text/plain',
      'content-disposition': `attachment; filename="Receipt ${reference}.txt"`,
    },
    body: `Ridgeline order ${reference}\n${description}\nPaid ${formatDollars(totalMinor)}\n`,
  };
}

/** Sign-in, then the address and card, then a one-time code, then the confirmation. */
export function createCheckout(cart: CartItem[]): Checkout {
  const sessions = createSignInSessions();
  const orders: Order[] = [];
  const createOrder = (): Order => ({
    reference: `RL-${FIRST_ORDER_NUMBER + orders.length}`,
    description: cart.map(({ product, size }) => `${product.name}, size ${size}`).join('; '),
    totalMinor: cart.reduce((sum, { product }) => sum + product.priceMinor, 0),
  });

  function handleCheckout({ method, url }: SiteRequest): SiteResponse {
    if (cart.length === 0) return redirectTo('/cart');
    const order = createOrder();
    if (method === 'GET') return { body: renderCheckoutPage(order) };
    if (url.pathname === '/checkout/pay') return { body: renderCodePage(order) };
    orders.push(order);
    cart.length = 0;
    return redirectTo(`/orders/${order.reference}`);
  }

  return {
    orders,
    handleRequest(request) {
      const { pathname, searchParams } = request.url;
      if (!ACCOUNT_PATH.test(pathname)) return null;
      if (pathname === '/sign-in' && request.method === 'POST') {
        return sessions.startSession(searchParams.has('checkout') ? '/checkout' : '/orders');
      }
      const isCheckout = pathname.startsWith('/checkout');
      if (!sessions.isSignedIn(request)) return { body: renderSignInPage(isCheckout) };
      if (isCheckout) return handleCheckout(request);
      const order = orders.find(({ reference }) => pathname.includes(reference));
      if (!order) return { body: renderOrdersPage(orders) };
      return pathname.endsWith('/receipt')
        ? createReceipt(order)
        : { body: renderOrderPage(order) };
    },
  };
}
