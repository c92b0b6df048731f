import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScalePressable } from '../../../ui/ScalePressable';
import { Text } from '../../../ui/Text';
import { SIZE, SPACING } from '../../../ui/theme';
import { useIsLargeText } from '../../../ui/useIsLargeText';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const MAX_ROW_COUNT = 4;

/** The rows of a wide widget. Each opens its task, and a last row leads to those that do not fit. */
export function WidgetList<Item extends { id: string; title: string }>({
  tasks,
  renderDetails,
}: {
  tasks: Item[];
  renderDetails: (task: Item) => ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.list}>
      {tasks.slice(0, MAX_ROW_COUNT).map((task) => (
        <ScalePressable
          key={task.id}
          style={isLargeText ? styles.stackedRow : styles.row}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        >
          <Text weight="medium" style={!isLargeText && styles.title}>
            {task.title}
          </Text>
          {renderDetails(task)}
        </ScalePressable>
      ))}
      {tasks.length > MAX_ROW_COUNT && (
        <ScalePressable
          style={styles.row}
          onPress={() => navigation.navigate('Tabs', { screen: 'Tasks' })}
        >
          <Text variant="small" weight="semibold" color="accent">
            {tasks.length - MAX_ROW_COUNT} more
          </Text>
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.target,
    paddingVertical: 2,
  },
  stackedRow: { alignItems: 'flex-start', paddingVertical: SPACING.sm },
  title: { flex: 1 },
});
