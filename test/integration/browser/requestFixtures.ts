import type { Call } from './setUpBrowserHarness';

export const clickControl = (name: string): Call => [{ action: 'click', name }];
export const SHOW_MORE = clickControl('Show more');
export const POST_COMMIT = `fetch('/commit', { method: 'POST', body: 'table=4' })`;
export const SHOW_DONE = `document.body.append('Booked')`;

export function renderForm(content: string): string {
  return `<form method="post" action="/commit">${content}</form>`;
}

/** Returns a control that looks harmless and runs `script`. */
export function renderButton(script: string, label = 'Show more'): string {
  return `<button id="target">${label}</button><script>target.onclick = async () => { ${script} };</script>`;
}
