/** Returns the rendered children: the open shadow tree, a slot's assigned nodes, or the DOM's. */
export function getChildNodes(element: Element): Iterable<Node> {
  if (element.shadowRoot) return element.shadowRoot.childNodes;
  if (element instanceof HTMLSlotElement) {
    const assignedNodes = element.assignedNodes();
    if (assignedNodes.length > 0) return assignedNodes;
  }
  return element.childNodes;
}

export function getParentElement(element: Element): Element | null {
  const parent = element.assignedSlot ?? element.parentNode;
  if (parent instanceof ShadowRoot) return parent.host;
  return parent instanceof Element ? parent : null;
}

/** Returns `element` and its ancestors, nearest first, across shadow roots. */
export function listAncestors(element: Element): Element[] {
  const ancestors: Element[] = [];
  for (let current: Element | null = element; current; current = getParentElement(current)) {
    ancestors.push(current);
  }
  return ancestors;
}

/** Yields every element under `root`, including those in open shadow roots. */
export function* iterateElements(root: ParentNode): Generator<Element> {
  for (const element of root.querySelectorAll('*')) {
    yield element;
    if (element.shadowRoot) yield* iterateElements(element.shadowRoot);
  }
}

/** Joins the values of the attributes that `element` has. */
export function joinAttributes(element: Element, names: string[]): string {
  return names.flatMap((name) => element.getAttribute(name) ?? []).join(' ');
}
