import { addWindowListener } from '../addWindowListener';
import { replaceFunction } from '../replaceFunction';
import { interceptRequest } from './interceptRequest';
import { encodeFormData } from './requestBody';

const FORM_SETTINGS = ['method', 'enctype', 'target', 'accept-charset'];
const submitNatively = Reflect.get(HTMLFormElement.prototype, 'submit') as () => void;

/**
 * Main world. Routes form submissions through `interceptRequest`. A POST that escapes these hooks,
 * for example after `stopImmediatePropagation`, is dropped by the native navigation policy.
 */
export function hookForms(): void {
  replaceFunction(HTMLFormElement.prototype, 'submit', (submit, _, form) =>
    isSubmissionPassed(form, null) ? submit() : undefined,
  );
  addWindowListener('submit', watchSubmitEvent, true);
  // A `submit` event does not leave its shadow root.
  replaceFunction(Element.prototype, 'attachShadow', (attachShadow, parameters) => {
    const root = attachShadow(...parameters) as ShadowRoot;
    root.addEventListener('submit', watchSubmitEvent, true);
    return root;
  });
}

/** Decides after the page's last listener, wherever on the path the propagation stops. */
function watchSubmitEvent(event: Event): void {
  const { target: form, submitter = null } = event as SubmitEvent;
  if (!event.isTrusted || !(form instanceof HTMLFormElement)) return;
  const path = event.composedPath();
  const listeners = new AbortController();
  const decideAtEnd = (currentEvent: Event): void => {
    const isAtEnd =
      event.currentTarget === path.at(-1) && event.eventPhase === Event.BUBBLING_PHASE;
    if (currentEvent !== event || !(event.cancelBubble || isAtEnd)) return;
    listeners.abort();
    if (event.defaultPrevented) return;
    if (!isSubmissionPassed(form, submitter)) event.preventDefault();
  };
  for (const target of path) {
    for (const capture of [true, false]) {
      target.addEventListener('submit', decideAtEnd, { capture, signal: listeners.signal });
    }
  }
  setTimeout(() => listeners.abort());
}

function isSubmissionPassed(form: HTMLFormElement, submitter: HTMLElement | null): boolean {
  const getSetting = (name: string): string =>
    submitter?.getAttribute(`form${name}`) ?? form.getAttribute(name) ?? '';
  const method = getSetting('method').toUpperCase();
  if (method === 'DIALOG' || !form.isConnected) return true;

  const url = new URL(getSetting('action') || location.href, document.baseURI).href;
  // A `javascript:` action sends nothing by itself.
  if (!url.startsWith('http')) return true;
  const entries = new FormData(form, submitter);
  const settings = FORM_SETTINGS.map((name) => [name, getSetting(name)] as const);
  return interceptRequest({
    kind: 'form',
    method: method === 'POST' ? 'POST' : 'GET',
    url,
    body: encodeFormData(entries),
    sendLater: () => submitCopy([['action', url], ...settings], entries),
  }).isPassed;
}

/** `submit()` would lose the submitter, and `requestSubmit()` could send changed values. */
function submitCopy(attributes: (readonly [string, string])[], entries: FormData): void {
  const form = document.createElement('form');
  form.hidden = true;
  for (const [name, value] of attributes) if (value) form.setAttribute(name, value);
  form.addEventListener('formdata', (event) => {
    event.stopPropagation();
    for (const [name, value] of entries) event.formData.append(name, value);
  });
  document.documentElement.append(form);
  submitNatively.call(form);
}
