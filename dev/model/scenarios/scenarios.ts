import type { Scenario } from '../Scenario';
import { bookTableScenario } from './bookTableScenario';
import { TASK_SCENARIOS } from './taskScenarios';
import { shoppingListScenario } from './shoppingListScenario';
import { documentScenarios } from './documentScenarios';
import { ACCOUNT_SCENARIOS } from './accountScenarios';
import { integrationScenarios } from './integrationScenarios';

/** The first scenario that matches the user's message answers it. */
export const SCENARIOS: readonly Scenario[] = [
  ...integrationScenarios,
  shoppingListScenario,
  bookTableScenario,
  ...ACCOUNT_SCENARIOS,
  ...documentScenarios,
  ...TASK_SCENARIOS,
];
