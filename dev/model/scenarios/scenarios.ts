import type { Scenario } from '../Scenario';

/** The first scenario that matches the user's message answers it. */
export const SCENARIOS: readonly Scenario[] = [];
