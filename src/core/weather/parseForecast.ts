import { z } from 'zod';
import type { Forecast, WeatherCondition, WeatherSample } from './Weather';

const seriesSchema = z.array(z.number().nullable());
const timesSchema = z.array(z.number());
const responseSchema = z.object({
  timezone: z.string(),
  current: z.object({
    time: z.number(),
    temperature_2m: z.number(),
    weather_code: z.number(),
    is_day: z.number(),
  }),
  hourly: z.object({
    time: timesSchema,
    temperature_2m: seriesSchema,
    weather_code: seriesSchema,
    is_day: seriesSchema,
  }),
  daily: z.object({
    time: timesSchema,
    weather_code: seriesSchema,
    temperature_2m_max: seriesSchema,
    temperature_2m_min: seriesSchema,
    precipitation_probability_max: seriesSchema,
  }),
});

/** Each condition with the highest WMO code of its range. */
const CONDITION_RANGES: [number, WeatherCondition][] = [
  [1, 'clear'],
  [2, 'partly_cloudy'],
  [3, 'cloudy'],
  [48, 'fog'],
  [57, 'drizzle'],
  [67, 'rain'],
  [77, 'snow'],
  [82, 'rain'],
  [86, 'snow'],
];

function toCondition(weatherCode: number): WeatherCondition {
  return CONDITION_RANGES.find(([maxCode]) => weatherCode <= maxCode)?.[1] ?? 'thunderstorm';
}

function createSample(
  time: number,
  temperature: number,
  code: number,
  isDay: boolean,
): WeatherSample {
  return { at: time * 1000, temperature, condition: toCondition(code), isDay };
}

/** Converts Open-Meteo's parallel arrays. Hours and days with a missing value are omitted. */
export function parseForecast(response: unknown): Forecast {
  const { timezone, current, hourly, daily } = responseSchema.parse(response);
  return {
    timeZone: timezone,
    current: createSample(
      current.time,
      current.temperature_2m,
      current.weather_code,
      current.is_day === 1,
    ),
    hours: hourly.time.flatMap((time, index) => {
      const temperature = hourly.temperature_2m[index] ?? null;
      const code = hourly.weather_code[index] ?? null;
      if (temperature === null || code === null) return [];
      return createSample(time, temperature, code, hourly.is_day[index] === 1);
    }),
    days: daily.time.flatMap((time, index) => {
      const code = daily.weather_code[index] ?? null;
      const minTemperature = daily.temperature_2m_min[index] ?? null;
      const maxTemperature = daily.temperature_2m_max[index] ?? null;
      if (code === null || minTemperature === null || maxTemperature === null) return [];
      const precipitationPercent = daily.precipitation_probability_max[index] ?? null;
      return {
        startsAt: time * 1000,
        condition: toCondition(code),
        minTemperature,
        maxTemperature,
        precipitationPercent,
      };
    }),
  };
}
