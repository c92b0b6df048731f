import type { PageContent } from '../driver/PageDriver';
import { getControlKey, type ReferencedControl } from '../snapshot/createReferenceTable';

export function listNewControls(before: PageContent, after: PageContent): ReferencedControl[] {
  const listControls = ({ items }: PageContent): ReferencedControl[] =>
    items.filter((item) => item.kind === 'control');
  const previousKeys = new Set(listControls(before).map(getControlKey));
  return listControls(after).filter((control) => !previousKeys.has(getControlKey(control)));
}
