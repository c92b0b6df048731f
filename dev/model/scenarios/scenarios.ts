import type { Scenario } from '../Scenario';
import { bookTableScenario } from './bookTableScenario';

/** The first scenario that matches the user's message answers it. */
export const SCENARIOS: readonly Scenario[] = [bookTableScenario];
