import type { ControlItem } from '../pageProtocol';

export type ReferencedControl = ControlItem & { documentId: string };

/** The numbers by which the model addresses elements. No number is used twice in a run. */
export interface ReferenceTable {
  assignReference(control: ReferencedControl): number;
  /** Returns undefined for a control that the model has not been shown. */
  findReference(control: ReferencedControl): number | undefined;
  findControl(elementRef: number): ReferencedControl | undefined;
}

export function getControlKey({ documentId, elementId }: ReferencedControl): string {
  return `${documentId}:${elementId}`;
}

export function createReferenceTable(): ReferenceTable {
  const referencesByKey = new Map<string, number>();
  const controlsByReference = new Map<number, ReferencedControl>();

  return {
    assignReference(control) {
      const elementRef = referencesByKey.get(getControlKey(control)) ?? referencesByKey.size + 1;
      referencesByKey.set(getControlKey(control), elementRef);
      controlsByReference.set(elementRef, control);
      return elementRef;
    },
    findReference: (control) => referencesByKey.get(getControlKey(control)),
    findControl: (elementRef) => controlsByReference.get(elementRef),
  };
}
