import { lexer, type Token } from 'marked';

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
  if (token.type === 'list') return (token.items as Token[]).map(getTokenText).join('');
  const separator = ['heading', 'paragraph', 'list_item', 'code'].includes(token.type) ? ' ' : '';
  if ('tokens' in token && token.tokens) return toPlainText(token.tokens) + separator;
  return 'text' in token && token.type !== 'html' ? `${token.text}${separator}` : ' ';
}
