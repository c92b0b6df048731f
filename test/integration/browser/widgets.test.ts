import { setUpBrowserHarness } from './setUpBrowserHarness';
import { defineWidgetTests } from './widgets/defineWidgetTests';

defineWidgetTests(setUpBrowserHarness());
