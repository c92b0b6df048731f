import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { LaunchHandler } from '../../screens/launch/LaunchHandler';
import type { StackParamList } from '../../screens/navigation/routes';
import { ScreenErrorBoundary } from '../../screens/navigation/ScreenErrorBoundary';
import { isOnboardingCompleteSetting } from '../../screens/onboarding/useCompleteOnboarding';
import { useProviders } from '../../screens/providers/useProviders';
import { RunPromptPresenter } from '../../screens/runs/RunPromptPresenter';
import { useSetting } from '../../screens/services/useSetting';
import { useTheme } from '../../ui/theme';
import { stackScreens } from './stackScreens';
import { TabNavigator } from './TabNavigator';
import { NotificationTapHandler } from '../../screens/navigation/NotificationTapHandler';

const Stack = createNativeStackNavigator<StackParamList>();

export function AppNavigator({
  initialState,
}: {
  initialState?: InitialState;
}): ReactElement | null {
  const { colors, isDark } = useTheme();
  const isOnboardingComplete = useSetting(isOnboardingCompleteSetting);
  const providers = useProviders();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
  if (isOnboardingComplete === undefined || !providers) return null;

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator
        initialRouteName={isOnboardingComplete || providers.length > 0 ? 'Tabs' : 'Onboarding'}
        screenLayout={({ children, navigation }) => (
          <ScreenErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            {children}
          </ScreenErrorBoundary>
        )}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {stackScreens.map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
      <RunPromptPresenter />
      <NotificationTapHandler />
      <LaunchHandler />
    </NavigationContainer>
  );
}
