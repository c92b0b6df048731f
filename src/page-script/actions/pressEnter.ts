import { iterateElements } from '../dom/composedTree';

type SubmitButton = HTMLButtonElement | HTMLInputElement;

export function isSubmitButton(element: Element): element is SubmitButton {
  const isButton = element instanceof HTMLButtonElement || element instanceof HTMLInputElement;
  return isButton && ['submit', 'image'].includes(element.type) && element.form !== null;
}

/** Returns the button that Enter presses. `form.elements` omits image buttons. */
export function findDefaultButton(form: HTMLFormElement): SubmitButton | undefined {
  const elements = [...iterateElements(form.getRootNode() as Document | ShadowRoot)];
  return elements.filter(isSubmitButton).find((button) => button.form === form);
}

/**
 * Emulates implicit submission, because a synthetic key event submits nothing. Returns false when
 * `canSubmit` is false after the page has handled the key events.
 */
export function pressEnter(element: Element, canSubmit: () => boolean): boolean {
  const init = {
    key: 'Enter',
    code: 'Enter',
    keyCode: 13,
    bubbles: true,
    cancelable: true,
    composed: true,
  };
  const isDefaultAllowed =
    element.dispatchEvent(new KeyboardEvent('keydown', init)) &&
    element.dispatchEvent(new KeyboardEvent('keypress', { ...init, charCode: 13 }));
  element.dispatchEvent(new KeyboardEvent('keyup', init));
  if (!isDefaultAllowed || !(element instanceof HTMLInputElement) || !element.form) return true;
  if (!canSubmit()) return false;

  const defaultButton = findDefaultButton(element.form);
  if (defaultButton) defaultButton.click();
  else HTMLFormElement.prototype.requestSubmit.call(element.form);
  return true;
}
