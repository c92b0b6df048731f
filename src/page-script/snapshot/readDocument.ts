import type { DocumentContent, PageItem, PageRegion } from '../../core/browser/pageProtocol';
import { isScrollContainer } from '../actions/scrollPage';
import { getChildNodes } from '../dom/composedTree';
import { getControlRole, isEditingHost, NATIVE_CONTROL_SELECTOR } from '../dom/controls';
import { getElementId } from '../dom/elementRegistry';
import { getFrameDocumentId } from '../dom/frames';
import { getVisibleTarget, isSubtreeHidden, isTextVisible, isToggleInput } from '../dom/visibility';
import { isInline, normalizeText, OPAQUE_TAGS } from '../dom/visibleText';
import { describeControl } from './describeControl';
import { getRegion } from './getRegion';
import { listClickTargets } from './listClickTargets';

/** A handler on an element with more text than this is event delegation. */
const MAX_CLICKABLE_TEXT_LENGTH = 200;
const NESTED_CONTROL_SELECTOR = `${NATIVE_CONTROL_SELECTOR},[role=button],[role=option],[onclick]`;
const PRICE_SELECTOR = '[itemprop=price],[class*=price i],[id*=price i]';

interface Scope {
  region: PageRegion;
  headingLevel?: number;
  /** True inside a label, whose text is already the name of its control. */
  isLabel: boolean;
  hasPointerCursor: boolean;
}

interface Traversal {
  items: PageItem[];
  /** Inline text that has not yet reached the end of its block. */
  lineText: string;
  /** True when the markup calls a part of `lineText` a price. */
  isPriceLine: boolean;
  clickTargets: Set<EventTarget | undefined>;
}

/** Lists the visible text and controls in reading order, in one pass over the composed tree. */
export function readDocument(): DocumentContent {
  const traversal: Traversal = {
    items: [],
    lineText: '',
    isPriceLine: false,
    clickTargets: listClickTargets(),
  };
  const scope: Scope = { region: 'other', isLabel: false, hasPointerCursor: false };
  if (document.body) visitElement(document.body, scope, traversal);
  endLine(scope, traversal);
  return { url: location.href, title: normalizeText(document.title), items: traversal.items };
}

function visitElement(element: Element, parentScope: Scope, traversal: Traversal): void {
  const style = getComputedStyle(element);
  if (isSubtreeHidden(element, style)) return;
  const scope = getScope(element, style, parentScope);

  const item = createItem(element, style, scope, parentScope, traversal);
  if (item) {
    endLine(parentScope, traversal);
    traversal.items.push(item);
    if (item.kind === 'control' && item.role !== 'scrollarea' && !hasNestedControl(element)) return;
  }
  if (OPAQUE_TAGS.has(element.localName)) return;

  const isCell = style.display === 'table-cell' || element.localName === 'dd';
  const isBlock = !isCell && (!isInline(element, style) || scope.region !== parentScope.region);
  const isStruckThrough = style.textDecorationLine.includes('line-through');
  if (isBlock) endLine(parentScope, traversal);
  if (isCell && traversal.lineText.trim()) traversal.lineText += ' | ';
  if (isStruckThrough) traversal.lineText += ' ~~';
  for (const child of getChildNodes(element)) {
    if (child instanceof Element) visitElement(child, scope, traversal);
    else if (child instanceof Text && !scope.isLabel) {
      if (!child.data.trim() || isTextVisible(element, style)) traversal.lineText += child.data;
    }
  }
  if (isStruckThrough) traversal.lineText += '~~ ';
  if (traversal.lineText.trim() && element.matches(PRICE_SELECTOR)) traversal.isPriceLine = true;
  if (isBlock && element.localName !== 'dt') endLine(scope, traversal);
}

function getScope(element: Element, style: CSSStyleDeclaration, parentScope: Scope): Scope {
  const headingLevel = /^h([1-6])$/.exec(element.localName)?.[1];
  const control = element instanceof HTMLLabelElement ? element.control : null;
  return {
    region: getRegion(element, style, parentScope.region),
    headingLevel: headingLevel ? Number(headingLevel) : parentScope.headingLevel,
    isLabel: parentScope.isLabel || (control !== null && getVisibleTarget(control) !== null),
    hasPointerCursor: style.cursor === 'pointer',
  };
}

function createItem(
  element: Element,
  style: CSSStyleDeclaration,
  scope: Scope,
  parentScope: Scope,
  traversal: Traversal,
): PageItem | null {
  if (style.visibility !== 'visible') return null;
  const { region } = scope;
  if (element instanceof HTMLIFrameElement) {
    const documentId = getFrameDocumentId(element);
    return documentId && element.clientHeight > 1 ? { kind: 'frame', region, documentId } : null;
  }
  const role = getControlRole(element);
  if (role) return describeControl(element, role, region);

  // A styled checkbox hides its input, so its label stands for it.
  const control = element instanceof HTMLLabelElement ? element.control : null;
  if (isToggleInput(control) && getVisibleTarget(control) === element) {
    return describeControl(control, control.type, region);
  }
  if (isScrollContainer(element, style)) {
    const elementId = getElementId(element);
    const name = normalizeText(element.getAttribute('aria-label'));
    return {
      kind: 'control',
      region,
      elementId,
      role: 'scrollarea',
      name,
      states: [],
      isField: false,
    };
  }
  const looksClickable = scope.hasPointerCursor && !parentScope.hasPointerCursor;
  if (scope.isLabel || (!looksClickable && !traversal.clickTargets.has(element))) return null;
  if (isDelegatingClicks(element, traversal) || isCaption(element)) return null;
  return describeControl(element, 'button', region);
}

/** The caption of a custom field has a click handler that only focuses the field. */
function isCaption({ id, parentElement }: Element): boolean {
  return (
    id !== '' && !!parentElement?.querySelector(`[role][aria-labelledby~="${CSS.escape(id)}"]`)
  );
}

function isDelegatingClicks(element: Element, traversal: Traversal): boolean {
  if (element === document.body || element.shadowRoot || hasNestedControl(element)) return true;
  if (normalizeText(element.textContent).length > MAX_CLICKABLE_TEXT_LENGTH) return true;
  return [...element.querySelectorAll('*')].some((child) => traversal.clickTargets.has(child));
}

function hasNestedControl(element: Element): boolean {
  return !isEditingHost(element) && element.querySelector(NESTED_CONTROL_SELECTOR) !== null;
}

function endLine({ region, headingLevel }: Scope, traversal: Traversal): void {
  const text = normalizeText(traversal.lineText);
  const isPrice = traversal.isPriceLine || undefined;
  traversal.lineText = '';
  traversal.isPriceLine = false;
  if (/[\p{L}\p{N}]/u.test(text))
    traversal.items.push({ kind: 'text', region, text, headingLevel, isPrice });
}
