import type { ContentItem } from '../driver/PageDriver';
import type { ControlItem } from '../pageProtocol';

/** A lower rank gets its share of the token limit first. */
export const RANKS = { urgent: 0, field: 1, lead: 2, main: 3, other: 4, navigation: 5 };

export interface SnapshotLine {
  item: ContentItem;
  /** Equal for two lines exactly when the model would read the same thing about the same item. */
  key: string;
  /** Without the element reference. */
  text: string;
  rank: number;
}

const TEXT_CHUNK = /\S.{0,399}(?=\s|$)|\S{400}/g;
const MAX_VALUE_LENGTH = 300;
const MAX_OPTION_COUNT = 10;
const PRICE = /[$€£¥₹₩₽]\s?\d|\d\s?([€£₽円]|zł|kr|Kč)|\b(USD|EUR|GBP|CHF)\b|^\d+[.,]\d\d$/;
/** How many lines of each kind precede the rest of their region. */
const LEAD_QUOTAS = { price: 5, navigation: 6, afterTitle: 20, navigationField: 2 };

export function createSnapshotLines(items: ContentItem[], isDetailed = false): SnapshotLine[] {
  const titleIndex = items.findIndex(
    (item) => item.kind === 'text' && item.headingLevel === 1 && item.region !== 'navigation',
  );
  const quotas = { ...LEAD_QUOTAS };

  function getRank(item: ContentItem, text: string, index: number): number {
    const isField = item.kind === 'control' && item.isField;
    if (item.region === 'dialog' || item.region === 'alert') return RANKS.urgent;
    if (item.region === 'navigation') {
      const quotaName = isField ? 'navigationField' : 'navigation';
      return item.kind === 'control' && quotas[quotaName]-- > 0 ? RANKS.lead : RANKS.navigation;
    }
    const isFormButton =
      item.region === 'form' && item.kind === 'control' && item.role === 'button';
    if (isField || isFormButton || index === titleIndex) return RANKS.field;
    if (index < titleIndex) return RANKS.other;
    if (PRICE.test(text) && quotas.price-- > 0) return RANKS.lead;
    if (item.region === 'form' || quotas.afterTitle-- > 0) return RANKS.lead;
    return item.region === 'main' || titleIndex >= 0 ? RANKS.main : RANKS.other;
  }

  return items.flatMap((item, index) => {
    const id = item.kind === 'control' ? `${item.documentId}:${item.elementId}` : '';
    const texts =
      item.kind === 'control'
        ? [formatControl(item, isDetailed)]
        : ((item.headingLevel ? `# ${item.text}` : item.text).match(TEXT_CHUNK) ?? []);
    return texts.map((text) => ({ item, text, key: id + text, rank: getRank(item, text, index) }));
  });
}

function formatControl(control: ControlItem, isDetailed: boolean): string {
  const { role, name, value, options, states } = control;
  const parts = [role, JSON.stringify(name)];
  if (value) parts.push(`= ${JSON.stringify(value.slice(0, MAX_VALUE_LENGTH))}`);
  parts.push(...states);
  if (options) {
    const listedOptions = isDetailed ? options : options.slice(0, MAX_OPTION_COUNT);
    const omittedCount = options.length - listedOptions.length;
    parts.push(`(${listedOptions.join('|')}${omittedCount > 0 ? `|+${omittedCount} more` : ''})`);
  }
  return parts.join(' ');
}
