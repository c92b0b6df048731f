import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SUGGESTED_WIDGETS } from '../../core/home/widgetLayout';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Suggestions } from '../chats/Suggestions';
import { useOpenNewChat } from '../chats/useOpenNewChat';
import { AddProviderBanner } from '../providers/AddProviderBanner';
import { useProviders } from '../providers/useProviders';
import { InterruptedRunBanner } from './InterruptedRunBanner';
import { useWidgetGrid } from './useWidgetGrid';
import { WidgetView } from './widgets/WidgetView';

/** The content between Home's greeting and its composer. */
export function HomeBody(): ReactElement {
  const providers = useProviders();
  const openNewChat = useOpenNewChat();
  const { widgets, updateWidgets, getWidgetWidth } = useWidgetGrid();
  if (!widgets) return <Skeleton />;
  return (
    <>
      {providers?.length === 0 && <AddProviderBanner />}
      <InterruptedRunBanner />
      {widgets.length === 0 ? (
        <>
          <Card>
            <IconTile icon={LayoutGrid} />
            <View>
              <Text weight="semibold">Your day at a glance</Text>
              <Text variant="small" color="textSecondary">
                See what needs you, your next meeting, the weather and the prices you follow.
              </Text>
            </View>
            <Button
              label="Add suggested widgets"
              variant="secondary"
              onPress={() => updateWidgets(() => [...SUGGESTED_WIDGETS])}
            />
          </Card>
          <Suggestions title="Try asking" onSelect={openNewChat} />
        </>
      ) : (
        <View style={styles.grid}>
          {widgets.map((widget) => (
            <View key={widget.type} style={{ width: getWidgetWidth(widget) }}>
              <WidgetView widget={widget} />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
