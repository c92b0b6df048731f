import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Widget } from '../../../core/home/widgetSettings';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { WIDGET_DEFINITIONS } from './widgetDefinitions';

export interface WidgetProps {
  widget: Widget;
}

interface WidgetCardProps extends WidgetProps {
  title?: string | null;
  isUrgent?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

const SMALL_MIN_HEIGHT = 148;

export function WidgetCard({
  widget,
  title,
  isUrgent,
  onPress,
  children,
}: WidgetCardProps): ReactElement {
  const definition = WIDGET_DEFINITIONS[widget.type];
  const color = isUrgent ? 'warning' : 'textSecondary';
  return (
    <Card
      tone={isUrgent ? 'warning' : undefined}
      onPress={onPress}
      style={[styles.card, widget.size === 'small' && styles.smallCard]}
    >
      <View style={styles.header}>
        <Icon icon={definition.icon} color={color} size={15} />
        <Text variant="caption" weight="semibold" color={color} style={styles.title}>
          {title ?? definition.title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

/** An empty, denied or error state. The whole card performs `action`. */
export function WidgetMessage({
  widget,
  message,
  action,
}: WidgetProps & {
  message: string;
  action?: { label: string; onPress: () => void };
}): ReactElement {
  return (
    <WidgetCard widget={widget} onPress={action?.onPress}>
      <Text variant="small" color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Text variant="small" weight="semibold" color="accent">
          {action.label}
        </Text>
      )}
    </WidgetCard>
  );
}

export function WidgetSkeleton({ widget }: WidgetProps): ReactElement {
  const backgroundColor = useTheme().colors.fill;
  return (
    <WidgetCard widget={widget}>
      <View
        role="progressbar"
        aria-label="Loading"
        style={[styles.bar, { backgroundColor, width: '80%' }]}
      />
      <View style={[styles.bar, { backgroundColor, width: '50%' }]} />
    </WidgetCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm },
  smallCard: { minHeight: SMALL_MIN_HEIGHT },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  message: { flexGrow: 1 },
  bar: { height: SPACING.lg, borderRadius: RADIUS.full },
});
