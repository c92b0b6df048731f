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
  const result = await observeEffects(runBrowser, async () => {
    const action = { kind, elementId, value };
    const outcome = await driver.sendCommand('performAction', action, { documentId });
    if (outcome.kind === 'refused') return outcome;
    runBrowser.state.hasEnteredData = true;
    await driver.waitForPageIdle(documentId);
    return undefined;
  });
  if (result.isError || result.isLast) return result;

  const field = runBrowser.state.content?.items.find(
    (item) =>
      item.kind === 'control' && item.documentId === documentId && item.elementId === elementId,
  );
  const isRejected =
    field?.kind === 'control' && !field.options && !containsValue(field.value ?? '', value);
  if (!isRejected) return { text: 'Done.', summary: 'Accepted' };
  return {
    text: 'The field did not keep the value. Dates are YYYY-MM-DD and times HH:MM in native fields.',
    summary: 'The page changed or refused it',
    pageDetail: `The field holds ${JSON.stringify(field.value ?? '')}`,
    isError: true,
  };
}

/** An input mask may add punctuation and a prefix. */
function containsValue(actualValue: string, expectedValue: string): boolean {
  const normalize = (text: string): string => text.replace(/[\s()+./,-]/g, '').toLowerCase();
  return normalize(actualValue).includes(normalize(expectedValue));
}
