import { z } from 'zod';
import type { AuditLog } from '../audit/AuditLog';
import type { DevicePlatform } from '../device/DevicePlatform';
import { formatResultLines } from '../integrations/formatResultLines';
import { defineOperation, type Integration } from '../integrations/Integration';
import type { LocationProvider } from '../location/LocationProvider';
import type { Place, PlaceSearch } from './PlaceSearch';
import type { TravelTimeEstimator } from './TravelTimeEstimator';

const MAX_PLACE_COUNT = 8;

const placeSchema = z.object({ place: z.string().max(200) });
const tripSchema = placeSchema.extend({ walk: z.boolean().optional() });
const routeSchema = tripSchema.extend({ from: z.string().max(200).optional() });

interface Dependencies extends Pick<DevicePlatform, 'operatingSystem' | 'systemUi'> {
  location: LocationProvider;
  placeSearch: PlaceSearch | null;
  travelTime: TravelTimeEstimator;
  auditLog: AuditLog;
}

/** Without a place search, the system geocoder finds one address or landmark. */
async function findPlaces(
  { location, placeSearch, auditLog }: Dependencies,
  query: string,
): Promise<Place[]> {
  await auditLog.recordEvent({
    recipientKind: 'service',
    recipient: placeSearch?.serviceName ?? 'Your phone’s address lookup',
    purpose: 'Find a place',
    dataKinds: placeSearch ? ['Place name', 'Your location'] : ['Place name'],
  });
  if (placeSearch) return placeSearch.searchPlaces(query, await location.getCurrentCoordinates());
  const coordinates = await location.geocodeAddress(query);
  if (!coordinates) return [];
  return [{ ...coordinates, name: query, address: await location.findCityName(coordinates) }];
}

async function getBestPlace(dependencies: Dependencies, query: string): Promise<Place> {
  const [place] = await findPlaces(dependencies, query);
  if (!place) throw new Error(`No place matches ${JSON.stringify(query)}. Try a full address.`);
  return place;
}

async function describeTravelTime(
  dependencies: Dependencies,
  { place, from, walk }: z.infer<typeof routeSchema>,
): Promise<string> {
  const { location, travelTime } = dependencies;
  const destination = await getBestPlace(dependencies, place);
  const origin = await (from ? getBestPlace(dependencies, from) : location.getCurrentCoordinates());
  const mode = walk ? 'walking' : 'driving';
  const minuteCount = Math.ceil(
    (await travelTime.estimateDurationMs({ origin, destination, mode })) / 60_000,
  );
  const destinationText = [destination.name, destination.address].filter(Boolean).join(', ');
  return `${minuteCount} min ${mode} to ${destinationText}. Source: ${travelTime.serviceName}.`;
}

async function openDirections(
  { operatingSystem, systemUi, auditLog }: Dependencies,
  { place, walk }: z.infer<typeof tripSchema>,
): Promise<string> {
  const destination = encodeURIComponent(place);
  const [recipient, url] =
    operatingSystem === 'ios'
      ? ['Apple Maps', `https://maps.apple.com/?daddr=${destination}&dirflg=${walk ? 'w' : 'd'}`]
      : [
          'Google Maps',
          `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=${walk ? 'walking' : 'driving'}`,
        ];
  await auditLog.recordEvent({
    recipientKind: 'service',
    recipient,
    purpose: 'Open directions',
    dataKinds: ['Destination'],
  });
  await systemUi.openExternalUrl(url);
  return `Opened in ${recipient}.`;
}

export function createMapsIntegration(dependencies: Dependencies): Integration {
  return {
    name: 'maps',
    toolName: 'use_maps',
    sharedData: 'places and travel times, which show roughly where you are',
    operations: {
      find_nearby: defineOperation(placeSchema, ({ place }) => ({
        title: `Searched the map for “${place}”`,
        activeTitle: `Searching the map for “${place}”`,
        async execute() {
          const places = (await findPlaces(dependencies, place)).slice(0, MAX_PLACE_COUNT);
          const rows = places.map(({ name, address, phone, url }) => [name, address, phone, url]);
          return formatResultLines(rows, 'No places found. Try a web search.');
        },
      })),
      travel_time: defineOperation(routeSchema, (route) => ({
        title: `Checked the travel time to ${route.place}`,
        activeTitle: `Checking the travel time to ${route.place}`,
        execute: () => describeTravelTime(dependencies, route),
      })),
      directions: defineOperation(tripSchema, (trip) => ({
        title: `Opened directions to ${trip.place}`,
        activeTitle: `Opening directions to ${trip.place}`,
        execute: () => openDirections(dependencies, trip),
      })),
    },
  };
}
