import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';

/** Returns the WCAG A and AA violations of the current screen, and its undersized controls. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // The autocomplete values are React Native's, some of which HTML does not define.
    .disableRules('autocomplete-valid')
    .analyze();
  const undersizedControls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => !control.closest('[aria-hidden=true]'))
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            (control) =>
              `target-size: "${control.ariaLabel ?? control.innerText}" is ${control.offsetWidth} by ${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    ),
    ...undersizedControls,
  ];
}
