import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { LargeHeader } from '../../ui/LargeHeader';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useDateFormatter } from '../services/useDateFormatter';
import { useNow } from '../services/useNow';
import { HomeBody } from './HomeBody';
import { HomeComposer } from './HomeComposer';

function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const { formatLongDate, toDateTime } = useDateFormatter();
  const header = (
    <LargeHeader
      overline={formatLongDate(now)}
      title={getGreeting(toDateTime(now).hour)}
      trailing={
        <IconButton
          icon={SlidersHorizontal}
          label="Edit Home"
          onPress={() => navigation.navigate('HomeEdit')}
        />
      }
    />
  );
  // With large text the greeting scrolls, because a fixed one leaves no room for the widgets.
  return (
    <Screen layout="fixed" header={!isLargeText && header} footer={<HomeComposer />}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {isLargeText && header}
        <View style={styles.body}>
          <HomeBody />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
