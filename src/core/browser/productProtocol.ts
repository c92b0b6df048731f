/** One visible amount, with the evidence for and against its being the product's price. */
export interface PriceCandidate {
  numberText: string;
  /** The currency symbol or code beside the number. Empty when there is none. */
  marker: string;
  /** The text around the amount, up to the neighbouring amounts. */
  textBefore: string;
  textAfter: string;
  /** The classes, ids and item properties of the element and its nearest ancestors. */
  nearNames: string;
  /** The same for the remaining ancestors, with their tag names. */
  farNames: string;
  /** Relative to the body's font size. */
  fontScale: number;
  isStruck: boolean;
  /** True inside a link to another page, or inside one of several cards that link elsewhere. */
  isInListing: boolean;
  /** Visible characters from the product's heading; negative before it. Null without a heading. */
  headingDistance: number | null;
  /** Identifies the element on later visits. It is compared, never executed. */
  locator: string;
}

/** An offer from JSON-LD, microdata or Open Graph. */
export interface StructuredOffer {
  price: string;
  currency: string;
  availability: string;
  name: string;
}

export interface VariantOption {
  label: string;
  isSelected: boolean;
  isAvailable: boolean;
}

export interface ProductFacts {
  url: string;
  productName: string;
  candidates: PriceCandidate[];
  offers: StructuredOffer[];
  variants: VariantOption[];
  /** What the visible text and buttons near the heading say. Null when they say nothing. */
  isVisiblyInStock: boolean | null;
  obstacle: 'bot_check' | 'sign_in_required' | null;
}

export interface ProductCommands {
  /** `markerPattern` is the source of a regular expression that matches currency markers. */
  readProduct: { input: { markerPattern: string }; output: ProductFacts };
}
