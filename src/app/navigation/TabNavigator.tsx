import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActiveJobBar } from '../../screens/background/ActiveJobBar';
import { ChatListScreen } from '../../screens/chats/ChatListScreen';
import { FilesScreen } from '../../screens/files/FilesScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import type { TabParams } from '../../screens/navigation/routes';
import { ScreenErrorBoundary } from '../../screens/navigation/ScreenErrorBoundary';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TasksScreen } from '../../screens/tasks/TasksScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

/** The tab bar covers the bottom inset, so a tab's content must not add it again. */
function TabContent({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <>
          <ActiveJobBar isOnHome={props.state.routes[props.state.index]?.name === 'Home'} />
          <TabBar {...props} />
        </>
      )}
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Chats" component={ChatListScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Files" component={FilesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
