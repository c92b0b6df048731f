import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatMoney } from '../../../core/money/formatMoney';
import type { FollowedPrice } from '../../../core/tasks/Task';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/useIsLargeText';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useObservable } from '../../services/useObservable';
import { useServices } from '../../services/useServices';
import { describePriceChange } from '../../tasks/describePriceChange';
import { PriceChart } from '../../tasks/PriceChart';
import { WidgetCard, WidgetMessage, WidgetSkeleton, type WidgetProps } from './WidgetCard';
import { WidgetList } from './WidgetList';

const MIN_WIDTH_FOR_CHARTS = 360;

export function PricesWidget({ widget }: WidgetProps): ReactElement {
  const { home } = useServices();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const hasCharts = useWindowDimensions().width >= MIN_WIDTH_FOR_CHARTS && !isLargeText;
  const tasks = useObservable(() => home.observeFollowedPrices(), [home]);
  if (!tasks) return <WidgetSkeleton widget={widget} />;
  const [firstTask] = tasks;
  if (!firstTask) {
    return (
      <WidgetMessage
        widget={widget}
        message="No followed prices"
        action={{ label: 'Follow a price', onPress: () => navigation.navigate('TaskEdit', {}) }}
      />
    );
  }
  if (widget.size === 'small') {
    return (
      <WidgetCard
        widget={widget}
        onPress={() => navigation.navigate('TaskDetail', { taskId: firstTask.id })}
      >
        <Text weight="medium" numberOfLines={2}>
          {firstTask.title}
        </Text>
        <View>
          <PriceText price={firstTask.followedPrice} variant="title" />
        </View>
      </WidgetCard>
    );
  }
  return (
    <WidgetCard widget={widget}>
      <WidgetList
        tasks={tasks}
        renderDetails={({ followedPrice }) => (
          <>
            {hasCharts && (
              <View style={styles.chart}>
                <PriceChart history={followedPrice.history} height={32} />
              </View>
            )}
            <View style={!isLargeText && styles.price}>
              <PriceText price={followedPrice} variant="body" />
            </View>
          </>
        )}
      />
    </WidgetCard>
  );
}

function PriceText({
  price,
  variant,
}: {
  price: FollowedPrice;
  variant: 'title' | 'body';
}): ReactElement {
  const { languageTag } = useServices().device.locale;
  const { label, isDrop } = describePriceChange(price, languageTag);
  const isSoldOut = price.isInStock === false;
  return (
    <>
      <Text variant={variant} weight="semibold">
        {formatMoney(price, languageTag)}
      </Text>
      <Text variant="caption" color={isDrop && !isSoldOut ? 'accent' : 'textSecondary'}>
        {isSoldOut ? 'Sold out' : label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { width: 76 },
  price: { minWidth: 76, alignItems: 'flex-end' },
});
