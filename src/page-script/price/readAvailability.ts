import type { VariantOption } from '../../core/browser/productProtocol';
import { joinAttributes, listAncestors } from '../dom/composedTree';
import { getVisibleTarget, isElementVisible } from '../dom/visibility';
import { normalizeText } from '../dom/visibleText';

const SOLD_OUT =
  /sold[ -]?out|out[ -]of[ -]stock|unavailable|no longer available|ausverkauft|nicht (verfügbar|lieferbar)|épuisé|rupture de stock|indisponible|agotado|esgotado|esaurito|uitverkocht|niedostępny|vyprodáno|нет в наличии|売り切れ|在庫切れ|缺货|售完|품절/i;
const BUY_LABEL =
  /add to (cart|bag|basket)|buy (it )?now|in den warenkorb|ajouter au panier|(añadir|agregar) a|adicionar ao|comprar|aggiungi al|in winkelwagen|do koszyka|do košíku|в корзину|купить|カートに|加入購物車|加入购物车|장바구니/i;
const VARIANT_GROUP = /size|colou?r|variant|swatch|größe|farbe|taille|couleur|talla|taglia/i;
// An option with an empty value is a prompt, such as "Choose a size".
const VARIANT_SELECTOR =
  'option:not([value=""]), input[type=radio], [role=radio], [role=option], button';
const MAX_LABEL_LENGTH = 60;
const MAX_VARIANT_COUNT = 150;

function isDisabled(element: Element): boolean {
  return element.matches(':disabled, [aria-disabled=true]');
}

function isInVariantGroup(element: Element): boolean {
  return listAncestors(element)
    .slice(0, 4)
    .some((ancestor) =>
      VARIANT_GROUP.test(
        `${joinAttributes(ancestor, ['name', 'id', 'class', 'aria-label'])} ${ancestor.querySelector(':scope > legend')?.textContent}`,
      ),
    );
}

function toVariantOption(element: Element): VariantOption {
  const labelElement = (element instanceof HTMLInputElement && element.labels?.[0]) || element;
  const label =
    normalizeText(labelElement.textContent) || joinAttributes(element, ['aria-label', 'value']);
  const names = [element, labelElement]
    .map((each) => joinAttributes(each, ['class', 'aria-label', 'title']))
    .join(' ');
  return {
    label: label.replace(SOLD_OUT, '').replace(/[\s(),–-]+$/, ''),
    isSelected: element.matches(
      ':checked, [aria-checked=true], [aria-pressed=true], [aria-selected=true]',
    ),
    isAvailable:
      !isDisabled(element) &&
      !SOLD_OUT.test(`${label} ${names}`) &&
      !getComputedStyle(labelElement).textDecorationLine.includes('line-through'),
  };
}

export function readVariantOptions(): VariantOption[] {
  return [...document.querySelectorAll(VARIANT_SELECTOR)]
    .filter(
      (element) =>
        isInVariantGroup(element) && getVisibleTarget(element.closest('select') ?? element),
    )
    .map(toVariantOption)
    .filter(({ label }) => label && label.length <= MAX_LABEL_LENGTH)
    .slice(0, MAX_VARIANT_COUNT);
}

/** The first button that buys or says "sold out" decides. Without one, `productText` does. */
export function readVisibleStock(productText: string): boolean | null {
  for (const button of document.querySelectorAll('button, input[type=submit], [role=button]')) {
    const label =
      normalizeText(button.textContent) || joinAttributes(button, ['value', 'aria-label']);
    const isBuyButton = BUY_LABEL.test(label);
    const isSoldOutButton = SOLD_OUT.test(label) && !isInVariantGroup(button);
    if (!(isBuyButton || isSoldOutButton) || !isElementVisible(button)) continue;
    if (isSoldOutButton) return false;
    // A buy button is also disabled while no size is chosen.
    if (!isDisabled(button)) return true;
    break;
  }
  if (SOLD_OUT.test(productText)) return false;
  return /(?<!back |not )\bin stock\b/i.test(productText) ? true : null;
}
