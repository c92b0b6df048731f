const CITIES = [
  {
    name: 'Portland',
    admin1: 'Oregon',
    country: 'United States',
    latitude: 45.52,
    longitude: -122.68,
  },
  { name: 'Porto', admin1: 'Porto', country: 'Portugal', latitude: 41.15, longitude: -8.61 },
  { name: 'Lisbon', admin1: 'Lisbon', country: 'Portugal', latitude: 38.72, longitude: -9.13 },
  {
    name: 'London',
    admin1: 'England',
    country: 'United Kingdom',
    latitude: 51.51,
    longitude: -0.13,
  },
  {
    name: 'New York',
    admin1: 'New York',
    country: 'United States',
    latitude: 40.71,
    longitude: -74.01,
  },
];
const HOURLY_CODES = [2, 2, 2, 3, 3, 61, 61, 63, 61, 3, 2, 1];
const DAILY_CODES = [61, 3, 2, 63, 1, 0, 2];
const HOURLY_CELSIUS = [12, 13, 13, 14, 13, 12, 11, 10, 10, 9, 9, 8];

function createForecast(unit: string | null, now: number): object {
  const convertTemperature = (celsius: number): number =>
    unit === 'fahrenheit' ? celsius * 1.8 + 32 : celsius;
  const hourStart = Math.floor(now / 3_600_000) * 3600;
  return {
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    current: {
      time: hourStart,
      temperature_2m: convertTemperature(12),
      weather_code: 2,
      is_day: 1,
    },
    hourly: {
      time: HOURLY_CODES.map((_code, index) => hourStart + index * 3600),
      temperature_2m: HOURLY_CELSIUS.map(convertTemperature),
      weather_code: HOURLY_CODES,
      is_day: HOURLY_CODES.map(() => 1),
    },
    daily: {
      time: DAILY_CODES.map((_code, index) => hourStart + index * 86_400),
      weather_code: DAILY_CODES,
      temperature_2m_max: DAILY_CODES.map(() => convertTemperature(14)),
      temperature_2m_min: DAILY_CODES.map(() => convertTemperature(8)),
      precipitation_probability_max: DAILY_CODES.map((code) => (code >= 61 ? 70 : 10)),
    },
  };
}

/** Answers Open-Meteo's two endpoints, and passes every other request to `nextFetch`. */
export function withFakeWeather(nextFetch: typeof fetch, getNow: () => number): typeof fetch {
  return async (input, init) => {
    const { hostname, searchParams } = new URL(input instanceof Request ? input.url : input);
    if (hostname === 'api.open-meteo.com')
      return Response.json(createForecast(searchParams.get('temperature_unit'), getNow()));
    if (hostname !== 'geocoding-api.open-meteo.com') return nextFetch(input, init);
    const query = searchParams.get('name')?.toLowerCase() ?? '';
    const results = CITIES.filter(({ name }) => name.toLowerCase().startsWith(query));
    return Response.json(results.length > 0 ? { results } : {});
  };
}
