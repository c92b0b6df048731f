import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../ui/IconTile';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { useIsCompact } from '../../ui/useIsCompact';
import { useDateFormatter } from '../services/useDateFormatter';
import type { AuditEntry } from './groupAuditEvents';
import { RECIPIENT_STYLES } from './recipientStyles';

/** One slice of a day's rounded group, so that a long day is still virtualized. */
export function AuditEntryRow({
  event,
  requestCount,
  dayTitle,
  isLastOfDay,
}: AuditEntry): ReactElement {
  const { colors } = useTheme();
  const { formatTime } = useDateFormatter();
  const isCompact = useIsCompact();
  const { icon, tone } = RECIPIENT_STYLES[event.recipientKind];
  const isFirstOfDay = dayTitle !== undefined;
  const countText = requestCount > 1 ? ` · ${requestCount} requests` : '';
  return (
    <View>
      {isFirstOfDay && (
        <View style={styles.dayTitle}>
          <SectionHeader title={dayTitle} />
        </View>
      )}
      <View
        accessible
        style={[
          styles.row,
          { backgroundColor: colors.surface },
          isFirstOfDay && styles.firstRow,
          isLastOfDay && styles.lastRow,
        ]}
      >
        {!isCompact && (
          <View style={styles.tile}>
            <IconTile icon={icon} tone={tone} />
          </View>
        )}
        <View
          style={[
            styles.content,
            { borderTopColor: colors.border, borderTopWidth: isFirstOfDay ? 0 : 1 },
          ]}
        >
          <Text weight="medium">{event.purpose}</Text>
          <Text variant="small">{event.recipient}</Text>
          {event.dataKinds.length > 0 && (
            <Text variant="caption" color="textSecondary">
              Sent: {event.dataKinds.join(', ')}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {formatTime(event.createdAt) + countText}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dayTitle: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md, paddingLeft: SPACING.lg },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  tile: { paddingTop: SPACING.lg },
  content: { flex: 1, paddingVertical: SPACING.md, paddingRight: SPACING.lg },
});
