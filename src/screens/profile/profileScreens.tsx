import { defineScreen } from '../navigation/routes';
import { UserProfileScreen } from './UserProfileScreen';

declare module '../navigation/routes' {
  interface StackParams {
    UserProfile: { isOnboarding: boolean } | undefined;
  }
}

export const profileScreens = [defineScreen('UserProfile', UserProfileScreen)];
