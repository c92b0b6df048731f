import type { ConfirmationDialog } from '../../src/core/device/DevicePlatform';

const TOAST_DURATION_MS = 2500;

function appendElement<Tag extends keyof HTMLElementTagNameMap>(
  parent: Element,
  tag: Tag,
  className: string,
  textContent = '',
): HTMLElementTagNameMap[Tag] {
  return parent.appendChild(Object.assign(document.createElement(tag), { className, textContent }));
}

/** Covers the page with a system-style alert, and returns it for buttons to be added. */
export function showSystemAlert(title: string, message = ''): HTMLDialogElement {
  const dialog = appendElement(document.body, 'dialog', 'system-alert');
  dialog.role = 'alertdialog';
  dialog.ariaLabel = title;
  appendElement(dialog, 'h2', '', title);
  appendElement(dialog, 'p', '', message);
  dialog.addEventListener('close', () => dialog.remove());
  dialog.showModal();
  return dialog;
}

export function showConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: ConfirmationDialog): Promise<boolean> {
  const dialog = showSystemAlert(title, message);
  const actions = appendElement(dialog, 'div', 'actions');
  appendElement(actions, 'button', '', cancelLabel).onclick = () => dialog.close();
  appendElement(
    actions,
    'button',
    isDestructive ? 'destructive' : 'primary',
    confirmLabel,
  ).onclick = () => dialog.close('confirmed');
  return new Promise((resolve) =>
    dialog.addEventListener('close', () => resolve(dialog.returnValue === 'confirmed')),
  );
}

/** Names an effect that would leave the app on a phone, such as opening the share sheet. */
export function showSystemToast(text: string): void {
  const toast = appendElement(document.body, 'div', 'system-toast', text);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

export async function showBiometricPrompt(label: string, durationMs: number): Promise<void> {
  const prompt = appendElement(document.body, 'div', 'biometric-prompt', label);
  await new Promise((resolve) => setTimeout(resolve, durationMs));
  prompt.remove();
}
