import { z } from 'zod';
import type { Clock } from '../device/Clock';
import type { DeviceLocale } from '../device/DevicePlatform';
import type { AuditedFetch } from '../network/createAuditedFetch';
import { createExpiringCache } from '../network/createExpiringCache';
import { fetchJson } from '../network/fetchJson';
import { parseForecast } from './parseForecast';
import { citySchema, type Forecast, type WeatherClient } from './Weather';

const FORECAST_URL = 'https://api.open-meteo.com/v1/forecast';
const GEOCODING_URL = 'https://geocoding-api.open-meteo.com/v1/search';
const CACHE_LIFETIME_MS = 30 * 60_000;
const SAMPLE_FIELDS = 'temperature_2m,weather_code,is_day';

const citySearchSchema = z.object({
  results: z
    .array(
      citySchema
        .omit({ region: true })
        .extend({ admin1: z.string().optional(), country: z.string().optional() }),
    )
    .default([]),
});

export function createWeatherClient(dependencies: {
  auditedFetch: AuditedFetch;
  clock: Clock;
  locale: DeviceLocale;
}): WeatherClient {
  const { auditedFetch, clock, locale } = dependencies;
  const getCachedForecast = createExpiringCache<Forecast>(clock, CACHE_LIFETIME_MS);

  function requestJson(url: string, purpose: string, dataKind: string): Promise<unknown> {
    const fetch = auditedFetch({ recipientKind: 'service', purpose, dataKinds: [dataKind] });
    return fetchJson({ fetch, clock }, url);
  }

  return {
    getForecast({ latitude, longitude }) {
      const query = new URLSearchParams({
        latitude: latitude.toFixed(2),
        longitude: longitude.toFixed(2),
        current: SAMPLE_FIELDS,
        hourly: SAMPLE_FIELDS,
        daily: 'weather_code,temperature_2m_max,temperature_2m_min,precipitation_probability_max',
        forecast_hours: '24',
        temperature_unit: locale.temperatureUnit,
        timeformat: 'unixtime',
        timezone: 'auto',
      });
      const url = `${FORECAST_URL}?${query}`;
      return getCachedForecast(url, async () =>
        parseForecast(await requestJson(url, 'Get the weather', 'Approximate location')),
      );
    },
    async searchCities(name) {
      const language = locale.languageTag.replace(/-.*/, '');
      const query = new URLSearchParams({ name, count: '8', language });
      const response = await requestJson(`${GEOCODING_URL}?${query}`, 'Find a city', 'City name');
      return citySearchSchema.parse(response).results.map(({ admin1, country, ...city }) => ({
        ...city,
        region: [admin1, country].filter(Boolean).join(', '),
      }));
    },
  };
}
