import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sortable from 'react-native-sortables';
import { addWidget, SUGGESTED_WIDGETS } from '../../core/home/widgetLayout';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { LargeHeader } from '../../ui/LargeHeader';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../services/useServices';
import { DRAG_DELAY_MS, EditableWidget } from './EditableWidget';
import { useWidgetGrid, type WidgetGrid } from './useWidgetGrid';
import { WIDGET_DEFINITIONS } from './widgets/widgetDefinitions';

export function HomeEditScreen({ navigation }: ScreenProps<'HomeEdit'>): ReactElement {
  const { systemUi } = useServices().device;
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const grid = useWidgetGrid();
  const { widgets = [] } = grid;

  return (
    <Screen
      layout="fixed"
      header={
        <LargeHeader
          title="Edit Home"
          trailing={<Button label="Done" size="small" onPress={navigation.goBack} />}
        />
      }
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {widgets.length > 0 && (
          <>
            <Sortable.Flex
              gap={SPACING.md}
              scrollableRef={scrollViewRef}
              dragActivationDelay={DRAG_DELAY_MS}
              activeItemScale={1.03}
              onDragStart={() => systemUi.playHaptic('selection')}
              onDragEnd={({ order }) => {
                systemUi.playHaptic('impact');
                grid.updateWidgets(() => order(widgets));
              }}
            >
              {widgets.map((widget, index) => (
                <EditableWidget key={widget.type} widget={widget} index={index} grid={grid} />
              ))}
            </Sortable.Flex>
            <Text variant="caption" color="textSecondary" align="center">
              Drag to reorder. Tap a widget to change its size.
            </Text>
          </>
        )}
        <AvailableWidgets grid={grid} />
      </Animated.ScrollView>
    </Screen>
  );
}

function AvailableWidgets({
  grid: { widgets, updateWidgets },
}: {
  grid: WidgetGrid;
}): ReactElement | null {
  const availableWidgets = SUGGESTED_WIDGETS.filter(({ type }) =>
    widgets?.every((widget) => widget.type !== type),
  );
  if (availableWidgets.length === 0) return null;
  return (
    <ListGroup title="Add a widget">
      {availableWidgets.map((widget) => {
        const { title, description, icon, tone } = WIDGET_DEFINITIONS[widget.type];
        return (
          <ListRow
            key={widget.type}
            title={title}
            subtitle={description}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={<Icon icon={CirclePlus} color="accent" size={24} />}
            hasChevron={false}
            onPress={() => updateWidgets((latestWidgets) => addWidget(latestWidgets, widget))}
          />
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
