import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { catchError, of, switchMap, timer } from 'rxjs';
import type { WeatherPlace } from '../../core/home/widgetSettings';
import { WEATHER_ATTRIBUTION, type City } from '../../core/weather/Weather';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { Skeleton } from '../../ui/Skeleton';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { useFailureToast } from '../services/useFailureToast';
import { useObservable } from '../services/useObservable';
import { useOpenUrl } from '../services/useOpenUrl';
import { useServices } from '../services/useServices';

const SEARCH_DELAY_MS = 350;
const MIN_QUERY_LENGTH = 2;

export function WeatherPlaceScreen({ navigation }: ScreenProps<'WeatherPlace'>): ReactElement {
  const { home, device } = useServices();
  const reportFailure = useFailureToast();
  const openUrl = useOpenUrl();
  const [query, setQuery] = useState('');
  const [isLocationDenied, setIsLocationDenied] = useState(false);

  async function savePlace(place: WeatherPlace): Promise<void> {
    if (await home.selectWeatherPlace(place)) navigation.goBack();
    else setIsLocationDenied(true);
  }
  const selectPlace = (place: WeatherPlace): void =>
    reportFailure(savePlace(place), 'Couldn’t save that place. Try again.');

  return (
    <Sheet title="Weather for" layout="fixed" onClose={navigation.goBack}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <SearchField label="Search for a city" value={query} onChangeText={setQuery} />
        {query.trim().length >= MIN_QUERY_LENGTH && (
          <CityResults
            query={query.trim()}
            onSelect={(city) => selectPlace({ kind: 'city', city })}
          />
        )}
        {isLocationDenied && (
          <Banner
            tone="warning"
            icon={MapPinOff}
            title="Location access is off"
            description="Allow it, or search for a city."
            action={{
              label: 'Settings',
              onPress: () =>
                reportFailure(device.systemUi.openSystemSettings(), 'Couldn’t open Settings.'),
            }}
          />
        )}
        <ListGroup
          footer={`${WEATHER_ATTRIBUTION.name} receives the place, rounded to about a kilometre. City names are from GeoNames.`}
        >
          <ListRow
            title="Use my location"
            icon={LocateFixed}
            iconColor="accent"
            hasChevron={false}
            onPress={() => selectPlace({ kind: 'current_location' })}
          />
        </ListGroup>
        <Button
          label={`Weather data by ${WEATHER_ATTRIBUTION.name}`}
          variant="plain"
          size="small"
          onPress={() => openUrl(WEATHER_ATTRIBUTION.url)}
        />
      </ScrollView>
    </Sheet>
  );
}

function CityResults({
  query,
  onSelect,
}: {
  query: string;
  onSelect: (city: City) => void;
}): ReactElement {
  const { weather } = useServices();
  const cities = useObservable(
    () =>
      timer(SEARCH_DELAY_MS).pipe(
        switchMap(() => weather.searchCities(query)),
        catchError(() => of(null)),
      ),
    [weather, query],
  );
  if (cities === undefined) return <Skeleton rowCount={2} />;
  if (cities === null)
    return (
      <Banner
        tone="danger"
        icon={WifiOff}
        title="Couldn’t search"
        description="Check your connection, then type the name again."
      />
    );
  if (cities.length === 0)
    return (
      <EmptyState
        icon={MapPin}
        tone="neutral"
        title="No city found"
        description="Check the spelling, or try a larger city nearby."
      />
    );
  return (
    <ListGroup>
      {cities.map((city) => (
        <ListRow
          key={`${city.latitude},${city.longitude}`}
          title={city.name}
          subtitle={city.region}
          icon={MapPin}
          hasChevron={false}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
