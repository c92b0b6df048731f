export interface SiteRequest {
  method: string;
  url: URL;
  headers: Record<string, string | string[] | undefined>;
  body: string;
}

export interface SiteResponse {
  /** 200 by default. */
  status?: number;
  /** `content-type` is HTML by default. */
  headers?: Record<string, string | string[]>;
  body?: string | Uint8Array;
}

export interface SearchListing {
  title: string;
  url: string;
  snippet: string;
  /** Lowercase query words that match in addition to the words of `title`. */
  keywords: string[];
}

export interface DemoSite {
  readonly host: string;
  /** The site's entries in the demo search engine. */
  readonly searchListings?: readonly SearchListing[];
  handleRequest(request: SiteRequest): SiteResponse | Promise<SiteResponse>;
}
