import { chatScreens } from '../../screens/chats/chatScreens';
import { modelScreens } from '../../screens/models/modelScreens';
import type { ScreenDefinition } from '../../screens/navigation/routes';
import { onboardingScreens } from '../../screens/onboarding/onboardingScreens';
import { profileScreens } from '../../screens/profile/profileScreens';
import { providerScreens } from '../../screens/providers/providerScreens';
import { runScreens } from '../../screens/runs/runScreens';
import { homeScreens } from '../../screens/home/homeScreens';
import { taskScreens } from '../../screens/tasks/taskScreens';
import { toolServerScreens } from '../../screens/mcp/toolServerScreens';
import { spendingScreens } from '../../screens/spending/spendingScreens';
import { fileScreens } from '../../screens/files/fileScreens';
import { siteScreens } from '../../screens/sites/siteScreens';
import { privacyScreens } from '../../screens/privacy/privacyScreens';
import { integrationScreens } from '../../screens/integrations/integrationScreens';

/** One entry per area. */
export const stackScreens: readonly ScreenDefinition[] = [
  ...chatScreens,
  ...fileScreens,
  ...modelScreens,
  ...onboardingScreens,
  ...privacyScreens,
  ...profileScreens,
  ...providerScreens,
  ...runScreens,
  ...siteScreens,
  ...spendingScreens,
  ...toolServerScreens,
  ...taskScreens,
  ...homeScreens,
  ...integrationScreens,
];
