import { Lexer, walkTokens, type MarkedToken, type Tokens } from 'marked';
import { isNumericColumn } from '../textMetrics';

export function getTableTexts(table: Tokens.Table): string[][] {
  return [table.header, ...table.rows].map((cells) =>
    cells.map(({ text }) => text.replace(/\*/g, '')),
  );
}

function alignNumericColumns(table: Tokens.Table): void {
  const texts = getTableTexts(table);
  for (const cells of [table.header, ...table.rows]) {
    for (const [index, cell] of cells.entries()) {
      cell.align ??= isNumericColumn(texts, index) ? 'right' : null;
    }
  }
}

/** A single line break is kept, because addresses and signatures depend on it. */
export function lexMarkdown(markdown: string): MarkedToken[] {
  const tokens = Lexer.lex(markdown, { gfm: true, breaks: true });
  void walkTokens(tokens, (token) => {
    if (token.type === 'table') alignNumericColumns(token as Tokens.Table);
    // After an inline `<code>` or `<pre>` tag the lexer marks text as safe to emit unescaped.
    if (token.type === 'text') token.escaped = false;
  });
  return tokens as MarkedToken[];
}

export function isLineBreakTag(html: string): boolean {
  return /^<br\s*\/?>$/i.test(html);
}
