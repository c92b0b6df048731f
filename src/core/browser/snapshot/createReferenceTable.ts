import type { ControlItem } from '../pageProtocol';

export type ReferencedControl = ControlItem & { documentId: string };

/** The numbers by which the model addresses elements. No number is used twice in a run. */
export interface ReferenceTable {
  assignReference(control: ReferencedControl): number;
  /** Returns undefined for a control that the model has not been shown. */
  findReference(control: ReferencedControl): number | undefined;
  findControl(elementRef: number): ReferencedControl | undefined;
}

export function createReferenceTable(): ReferenceTable {
  const referencesByKey = new Map<string, number>();
  const controlsByReference = new Map<number, ReferencedControl>();
  const getKey = (control: ReferencedControl): string =>
    `${control.documentId}:${control.elementId}`;

  return {
    assignReference(control) {
      const elementRef = referencesByKey.get(getKey(control)) ?? referencesByKey.size + 1;
      referencesByKey.set(getKey(control), elementRef);
      controlsByReference.set(elementRef, control);
      return elementRef;
    },
    findReference: (control) => referencesByKey.get(getKey(control)),
    findControl: (elementRef) => controlsByReference.get(elementRef),
  };
}
