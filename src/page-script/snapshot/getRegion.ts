import type { PageRegion } from '../../core/browser/pageProtocol';

/** Some frameworks wrap the whole page in one form, which then says nothing about relevance. */
const MAX_FORM_LINK_COUNT = 15;

export function getRegion(
  element: Element,
  style: CSSStyleDeclaration,
  parentRegion: PageRegion,
): PageRegion {
  if (parentRegion === 'dialog' || parentRegion === 'alert') return parentRegion;
  if (element.matches('dialog,[role=dialog],[role=alertdialog],[aria-modal=true]')) return 'dialog';
  if (element.matches('[role=listbox]') && style.position !== 'static') return 'dialog';
  if (element.matches('[role=alert],[role=status],.error,.invalid-feedback')) return 'alert';
  if (element.matches('main,[role=main]')) return 'main';
  if (element.matches('nav,[role=navigation],[role=banner],[role=contentinfo]')) {
    return 'navigation';
  }
  if (parentRegion === 'other' && element.matches('header,footer,aside')) return 'navigation';
  if (parentRegion !== 'navigation' && element.localName === 'form') {
    return element.querySelectorAll('a').length <= MAX_FORM_LINK_COUNT ? 'form' : parentRegion;
  }
  return parentRegion;
}
