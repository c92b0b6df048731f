import type { Coordinates } from '../location/LocationProvider';

export interface TravelRequest {
  origin: Coordinates;
  destination: Coordinates;
  mode: 'driving' | 'walking';
}

export interface TravelTimeEstimator {
  /** Who receives the two positions, in the user's words. */
  readonly serviceName: string;
  /** Rejects when there is no route or no connection. */
  estimateDurationMs(request: TravelRequest): Promise<number>;
}
