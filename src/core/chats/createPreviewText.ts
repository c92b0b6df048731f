import { decode } from 'html-entities';
import { lexer, type MarkedToken, type Token } from 'marked';

const PARSED_LENGTH = 600;
const PREVIEW_LENGTH = 160;

/** Returns the start of `markdown` as one line without Markdown marks. */
export function createPreviewText(markdown: string): string {
  const plainText = toPlainText(lexer(markdown.slice(0, PARSED_LENGTH)));
  return [...plainText.replace(/\s+/g, ' ').trim()].slice(0, PREVIEW_LENGTH).join('');
}

function toPlainText(tokens: Token[]): string {
  return tokens.map(getTokenText).join('');
}

function getTokenText(token: Token): string {
  // The lexer has no extensions, so it emits only built-in tokens.
  const node = token as MarkedToken;
  if (node.type === 'list') return ` ${toPlainText(node.items)}`;
  if (node.type === 'table')
    return [node.header, ...node.rows]
      .flat()
      .map((cell) => `${toPlainText(cell.tokens)} `)
      .join('');
  const separator = ['heading', 'paragraph', 'list_item', 'code'].includes(node.type) ? ' ' : '';
  if ('tokens' in node && node.tokens) return toPlainText(node.tokens) + separator;
  if (node.type === 'text') return decode(node.text, { scope: 'strict' });
  return 'text' in node && node.type !== 'html' ? node.text + separator : ' ';
}
