import { DateTime } from 'luxon';
import { z } from 'zod';
import type { DeviceLocale } from '../device/DevicePlatform';
import { weatherPlaceSetting } from '../home/widgetSettings';
import { defineOperation, type Integration } from '../integrations/Integration';
import type { Coordinates, LocationProvider } from '../location/LocationProvider';
import type { SettingsService } from '../settings/SettingsService';
import { WEATHER_ATTRIBUTION, type Forecast, type WeatherClient } from './Weather';

const HOUR_STEP = 3;

interface Dependencies {
  weather: WeatherClient;
  location: LocationProvider;
  settings: SettingsService;
  locale: DeviceLocale;
}

async function resolvePlace(
  { weather, location, settings }: Dependencies,
  query: string | undefined,
): Promise<Coordinates & { name: string }> {
  if (query) {
    // The geocoder matches a bare name, so a region after a comma selects among its results.
    const [name = query, region = ''] = query.split(',').map((part) => part.trim());
    const cities = await weather.searchCities(name);
    const city =
      cities.find((match) => match.region.toLowerCase().includes(region.toLowerCase())) ??
      cities[0];
    if (!city) throw new Error(`No city matches ${JSON.stringify(query)}`);
    return { ...city, name: `${city.name}, ${city.region}` };
  }
  const place = await settings.getSetting(weatherPlaceSetting);
  if (place.kind === 'city') return place.city;
  return { ...(await location.getCurrentCoordinates()), name: 'Current location' };
}

function formatForecast({ timeZone, current, hours, days }: Forecast, unit: string): string[] {
  const formatTime = (timestamp: number, format: string): string =>
    DateTime.fromMillis(timestamp, { zone: timeZone, locale: 'en-US' }).toFormat(format);
  const formatDegrees = (temperature: number): string => `${Math.round(temperature)}${unit}`;
  return [
    `Now ${formatDegrees(current.temperature)} ${current.condition}`,
    ...hours
      .filter((_, index) => index % HOUR_STEP === 0)
      .map(
        ({ at, temperature, condition }) =>
          `${formatTime(at, 'ccc HH:mm')} ${formatDegrees(temperature)} ${condition}`,
      ),
    ...days.map(
      (day) =>
        `${formatTime(day.startsAt, 'ccc yyyy-MM-dd')} ${formatDegrees(day.minTemperature)} to ${formatDegrees(day.maxTemperature)} ${day.condition}` +
        (day.precipitationPercent === null ? '' : `, ${day.precipitationPercent}% precipitation`),
    ),
  ];
}

export function createWeatherIntegration(dependencies: Dependencies): Integration {
  const unit = dependencies.locale.temperatureUnit === 'celsius' ? '°C' : '°F';
  return {
    name: 'weather',
    toolName: 'use_weather',
    usageNote: 'Covers 7 days.',
    sharedData: 'the forecasts that the assistant looks up',
    operations: {
      forecast: defineOperation(z.object({ city: z.string().max(100).optional() }), ({ city }) => ({
        title: city ? `Checked the weather in ${city}` : 'Checked the weather',
        activeTitle: 'Checking the weather',
        async execute() {
          const place = await resolvePlace(dependencies, city);
          const forecast = await dependencies.weather.getForecast(place);
          const credit = `Weather data by ${WEATHER_ATTRIBUTION.name}`;
          const lines = [
            place.name,
            ...formatForecast(forecast, unit),
            `${credit} ${WEATHER_ATTRIBUTION.url}`,
          ];
          return { text: lines.join('\n'), summary: credit };
        },
      })),
    },
  };
}
