import type { ContentItem, PageContent } from '../driver/PageDriver';
import type { ControlItem } from '../pageProtocol';
import { rankItems, RANKS } from './rankItems';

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
/** Of a longer list, such as countries, a few options show how the others are written. */
const SAMPLE_OPTION_COUNT = 3;
/** The value that a native input accepts, whatever format it displays. */
const VALUE_FORMATS_BY_ROLE: Partial<Record<string, string>> = {
  date: 'YYYY-MM-DD',
  time: 'HH:MM',
  'datetime-local': 'YYYY-MM-DDTHH:MM',
  month: 'YYYY-MM',
  week: 'YYYY-Www',
};

export function createSnapshotLines(content: PageContent, isDetailed = false): SnapshotLine[] {
  const items = content.items.filter((_, index) => !isRedundant(content.items, index));
  const ranks = rankItems(items, content.title);
  return items.flatMap((item, index) => {
    const id = item.kind === 'control' ? `${item.documentId}:${item.elementId}` : '';
    const texts =
      item.kind === 'control'
        ? [formatControl(item, isDetailed)]
        : ((item.headingLevel ? `# ${item.text}` : item.text).match(TEXT_CHUNK) ?? []);
    return texts.map((text) => ({ item, text, key: id + text, rank: ranks[index] ?? RANKS.other }));
  });
}

/** True for a caption that its control already carries as a name, and for a repeated link. */
function isRedundant(items: ContentItem[], index: number): boolean {
  const [previous, item, next] = [items[index - 1], items[index], items[index + 1]];
  if (item?.kind === 'text') {
    const isNamedByItem = (neighbour?: ContentItem): boolean =>
      neighbour?.kind === 'control' && neighbour.name === item.text;
    return !item.headingLevel && (isNamedByItem(previous) || isNamedByItem(next));
  }
  return (
    item?.role === 'link' &&
    previous?.kind === 'control' &&
    previous.name === item.name &&
    previous.linkUrl === item.linkUrl &&
    /^http[^#]*$/.test(item.linkUrl ?? '')
  );
}

function formatControl(control: ControlItem, isDetailed: boolean): string {
  const { role, name, value, options, states } = control;
  const parts = [role, JSON.stringify(name)];
  if (value) parts.push(`= ${JSON.stringify(value.slice(0, MAX_VALUE_LENGTH))}`);
  parts.push(...states);
  const valueFormat = VALUE_FORMATS_BY_ROLE[role] ?? control.valueFormat;
  if (valueFormat && !value) parts.push(`(${valueFormat})`);
  if (options) {
    const isComplete = isDetailed || options.length <= MAX_OPTION_COUNT;
    const listedOptions = isComplete ? options : options.slice(0, SAMPLE_OPTION_COUNT);
    const omittedCount = options.length - listedOptions.length;
    parts.push(`(${listedOptions.join('|')}${omittedCount > 0 ? `|+${omittedCount} more` : ''})`);
  }
  return parts.join(' ');
}
