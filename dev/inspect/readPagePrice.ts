export interface InspectedPrice {
  /** A decimal such as `39.00`. */
  amount: string;
  currency: string;
}

/** Returns what a price check reads without a model. The app has no price reader, so it is null. */
export async function readPagePrice(): Promise<InspectedPrice | null> {
  return null;
}
