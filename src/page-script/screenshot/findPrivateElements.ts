import { iterateElements } from '../dom/composedTree';
import { getFieldValue } from '../dom/controls';
import { getFrameDocumentId } from '../dom/frames';

/** Returns the elements that show a match of `patterns`, and the frames that cannot be searched. */
export function findPrivateElements(patterns: RegExp[]): Element[] {
  const elements = [...iterateElements(document)];
  const isPrivate = (element: Element): boolean =>
    element instanceof HTMLIFrameElement
      ? getFrameDocumentId(element) === undefined
      : patterns.some((pattern) => getFieldValue(element).search(pattern) >= 0);
  const roots = [document, ...elements.flatMap(({ shadowRoot }) => shadowRoot ?? [])];
  const textNodes = roots.flatMap(listTextNodes);
  // Markup can split a value in the middle of a word or between two words.
  const matchingNodes = ['', ' '].flatMap((separator) =>
    findMatchingNodes(textNodes, separator, patterns),
  );
  return [...elements.filter(isPrivate), ...matchingNodes.map(getContainingElement)];
}

function listTextNodes(root: Node): Text[] {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const nodes: Text[] = [];
  while (walker.nextNode()) nodes.push(walker.currentNode as Text);
  return nodes;
}

function findMatchingNodes(nodes: Text[], separator: string, patterns: RegExp[]): Text[] {
  const text = nodes.map(({ data }) => data).join(separator);
  const matches = patterns.flatMap((pattern) => [...text.matchAll(pattern)]);
  let nextOffset = 0;
  return nodes.filter(({ length }) => {
    const offset = nextOffset;
    nextOffset += length + separator.length;
    return matches.some(
      (match) => match.index < offset + length && match.index + match[0].length > offset,
    );
  });
}

/** Opacity has no effect on an element without a box, so its parent is used. */
function getContainingElement(node: Node): Element {
  const parent = node.parentElement ?? (node.parentNode as ShadowRoot).host;
  return getComputedStyle(parent).display === 'contents' ? getContainingElement(parent) : parent;
}
