import { formatDollars, type CartItem, type Product } from './products';
import { renderShopLayout } from './renderShopLayout';

function renderPicture({ name, color }: Product): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 150"><path d="M52 108c-4-24 0-46 8-66 14 12 34 14 48-6 28 26 58 40 112 48 30 4 46 12 48 24z" fill="${color}"/><path d="M48 106h222c4 12-6 18-22 18H62c-12 0-16-8-14-18z" fill="#fff" stroke="#c3ccc7"/><path d="m126 54-10 14m28-4-9 14m27-6-8 13" stroke="#fff" stroke-width="4" stroke-linecap="round"/></svg>`;
  return `<img alt="${name}" src="data:image/svg+xml,${encodeURIComponent(svg)}">`;
}

function renderCards(products: Product[]): string {
  const cards = products.map(
    (product) =>
      `<a class="card" href="/products/${product.slug}">${renderPicture(product)}<span>${product.name}</span><span>${formatDollars(product.priceMinor)}</span></a>`,
  );
  return `<div class="cards">${cards.join('')}</div>`;
}

export function renderCataloguePage(products: Product[]): string {
  return renderShopLayout(
    'Footwear',
    `<h1>Footwear</h1><p class="note">Made for wet rock and long climbs.</p>${renderCards(products)}`,
  );
}

/** The markup keeps the list price during a sale, as many real shops' markup does. */
export function renderProductPage(product: Product, otherProducts: Product[]): string {
  const { slug, name, description, priceMinor, listPriceMinor, sizes, soldOutSizes } = product;
  const markup = {
    '@context': 'https://schema.org',
    '@type': 'Product',
    name,
    offers: { '@type': 'Offer', price: listPriceMinor / 100, priceCurrency: 'USD' },
  };
  const options = sizes.map((size) =>
    soldOutSizes.includes(size)
      ? `<option disabled>${size} – Sold out</option>`
      : `<option>${size}</option>`,
  );
  const isSoldOut = sizes.every((size) => soldOutSizes.includes(size));
  return renderShopLayout(
    name,
    `<script type="application/ld+json">${JSON.stringify(markup)}</script>${renderPicture(product)}
    <h1>${name}</h1>
    <p class="price">${formatDollars(priceMinor)} ${priceMinor < listPriceMinor ? `<del>${formatDollars(listPriceMinor)}</del>` : ''}</p>
    <p class="note">or 4 payments of ${formatDollars(priceMinor / 4)}</p>
    <form method="post" action="/cart/add"><input type="hidden" name="product" value="${slug}">
      <label for="size">Size</label><select id="size" name="size" required><option value="">Choose a size</option>${options.join('')}</select>
      ${isSoldOut ? '<button disabled>Sold out</button>' : '<button>Add to cart</button>'}
    </form>
    <p>${description}</p><h2>You may also like</h2>${renderCards(otherProducts)}`,
  );
}

export function renderCartPage(items: readonly CartItem[]): string {
  if (items.length === 0)
    return renderShopLayout(
      'Your cart',
      '<h1>Your cart</h1><p>It’s empty.</p><a class="button" href="/">Browse footwear</a>',
    );
  const rows = items.map(
    ({ product, size }) =>
      `<div class="row"><span>${product.name}, size ${size}</span><span>${formatDollars(product.priceMinor)}</span></div>`,
  );
  const totalMinor = items.reduce((sum, { product }) => sum + product.priceMinor, 0);
  return renderShopLayout(
    'Your cart',
    `<h1>Your cart</h1>${rows.join('')}<div class="row"><b>Total</b><b>${formatDollars(totalMinor)}</b></div><a class="button" href="/checkout">Go to checkout</a>`,
  );
}
