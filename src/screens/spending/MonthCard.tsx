import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MonthlySpending } from '../../core/spending/SpendingService';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { useDateFormatter } from '../services/useDateFormatter';
import { useSpendingFormatter } from './useSpendingFormatter';

interface MonthCardProps {
  month: MonthlySpending;
  monthOffset: number;
  limitMicros: number | null;
  onMonthChange: (monthOffset: number) => void;
}

export function MonthCard({
  month,
  monthOffset,
  limitMicros,
  onMonthChange,
}: MonthCardProps): ReactElement {
  const { toDateTime } = useDateFormatter();
  const { formatTotal, formatUnpricedTokens } = useSpendingFormatter();
  const unpricedTokens = formatUnpricedTokens(month);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" weight="semibold" color="textSecondary" style={styles.monthName}>
          {toDateTime(month.startsAt).toLocaleString({ month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          onPress={() => onMonthChange(monthOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          isDisabled={monthOffset === 0}
          onPress={() => onMonthChange(monthOffset + 1)}
        />
      </View>
      <Text variant="display">{formatTotal(month)}</Text>
      {unpricedTokens && (
        <Text variant="small" color="textSecondary">
          {unpricedTokens}
        </Text>
      )}
      {limitMicros !== null && (
        <LimitProgress costMicros={month.costMicros} limitMicros={limitMicros} />
      )}
    </Card>
  );
}

function LimitProgress({
  costMicros,
  limitMicros,
}: {
  costMicros: number;
  limitMicros: number;
}): ReactElement {
  const { colors } = useTheme();
  const { formatDollars } = useSpendingFormatter();
  const isReached = costMicros >= limitMicros;
  const percentage = isReached ? 100 : (100 * costMicros) / limitMicros;
  return (
    <>
      <View style={[styles.track, { backgroundColor: colors.fill }]}>
        <View
          style={[
            styles.bar,
            { width: `${percentage}%`, backgroundColor: isReached ? colors.danger : colors.accent },
          ]}
        />
      </View>
      <Text variant="small" color={isReached ? 'danger' : 'textSecondary'}>
        {isReached
          ? 'Limit reached. Paid models are paused until next month.'
          : `${formatDollars(limitMicros - costMicros)} left of ${formatDollars(limitMicros)}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  monthName: { flex: 1 },
  track: { height: 8, marginTop: SPACING.md, marginBottom: SPACING.sm, borderRadius: RADIUS.full },
  bar: { height: '100%', borderRadius: RADIUS.full },
});
