import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { moveWidget, removeWidget, toggleWidgetSize } from '../../core/home/widgetLayout';
import type { Widget } from '../../core/home/widgetSettings';
import { Icon } from '../../ui/Icon';
import { ScalePressable } from '../../ui/ScalePressable';
import { RADIUS, SIZE, useTheme } from '../../ui/theme';
import type { WidgetGrid } from './useWidgetGrid';
import { WIDGET_DEFINITIONS } from './widgets/widgetDefinitions';
import { WidgetView } from './widgets/WidgetView';

export const DRAG_DELAY_MS = 250;

const MOVE_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier', offset: -1 },
  { name: 'moveLater', label: 'Move later', offset: 1 },
];

export function EditableWidget({
  widget,
  index,
  grid,
}: {
  widget: Widget;
  index: number;
  grid: WidgetGrid;
}): ReactElement {
  const { colors } = useTheme();
  const { type, size } = widget;
  const { title } = WIDGET_DEFINITIONS[type];
  const widgetCount = grid.widgets?.length ?? 0;
  const moveActions = MOVE_ACTIONS.filter(
    ({ offset }) => index + offset >= 0 && index + offset < widgetCount,
  );

  function handleAction(actionName: string): void {
    const action = moveActions.find(({ name }) => name === actionName);
    if (!action) return;
    grid.updateWidgets((widgets) => moveWidget(widgets, type, index + action.offset));
    AccessibilityInfo.announceForAccessibility(
      `${title}, position ${index + action.offset + 1} of ${widgetCount}`,
    );
  }

  return (
    <View style={{ width: grid.getWidgetWidth(widget) }}>
      <View aria-hidden importantForAccessibility="no-hide-descendants" style={styles.preview}>
        <WidgetView widget={widget} />
      </View>
      <Pressable
        role="button"
        aria-label={`${title}, ${size}, position ${index + 1} of ${widgetCount}`}
        accessibilityHint="Changes its size"
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => handleAction(nativeEvent.actionName)}
        onPress={() => grid.updateWidgets((widgets) => toggleWidgetSize(widgets, type))}
        // A long press starts a drag, so it must not end as a press.
        onLongPress={() => undefined}
        delayLongPress={DRAG_DELAY_MS}
        style={StyleSheet.absoluteFill}
      />
      <ScalePressable
        aria-label={`Remove ${title}`}
        onPress={() => grid.updateWidgets((widgets) => removeWidget(widgets, type))}
        style={styles.removeTarget}
      >
        <View style={[styles.removeBadge, { backgroundColor: colors.text }]}>
          <Icon icon={Minus} color="background" size={16} />
        </View>
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { pointerEvents: 'none' },
  removeTarget: {
    position: 'absolute',
    top: -6,
    left: -6,
    width: SIZE.target,
    height: SIZE.target,
  },
  removeBadge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
