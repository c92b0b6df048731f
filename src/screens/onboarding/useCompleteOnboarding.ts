import { z } from 'zod';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';

export const isOnboardingCompleteSetting = {
  key: 'isOnboardingComplete',
  schema: z.boolean(),
  defaultValue: false,
};

/** Returns a function that stores the completion and replaces the stack with the tabs. */
export function useCompleteOnboarding(): () => void {
  const { settings } = useServices();
  const navigation = useAppNavigation();
  const reportFailure = useFailureToast();
  return () => {
    reportFailure(
      settings.setSetting(isOnboardingCompleteSetting, true),
      'Couldn’t save your progress.',
    );
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  };
}
