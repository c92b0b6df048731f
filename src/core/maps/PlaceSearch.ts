import type { Coordinates } from '../location/LocationProvider';

export interface Place extends Coordinates {
  name: string;
  address?: string | null;
  phone?: string | null;
  url?: string | null;
}

export interface PlaceSearch {
  /** Who receives the query and the position, in the user's words. */
  readonly serviceName: string;
  searchPlaces(query: string, center: Coordinates): Promise<Place[]>;
}
