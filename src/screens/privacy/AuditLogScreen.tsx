import { FlashList } from '@shopify/flash-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { auditEventSchema, type RecipientKind } from '../../core/audit/AuditLog';
import { LOG_RETENTION_MONTHS } from '../../core/retention/retentionPeriods';
import { Chips } from '../../ui/Chips';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { useDateFormatter } from '../services/useDateFormatter';
import { useNow } from '../services/useNow';
import { usePagedObservable } from '../services/usePagedObservable';
import { useServices } from '../services/useServices';
import { AuditEntryRow } from './AuditEntryRow';
import { groupAuditEvents } from './groupAuditEvents';
import { RECIPIENT_STYLES } from './recipientStyles';

type Filter = RecipientKind | 'all';

const FILTER_OPTIONS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...auditEventSchema.shape.recipientKind.options.map((value) => ({
    value,
    label: RECIPIENT_STYLES[value].label,
  })),
];

export function AuditLogScreen({ navigation }: ScreenProps<'AuditLog'>): ReactElement {
  const { auditLog } = useServices();
  const { formatDay } = useDateFormatter();
  const { bottom } = useSafeAreaInsets();
  const now = useNow();
  const [filter, setFilter] = useState<Filter>('all');
  const { items: events, loadNextPage } = usePagedObservable(
    (limit) => auditLog.observeEvents(limit, filter === 'all' ? undefined : filter),
    [auditLog, filter],
  );
  const entries = useMemo(
    () => groupAuditEvents(events ?? [], (timestamp) => formatDay(timestamp, now)),
    [events, formatDay, now],
  );
  return (
    <Screen
      layout="fixed"
      header={<Header title="What left this phone" onBack={navigation.goBack} />}
    >
      <FlashList
        data={entries}
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => <AuditEntryRow {...item} />}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <View style={styles.introduction}>
            <Text variant="small" color="textSecondary">
              Who was contacted, when and why. The log keeps no copy of what was sent, and entries
              are erased after {LOG_RETENTION_MONTHS} months.
            </Text>
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              style={styles.filters}
              contentContainerStyle={styles.filterContent}
            >
              <Chips label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
            </ScrollView>
          </View>
        }
        ListEmptyComponent={events ? <EmptyLog filter={filter} /> : <Skeleton />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: bottom + SPACING.lg,
        }}
      />
    </Screen>
  );
}

function EmptyLog({ filter }: { filter: Filter }): ReactElement {
  if (filter === 'all') {
    return (
      <EmptyState
        icon={ReceiptText}
        title="Nothing has left this phone"
        description="Once you chat or run a task, each provider, site and service that is contacted appears here."
      />
    );
  }
  const { icon, emptyDescription } = RECIPIENT_STYLES[filter];
  return (
    <EmptyState
      icon={icon}
      tone="neutral"
      title="Nothing here yet"
      description={emptyDescription}
    />
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: -SPACING.lg },
  filterContent: { paddingHorizontal: SPACING.lg },
  introduction: { gap: SPACING.md, paddingVertical: SPACING.xs },
});
