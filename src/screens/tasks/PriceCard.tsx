import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../core/money/formatMoney';
import { getLimitMinor } from '../../core/tasks/evaluatePriceSample';
import type { FollowedPrice, Task } from '../../core/tasks/Task';
import { Card } from '../../ui/Card';
import { StatusPill } from '../../ui/StatusPill';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useDateFormatter } from '../services/useDateFormatter';
import { useServices } from '../services/useServices';
import { describePriceChange } from './describePriceChange';
import { PriceChart } from './PriceChart';

const CHART_HEIGHT = 132;

export function PriceCard({ task, price }: { task: Task; price: FollowedPrice }): ReactElement {
  const { languageTag } = useServices().device.locale;
  const { toDateTime } = useDateFormatter();
  const { currency, previousAmountMinor, isInStock, history } = price;
  const formatAmount = (amountMinor: number): string =>
    formatMoney({ amountMinor, currency }, languageTag);
  const change = describePriceChange(price, languageTag);
  const limitMinor = getLimitMinor(task.conditions, currency);
  const stockText = isInStock ? 'in stock' : 'sold out';
  const facts = [
    previousAmountMinor === null ? price.productName : `Was ${formatAmount(previousAmountMinor)}`,
    isInStock !== null && [task.variant, stockText].filter(Boolean).join(' '),
  ];
  const dates = history.map(({ at }) =>
    toDateTime(at).toLocaleString({ day: 'numeric', month: 'short' }),
  );

  return (
    <Card>
      <View>
        <View style={styles.row}>
          <Text variant="display">{formatAmount(price.amountMinor)}</Text>
          {history.length > 1 && (
            <StatusPill label={change.label} tone={change.isDrop ? 'accent' : 'neutral'} />
          )}
        </View>
        <Text variant="small" color="textSecondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <PriceChart
        history={history}
        height={history.length > 1 ? CHART_HEIGHT : CHART_HEIGHT / 2}
        limit={
          limitMinor === null
            ? undefined
            : { amountMinor: limitMinor, label: `Your target ${formatAmount(limitMinor)}` }
        }
      />
      <View style={styles.row}>
        {[...new Set([dates[0], dates.at(-1)])].map((date) => (
          <Text key={date} variant="caption" color="textSecondary">
            {date}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
