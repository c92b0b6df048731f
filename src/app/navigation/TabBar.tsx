import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Folder from 'lucide-react-native/icons/folder';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabParams } from '../../screens/navigation/routes';
import { Icon, type IconComponent } from '../../ui/Icon';
import { ScalePressable } from '../../ui/ScalePressable';
import { Text } from '../../ui/Text';
import { SIZE, SPACING, useTheme } from '../../ui/theme';

const TAB_ICONS: Record<keyof TabParams, IconComponent> = {
  Home: LayoutGrid,
  Chats: MessageCircle,
  Tasks: Repeat,
  Files: Folder,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <ScalePressable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route.name}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <Icon icon={TAB_ICONS[route.name as keyof TabParams]} color={color} size={24} />
            <Text
              color={color}
              weight={isSelected ? 'semibold' : 'medium'}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {route.name}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.sm, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: SIZE.row, paddingTop: SPACING.sm },
  label: { fontSize: 11, lineHeight: 14 },
});
