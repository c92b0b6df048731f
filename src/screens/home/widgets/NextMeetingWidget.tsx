import Car from 'lucide-react-native/icons/car';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NextMeetingState } from '../../../core/home/HomeService';
import type { IntegrationName } from '../../../core/integrations/integrationGrants';
import { StatusPill } from '../../../ui/StatusPill';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useOpenNewChat } from '../../chats/useOpenNewChat';
import { useDateFormatter } from '../../services/useDateFormatter';
import { useFailureToast } from '../../services/useFailureToast';
import { useNow } from '../../services/useNow';
import { useObservable } from '../../services/useObservable';
import { useServices } from '../../services/useServices';
import { WidgetCard, WidgetMessage, WidgetSkeleton, type WidgetProps } from './WidgetCard';

/** Returns a function that prompts, or opens system settings when the system no longer prompts. */
function useEnableIntegration(): (name: IntegrationName) => void {
  const { integrationGrants, device } = useServices();
  const reportFailure = useFailureToast();

  async function enableIntegration(name: IntegrationName): Promise<void> {
    const wasDenied = (await integrationGrants.getGrant(name)).systemStatus === 'denied';
    const { isEnabled } = await integrationGrants.enableIntegration(name);
    if (wasDenied && !isEnabled) await device.systemUi.openSystemSettings();
  }

  return (name) => reportFailure(enableIntegration(name), 'Couldn’t ask for access. Try again.');
}

export function NextMeetingWidget({ widget }: WidgetProps): ReactElement {
  const { home } = useServices();
  const enableIntegration = useEnableIntegration();
  const state = useObservable(() => home.observeNextMeeting(), [home]);
  switch (state?.kind) {
    case undefined:
      return <WidgetSkeleton widget={widget} />;
    case 'disabled':
      return (
        <WidgetMessage
          widget={widget}
          message={
            state.systemStatus === 'denied'
              ? 'Access is off in Settings.'
              : 'See what’s next and when to leave.'
          }
          action={{ label: 'Allow calendar access', onPress: () => enableIntegration('calendar') }}
        />
      );
    case 'empty':
      return <WidgetMessage widget={widget} message="No meetings today" />;
    case 'failed':
      return (
        <WidgetMessage
          widget={widget}
          message="Couldn’t read your calendar."
          action={{ label: 'Try again', onPress: home.refreshWidgets }}
        />
      );
    case 'ready':
      return <Meeting widget={widget} {...state} />;
  }
}

function Meeting({
  widget,
  meeting,
  departure,
}: WidgetProps & Extract<NextMeetingState, { kind: 'ready' }>): ReactElement {
  const { travelTime, device } = useServices();
  const { formatTime, formatDay, formatDayAndTime } = useDateFormatter();
  const now = useNow();
  const openNewChat = useOpenNewChat();
  const enableIntegration = useEnableIntegration();
  const { title, startsAt, location } = meeting;
  const timeText =
    formatDay(startsAt, now) === 'Today' ? formatTime(startsAt) : formatDayAndTime(startsAt, now);

  async function handlePress(): Promise<void> {
    if (departure.kind !== 'maps_disabled') return openNewChat(`Help me prepare for “${title}”`);
    const isConfirmed = await device.systemUi.showConfirmation({
      title: 'Show when to leave?',
      message: `Your location and the meeting’s go to ${travelTime.serviceName} to get the driving time.`,
      confirmLabel: 'Turn on',
    });
    if (isConfirmed) enableIntegration('maps');
  }

  return (
    <WidgetCard widget={widget} onPress={() => void handlePress()}>
      <View style={[styles.body, widget.size === 'wide' && styles.wideBody]}>
        <View style={styles.text}>
          <Text weight="semibold" numberOfLines={2}>
            {title || 'Untitled event'}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {[timeText, location].filter(Boolean).join(widget.size === 'wide' ? ' · ' : '\n')}
          </Text>
        </View>
        {departure.kind === 'maps_disabled' && (
          <Text variant="small" weight="semibold" color="accent">
            Show when to leave
          </Text>
        )}
        {departure.kind === 'known' && (
          <StatusPill
            icon={widget.size === 'wide' ? Car : undefined}
            tone={departure.leaveAt <= now ? 'warning' : 'accent'}
            label={
              departure.leaveAt <= now
                ? 'Leave now'
                : `Leave by ${formatTime(departure.leaveAt).replace(/\s?[AP]M$/, '')}`
            }
          />
        )}
      </View>
    </WidgetCard>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, alignItems: 'flex-start', justifyContent: 'space-between', gap: SPACING.sm },
  wideBody: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexShrink: 1, maxWidth: '100%' },
});
