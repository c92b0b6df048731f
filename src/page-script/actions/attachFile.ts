import type { ActionOutcome } from '../../core/browser/actionProtocol';
import type { UploadedFile } from '../../core/browser/policy/policyProtocol';
import { listAncestors } from '../dom/composedTree';
import { findElement } from '../dom/elementRegistry';
import { markActionStarted } from '../idle/pageActivity';

/** Sites hide the file input behind a label or a button, so the nearest one is used. */
export function findFileInput(elementId: number): HTMLInputElement | null {
  const element = findElement(elementId);
  const control = element instanceof HTMLLabelElement ? element.control : element;
  if (control instanceof HTMLInputElement && control.type === 'file') return control;
  const inputs = (element ? listAncestors(element) : []).map((ancestor) =>
    ancestor.querySelector<HTMLInputElement>('input[type=file]:enabled'),
  );
  return inputs.find(Boolean) ?? null;
}

export function attachFile(input: { elementId: number; file: UploadedFile }): ActionOutcome {
  const fileInput = findFileInput(input.elementId);
  if (!fileInput) return { kind: 'refused', reason: 'stale' };
  const { name, mediaType, base64 } = input.file;
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const transfer = new DataTransfer();
  transfer.items.add(new File([bytes], name, { type: mediaType }));
  markActionStarted(fileInput);
  fileInput.files = transfer.files;
  for (const type of ['input', 'change'])
    fileInput.dispatchEvent(new Event(type, { bubbles: true }));
  return { kind: 'performed' };
}
