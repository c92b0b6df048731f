import type { TargetFacts } from '../../core/browser/policy/policyProtocol';
import { RATE_UNIT } from '../../core/browser/policy/unitRate';
import { listAncestors } from '../dom/composedTree';
import { isElementVisible } from '../dom/visibility';
import { getVisibleLines, getVisibleText } from '../dom/visibleText';

const NUMBER = String.raw`\d+(?:[.,'’]\d+|\s\d{3}(?!\d))*`;
const CODE = 'USD|EUR|GBP|CHF|CAD|AUD|NZD|JPY|CNY|INR|SEK|NOK|DKK|PLN|CZK|BRL|MXN|SGD|AED|KWD|ZAR';
const AMOUNT = new RegExp(
  String.raw`(?:(?:[A-Z]{0,2}\p{Sc}|${CODE})\s?${NUMBER}(?:\s(?:${CODE}))?|${NUMBER}\s?(?:\p{Sc}(?!\d)|${CODE}|zł|Kč|円))(?:${RATE_UNIT})?`,
  'u',
);
const TOTAL_LABEL =
  /\b(total|totale|totaal|due|to pay|deposit|gesamt\w*|summe|montant|importe)\b|合計|总计|итого/i;
const MAX_ROW_COUNT = 8;
const MAX_ROW_TEXT_LENGTH = 120;

/** Returns the containers of `target`, nearest first, up to its dialog or the main content. */
export function listContainers(target: Element): Element[] {
  const ancestors = listAncestors(target);
  const boundaryIndex = ancestors.findIndex((ancestor) =>
    ancestor.matches('dialog,[role=dialog],[role=alertdialog],main,body'),
  );
  return ancestors.slice(0, boundaryIndex + 1);
}

/** Prefers the amount on the control, then the nearest total, then the nearest amount. */
export function readAmountText(target: Element, label: string): string | null {
  const labelAmount = AMOUNT.exec(label)?.[0];
  if (labelAmount) return labelAmount;

  let nearestAmount: string | undefined;
  for (const container of listContainers(target)) {
    const lines = getVisibleLines(container);
    const totals = lines.flatMap((line, index) => {
      const labelIndex = line.search(TOTAL_LABEL);
      if (labelIndex < 0) return [];
      const candidates = [line.slice(labelIndex), line, lines[index + 1] ?? ''];
      return candidates.flatMap((text) => AMOUNT.exec(text)?.[0] ?? []).slice(0, 1);
    });
    if (totals.length > 0) return totals.at(-1) ?? null;
    nearestAmount ??= lines.flatMap((line) => AMOUNT.exec(line)?.[0] ?? []).at(-1);
  }
  return nearestAmount ?? null;
}

/** Reads the nearest description list or two-column table. */
export function readSummaryRows(target: Element): TargetFacts['summaryRows'] {
  for (const container of listContainers(target)) {
    const rows = [...container.querySelectorAll('dt,tr>:first-child:nth-last-child(2)')]
      .filter(isElementVisible)
      .map((term) => ({
        label: getVisibleText(term),
        value: term.nextElementSibling ? getVisibleText(term.nextElementSibling) : '',
      }))
      .filter(({ label, value }) => label && value && (label + value).length < MAX_ROW_TEXT_LENGTH);
    if (rows.length > 0) return rows.slice(0, MAX_ROW_COUNT);
  }
  return [];
}

export function readHeadingText(target: Element): string | null {
  for (const container of listContainers(target)) {
    const heading = [...container.querySelectorAll('h1,h2,h3')].find(isElementVisible);
    if (heading) return describeHeading(heading).slice(0, MAX_ROW_TEXT_LENGTH) || null;
  }
  return null;
}

/** A heading such as "Your details" is joined with a line below it that has a date or a number. */
function describeHeading(heading: Element): string {
  const nextElement = heading.nextElementSibling;
  const nextText =
    nextElement?.matches('p') && isElementVisible(nextElement) ? getVisibleText(nextElement) : '';
  const headingText = getVisibleText(heading);
  const isSummaryLine = /\d/.test(nextText) && !AMOUNT.test(nextText);
  return isSummaryLine && !/\d/.test(headingText) ? `${headingText}: ${nextText}` : headingText;
}
