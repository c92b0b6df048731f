import type { DemoSite, SiteResponse } from '../DemoSite';
import { createCheckout } from './createCheckout';
import { createProducts, SHOP_HOST, type CartItem, type Order } from './products';
import { renderShopLayout } from './renderShopLayout';
import { renderCartPage, renderCataloguePage, renderProductPage } from './shopPages';

export interface ShopSite extends DemoSite {
  readonly cart: readonly CartItem[];
  readonly orders: readonly Order[];
  /** Changes the price of the trail runners. */
  setPrice(priceMinor: number): void;
  /** Replaces the sold-out sizes of the trail runners. */
  setSoldOutSizes(sizes: string[]): void;
}

export function createShopSite(): ShopSite {
  const products = createProducts();
  const [trailRunners] = products;
  const cart: CartItem[] = [];
  const checkout = createCheckout(cart);

  function addToCart(fields: URLSearchParams): SiteResponse {
    const product = products.find(({ slug }) => slug === fields.get('product'));
    const size = fields.get('size') ?? '';
    if (!product?.sizes.includes(size) || product.soldOutSizes.includes(size)) {
      return {
        status: 409,
        body: renderShopLayout('Not available', '<h1>That size isn’t available</h1>'),
      };
    }
    // The demo has one cart for all visitors, so it keeps only the latest item.
    cart.splice(0, cart.length, { product, size });
    return { status: 303, headers: { location: '/cart' } };
  }

  return {
    host: SHOP_HOST,
    cart,
    orders: checkout.orders,
    searchListings: products.map(({ slug, name, description }) => ({
      title: `${name} · Ridgeline`,
      url: `https://${SHOP_HOST}/products/${slug}`,
      snippet: description,
      keywords: ['shoes', 'shop', 'price'],
    })),
    setPrice: (priceMinor) => void (trailRunners.priceMinor = priceMinor),
    setSoldOutSizes: (sizes) => void (trailRunners.soldOutSizes = sizes),
    handleRequest(request) {
      const checkoutResponse = checkout.handleRequest(request);
      if (checkoutResponse) return checkoutResponse;
      const { method, body } = request;
      const { pathname } = request.url;
      if (method === 'POST' && pathname === '/cart/add')
        return addToCart(new URLSearchParams(body));
      if (pathname === '/') return { body: renderCataloguePage(products) };
      if (pathname === '/cart') return { body: renderCartPage(cart) };
      const product = products.find(({ slug }) => pathname === `/products/${slug}`);
      if (!product)
        return { status: 404, body: renderShopLayout('Not found', '<h1>Page not found</h1>') };
      return {
        body: renderProductPage(
          product,
          products.filter((other) => other !== product),
        ),
      };
    },
  };
}
