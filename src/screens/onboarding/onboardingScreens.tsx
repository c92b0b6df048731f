import { defineScreen } from '../navigation/routes';
import { OnboardingScreen } from './OnboardingScreen';

declare module '../navigation/routes' {
  interface StackParams {
    Onboarding: undefined;
  }
}

export const onboardingScreens = [defineScreen('Onboarding', OnboardingScreen)];
