import type { Scenario } from '../Scenario';
import { bookTableScenario } from './bookTableScenario';
import { TASK_SCENARIOS } from './taskScenarios';
import { shoppingListScenario } from './shoppingListScenario';
import { documentScenarios } from './documentScenarios';
import { ACCOUNT_SCENARIOS } from './accountScenarios';

/** The first scenario that matches the user's message answers it. */
export const SCENARIOS: readonly Scenario[] = [
  shoppingListScenario,
  bookTableScenario,
  ...ACCOUNT_SCENARIOS,
  ...documentScenarios,
  ...TASK_SCENARIOS,
];
