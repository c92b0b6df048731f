import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParams = Record<'Home' | 'Chats' | 'Tasks' | 'Files' | 'Settings', undefined>;

/**
 * The params of each stack route. An area adds its routes in `<area>Screens.tsx`:
 *
 *     declare module '../navigation/routes' {
 *       interface StackParams {
 *         TaskDetail: { taskId: string };
 *       }
 *     }
 *     export const taskScreens = [defineScreen('TaskDetail', TaskDetailScreen)];
 */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

/** React Navigation requires a mapped type, because an interface has no index signature. */
export type StackParamList = { [Name in keyof StackParams]: StackParams[Name] };

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export interface ScreenDefinition {
  name: keyof StackParams;
  component: ComponentType;
  options?: NativeStackNavigationOptions;
}

/** Options of a route whose body is a `Sheet`. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 200,
  contentStyle: { backgroundColor: 'transparent' },
};

/** Checks the component's props against the route's params, then erases them for the navigator. */
export function defineScreen<Name extends keyof StackParams>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  options?: NativeStackNavigationOptions,
): ScreenDefinition {
  return { name, component: component as ComponentType, options };
}
