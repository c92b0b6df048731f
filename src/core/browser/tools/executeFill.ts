import { getControlKey, type ReferencedControl } from '../snapshot/createReferenceTable';
import type { ActionResult } from './ActionResult';
import { listNewControls } from './listNewControls';
import { observeEffects } from './observeEffects';
import type { RunBrowser } from './RunBrowser';

const MIN_SUGGESTION_MATCH_LENGTH = 3;

/** Types or selects, then reads the field back once the page has reacted. */
export async function executeFill(
  runBrowser: RunBrowser,
  fill: { kind: 'type' | 'select'; control: ReferencedControl; value: string },
): Promise<ActionResult> {
  const { kind, value } = fill;
  const { documentId, elementId } = fill.control;
  const driver = runBrowser.getDriver();
  const before = runBrowser.state.content ?? (await runBrowser.readPage());
  let newControls: ReferencedControl[] = [];
  const result = await observeEffects(runBrowser, async () => {
    const action = { kind, elementId, value };
    const outcome = await driver.sendCommand('performAction', action, { documentId });
    if (outcome.kind === 'refused') return outcome;
    runBrowser.state.hasEnteredData = true;
    await driver.waitForPageIdle(documentId);
    if (!outcome.isFocused || driver.getOrigin(documentId) === null) return undefined;

    // Leaving a field makes the page validate it, but also closes its suggestions.
    newControls = listNewControls(before, await driver.readPage());
    if (newControls.length > 0 || fill.control.role === 'combobox') return undefined;
    await driver.sendCommand('blurField', null, { documentId });
    await driver.waitForPageIdle(documentId);
    return undefined;
  });
  if (result.isError) return result;
  const suggestions = newControls.filter((control) => isSuggestion(control, value));
  if (suggestions.length > 0) {
    for (const control of suggestions) runBrowser.state.suggestionKeys.add(getControlKey(control));
    return {
      text: 'Done. Suggestions appeared: click one, or the site may refuse the text.',
      summary: 'Suggestions appeared',
      stopReason: 'a suggestion must be clicked first',
    };
  }
  if (result.stopReason) return result;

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

/** Typing also reveals controls that are not suggestions, such as "Clear" or a further field. */
function isSuggestion(control: ReferencedControl, typedText: string): boolean {
  if (control.role === 'option' || control.isListItem) return true;
  const repeatsText =
    typedText.length >= MIN_SUGGESTION_MATCH_LENGTH && containsValue(control.name, typedText);
  return control.role === 'button' && repeatsText;
}

/** An input mask may add punctuation and a prefix. */
function containsValue(actualValue: string, expectedValue: string): boolean {
  const normalize = (text: string): string => text.replace(/[\s()+./,-]/g, '').toLowerCase();
  return normalize(actualValue).includes(normalize(expectedValue));
}
