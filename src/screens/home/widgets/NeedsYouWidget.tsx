import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NeedsYouItem } from '../../../core/home/HomeService';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useIsCompact } from '../../../ui/useIsCompact';
import { useIsLargeText } from '../../../ui/useIsLargeText';
import { getTargetAction } from '../../navigation/getTargetAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNow } from '../../services/useNow';
import { useObservable } from '../../services/useObservable';
import { useServices } from '../../services/useServices';
import { WidgetCard, WidgetMessage, WidgetSkeleton, type WidgetProps } from './WidgetCard';

const COUNTDOWN_INTERVAL_MS = 15_000;
/** On a narrow screen the button moves below a longer title. */
const MAX_COMPACT_TITLE_LENGTH = 24;

export function NeedsYouWidget({ widget }: WidgetProps): ReactElement {
  const { home } = useServices();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompact();
  const items = useObservable(() => home.observeNeedsYou(), [home]);
  if (!items) return <WidgetSkeleton widget={widget} />;
  const [firstItem] = items;
  if (!firstItem) return <WidgetMessage widget={widget} message="Nothing needs you right now" />;
  const openItem = ({ target }: NeedsYouItem): void => navigation.dispatch(getTargetAction(target));
  const isStacked = ({ title }: NeedsYouItem): boolean =>
    isLargeText || (isCompact && title.length > MAX_COMPACT_TITLE_LENGTH);

  if (widget.size === 'small') {
    return (
      <WidgetCard
        widget={widget}
        isUrgent
        title={items.length > 1 ? `Needs you · ${items.length}` : null}
        onPress={() => openItem(firstItem)}
      >
        <ItemText item={firstItem} />
      </WidgetCard>
    );
  }
  return (
    <WidgetCard widget={widget} isUrgent>
      {items.map((item) => (
        <View key={item.id} style={isStacked(item) ? styles.stackedRow : styles.row}>
          <ItemText item={item} />
          <Button
            label={item.actionLabel}
            aria-label={`${item.actionLabel}: ${item.title}`}
            variant="inverse"
            size="small"
            onPress={() => openItem(item)}
          />
        </View>
      ))}
    </WidgetCard>
  );
}

function ItemText({
  item: { title, description, expiresAt },
}: {
  item: NeedsYouItem;
}): ReactElement {
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const expiry = expiresAt
    ? ` · expires in ${Math.max(Math.round((expiresAt - now) / 60_000), 1)} min`
    : '';
  return (
    <View style={styles.text}>
      <Text weight="semibold" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="caption" numberOfLines={3}>
        {description + expiry}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedRow: { gap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
