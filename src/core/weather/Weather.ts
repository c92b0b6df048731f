import { z } from 'zod';
import type { Coordinates } from '../location/LocationProvider';

export const WEATHER_ATTRIBUTION = { name: 'Open-Meteo', url: 'https://open-meteo.com/' };

export const citySchema = z.object({
  name: z.string(),
  /** Such as "Oregon, United States". */
  region: z.string(),
  latitude: z.number(),
  longitude: z.number(),
});

export type City = z.infer<typeof citySchema>;

export type WeatherCondition =
  'clear' | 'partly_cloudy' | 'cloudy' | 'fog' | 'drizzle' | 'rain' | 'snow' | 'thunderstorm';

export interface WeatherSample {
  at: number;
  /** In the device's temperature unit. */
  temperature: number;
  condition: WeatherCondition;
  isDay: boolean;
}

export interface DailyForecast {
  startsAt: number;
  condition: WeatherCondition;
  minTemperature: number;
  maxTemperature: number;
  precipitationPercent: number | null;
}

export interface Forecast {
  /** The IANA zone of the forecast's location. */
  timeZone: string;
  current: WeatherSample;
  hours: WeatherSample[];
  days: DailyForecast[];
}

export interface WeatherClient {
  /** Sends the coordinates rounded to two decimals, and caches the answer for 30 minutes. */
  getForecast(coordinates: Coordinates): Promise<Forecast>;
  searchCities(query: string): Promise<City[]>;
}
