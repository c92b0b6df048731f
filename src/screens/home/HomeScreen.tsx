import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { LargeHeader } from '../../ui/LargeHeader';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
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
  const now = useNow();
  const { formatLongDate, toDateTime } = useDateFormatter();
  return (
    <Screen
      layout="fixed"
      header={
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
      }
      footer={<HomeComposer />}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <HomeBody />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
