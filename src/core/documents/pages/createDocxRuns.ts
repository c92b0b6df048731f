import { ExternalHyperlink, TextRun, type IRunOptions, type ParagraphChild } from 'docx';
import { DomUtils, parseDocument } from 'htmlparser2';
import type { MarkedToken, Token } from 'marked';
import { removeInvalidCharacters } from '../documentTextSchema';
import { isRightToLeft } from '../textMetrics';
import { isSafeLinkUrl } from './isSafeLinkUrl';
import { isLineBreakTag } from './lexMarkdown';

export const MONOSPACE_FONT = 'Courier New';

function decodeEntities(text: string): string {
  return text.replace(/&#?\w+;/g, (entity) =>
    removeInvalidCharacters(DomUtils.textContent(parseDocument(entity))),
  );
}

export function createTextRuns(text: string, format: IRunOptions = {}): TextRun[] {
  return text.split('\n').map(
    (line, index) =>
      new TextRun({
        ...format,
        text: line,
        ...(index > 0 && { break: 1 }),
        ...(isRightToLeft(line) && { rightToLeft: true }),
      }),
  );
}

function convertSpan(span: MarkedToken, format: IRunOptions): ParagraphChild[] {
  switch (span.type) {
    case 'strong':
      return createDocxRuns(span.tokens, { ...format, bold: true });
    case 'em':
      return createDocxRuns(span.tokens, { ...format, italics: true });
    case 'del':
      return createDocxRuns(span.tokens, { ...format, strike: true });
    case 'codespan':
      return createTextRuns(span.text, { ...format, font: MONOSPACE_FONT });
    case 'link': {
      if (!isSafeLinkUrl(span.href)) return createDocxRuns(span.tokens, format);
      const children = createDocxRuns(span.tokens, { ...format, style: 'Hyperlink' });
      return [new ExternalHyperlink({ link: span.href, children })];
    }
    case 'text':
      if (span.tokens) return createDocxRuns(span.tokens, format);
      return createTextRuns(decodeEntities(span.text), format);
    case 'escape':
    case 'image':
      return createTextRuns(span.text, format);
    case 'br':
      return [new TextRun({ break: 1 })];
    default:
      return createTextRuns(isLineBreakTag(span.raw) ? '\n' : span.raw, format);
  }
}

/** Converts inline Markdown. HTML stays literal text, and an image becomes its description. */
export function createDocxRuns(
  spans: readonly Token[],
  format: IRunOptions = {},
): ParagraphChild[] {
  return spans.flatMap((span) => convertSpan(span as MarkedToken, format));
}
