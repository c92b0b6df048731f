import type { Permission } from '../integrations/Permission';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationProvider extends Permission {
  /** Rejects when the phone cannot determine its position. */
  getCurrentCoordinates(): Promise<Coordinates>;
  /** Uses the system geocoder. Returns null when it does not know `address`. */
  geocodeAddress(address: string): Promise<Coordinates | null>;
  findCityName(coordinates: Coordinates): Promise<string | null>;
}
