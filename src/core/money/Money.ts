/** An amount in the minor units of an ISO 4217 currency: $19.99 is 1999 USD. */
export interface Money {
  amountMinor: number;
  currency: string;
}
