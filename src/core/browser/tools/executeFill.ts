import type { PageContent } from '../driver/PageDriver';
import type { ReferencedControl } from '../snapshot/createReferenceTable';
import type { ActionResult } from './ActionResult';
import { observeEffects } from './observeEffects';
import type { RunBrowser } from './RunBrowser';

/** Types or selects, then reads the field back once the page has reacted. */
export async function executeFill(
  runBrowser: RunBrowser,
  fill: { kind: 'type' | 'select'; control: ReferencedControl; value: string },
): Promise<ActionResult> {
  const { kind, value } = fill;
  const { documentId, elementId } = fill.control;
  const driver = runBrowser.getDriver();
  const before = runBrowser.state.content ?? (await runBrowser.readPage());
  let hasSuggestions = false;
  const result = await observeEffects(runBrowser, async () => {
    const action = { kind, elementId, value };
    const outcome = await driver.sendCommand('performAction', action, { documentId });
    if (outcome.kind === 'refused') return outcome;
    runBrowser.state.hasEnteredData = true;
    await driver.waitForPageIdle(documentId);
    if (!outcome.isFocused || driver.getOrigin(documentId) === null) return undefined;

    // Leaving a field makes the page validate it, but also closes its suggestions.
    hasSuggestions = hasNewControl(before, await driver.readPage());
    if (hasSuggestions || fill.control.role === 'combobox') return undefined;
    await driver.sendCommand('blurField', null, { documentId });
    await driver.waitForPageIdle(documentId);
    return undefined;
  });
  if (result.isError) return result;
  if (result.isLast)
    return hasSuggestions ? { ...result, summary: 'Suggestions appeared' } : result;

  const field = runBrowser.state.content?.items.find(
    (item) =>
      item.kind === 'control' && item.documentId === documentId && item.elementId === elementId,
  );
  const isRejected =
    field?.kind === 'control' && !field.options && !containsValue(field.value ?? '', value);
  if (!isRejected) return { ...result, summary: kind === 'select' ? 'Selected' : 'Filled in' };
  return {
    text: 'The field did not keep the value. Dates are YYYY-MM-DD and times HH:MM in native fields.',
    summary: 'The page changed or refused it',
    pageDetail: `The field holds ${JSON.stringify(field.value ?? '')}`,
    isError: true,
  };
}

function hasNewControl(before: PageContent, after: PageContent): boolean {
  const listControlKeys = ({ items }: PageContent): string[] =>
    items.flatMap((item) =>
      item.kind === 'control' ? `${item.documentId}:${item.elementId}` : [],
    );
  const previousKeys = new Set(listControlKeys(before));
  return listControlKeys(after).some((key) => !previousKeys.has(key));
}

/** An input mask may add punctuation and a prefix. */
function containsValue(actualValue: string, expectedValue: string): boolean {
  const normalize = (text: string): string => text.replace(/[\s()+./,-]/g, '').toLowerCase();
  return normalize(actualValue).includes(normalize(expectedValue));
}
