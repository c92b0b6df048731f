import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShortTime } from '../../../core/tasks/describeTask';
import {
  WEATHER_ATTRIBUTION,
  type Forecast,
  type WeatherSample,
} from '../../../core/weather/Weather';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useIsLargeText } from '../../../ui/useIsLargeText';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDateFormatter } from '../../services/useDateFormatter';
import { useObservable } from '../../services/useObservable';
import { useServices } from '../../services/useServices';
import { getWeatherIcon, WEATHER_CONDITIONS } from './weatherConditions';
import { WidgetCard, WidgetMessage, WidgetSkeleton, type WidgetProps } from './WidgetCard';

const OUTLOOK_HOUR_COUNT = 12;

export function WeatherWidget({ widget }: WidgetProps): ReactElement {
  const { home } = useServices();
  const navigation = useAppNavigation();
  const state = useObservable(() => home.observeWeather(), [home]);
  const [hasRetried, setHasRetried] = useState(false);
  const placeAction = {
    label: 'Choose a place',
    onPress: () => navigation.navigate('WeatherPlace'),
  };
  const retryAction = {
    label: 'Try again',
    onPress(): void {
      setHasRetried(true);
      home.refreshWidgets();
    },
  };
  switch (state?.kind) {
    case undefined:
      return <WidgetSkeleton widget={widget} />;
    case 'disabled':
      return (
        <WidgetMessage
          widget={widget}
          message="Use your location or any city."
          action={placeAction}
        />
      );
    case 'location_denied':
      return (
        <WidgetMessage widget={widget} message="Location access is off." action={placeAction} />
      );
    case 'offline':
      return (
        <WidgetMessage
          widget={widget}
          message="No connection. It updates when you’re back online."
        />
      );
    case 'failed':
      // A second failure can mean that the phone has no location fix, which a city avoids.
      return (
        <WidgetMessage
          widget={widget}
          message="Couldn’t get the weather."
          action={hasRetried ? placeAction : retryAction}
        />
      );
    case 'ready':
      return (
        <WidgetCard widget={widget} title={state.placeName} onPress={placeAction.onPress}>
          <ForecastSummary forecast={state.forecast} isWide={widget.size === 'wide'} />
        </WidgetCard>
      );
  }
}

function formatTemperature({ temperature }: WeatherSample): string {
  return `${Math.round(temperature)}°`;
}

function ForecastSummary({
  forecast: { current, hours, timeZone },
  isWide,
}: {
  forecast: Forecast;
  isWide: boolean;
}): ReactElement {
  const { toDateTime } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const formatHour = ({ at }: WeatherSample): string =>
    formatShortTime(toDateTime(at).setZone(timeZone));
  const nextHours = hours.filter(({ at }) => at > current.at).slice(0, OUTLOOK_HOUR_COUNT);
  const wetSample = [current, ...nextHours].find(
    ({ condition }) => WEATHER_CONDITIONS[condition].hasPrecipitation,
  );
  const outlook =
    wetSample && wetSample !== current
      ? `${WEATHER_CONDITIONS[wetSample.condition].label} from ${formatHour(wetSample)}`
      : WEATHER_CONDITIONS[current.condition].label;

  return (
    <>
      <View style={styles.row}>
        <Text variant="display">{formatTemperature(current)}</Text>
        <Icon icon={getWeatherIcon(current)} color="info" size={34} />
      </View>
      {isWide && (
        <View style={styles.row}>
          {nextHours.slice(0, isLargeText ? 3 : 5).map((hour) => (
            <View key={hour.at} style={styles.hour}>
              <Text variant="caption" color="textSecondary">
                {formatHour(hour)}
              </Text>
              <Icon icon={getWeatherIcon(hour)} color="info" />
              <Text variant="small" weight="semibold">
                {formatTemperature(hour)}
              </Text>
            </View>
          ))}
        </View>
      )}
      <View style={isWide && styles.row}>
        <Text variant="caption">{outlook}</Text>
        <Text variant="caption" color="textSecondary">
          {WEATHER_ATTRIBUTION.name}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  hour: { alignItems: 'center', gap: SPACING.xs },
});
