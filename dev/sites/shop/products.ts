export interface Product {
  slug: string;
  name: string;
  description: string;
  color: string;
  listPriceMinor: number;
  priceMinor: number;
  sizes: string[];
  soldOutSizes: string[];
}

export interface CartItem {
  product: Product;
  size: string;
}

export interface Order {
  reference: string;
  description: string;
  totalMinor: number;
}

export const SHOP_HOST = 'ridgeline.example';
export const TRAIL_RUNNERS_URL = `https://${SHOP_HOST}/products/trail-runners`;

const SIZES = ['8', '9', '9.5', '10', '11'];

/** The first product is the one whose price and stock the panel changes. */
export function createProducts(): [Product, ...Product[]] {
  const createProduct = (
    slug: string,
    name: string,
    priceMinor: number,
    color: string,
    description: string,
  ): Product => ({
    slug,
    name,
    description,
    color,
    priceMinor,
    listPriceMinor: priceMinor,
    sizes: SIZES,
    soldOutSizes: ['11'],
  });
  return [
    createProduct(
      'trail-runners',
      'Trail runners',
      4500,
      '#2f6f5e',
      'Light, grippy and quick to dry, with a rock plate for rough ground.',
    ),
    createProduct(
      'hiking-boots',
      'Hiking boots',
      12900,
      '#8a5a34',
      'Waterproof leather with ankle support for long days under a pack.',
    ),
    createProduct(
      'camp-shoes',
      'Camp shoes',
      2400,
      '#c9792b',
      'Soft slip-ons that weigh almost nothing.',
    ),
  ];
}

export function formatDollars(amountMinor: number): string {
  return `$${(amountMinor / 100).toFixed(2)}`;
}
