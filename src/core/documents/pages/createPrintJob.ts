import { Marked } from 'marked';
import type { PrintJob } from '../../files/FilePlatform';
import type { DocumentOptions } from '../DocumentContent';
import { DOCUMENT_COLORS, DOCUMENT_FONT, getPaper } from '../documentStyle';
import { escapeMarkup } from '../escapeMarkup';
import { isSafeLinkUrl } from './isSafeLinkUrl';
import { isLineBreakTag, lexMarkdown } from './lexMarkdown';

/** The printing web view must not run a script or request a URL that the model wrote. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

const markdownRenderer = new Marked({
  renderer: {
    html: ({ text }) => (isLineBreakTag(text) ? '<br>' : escapeMarkup(text)),
    image: ({ text }) => escapeMarkup(text),
    link(token) {
      return isSafeLinkUrl(token.href) ? false : this.parser.parseInline(token.tokens);
    },
  },
});

function createStyleSheet(margin: number): string {
  const { text, textSecondary, accent, stripe, border, paper, link } = DOCUMENT_COLORS;
  return `
@page { margin: ${margin}pt; }
body { margin: 0; font: 10.5pt/1.5 ${DOCUMENT_FONT}, sans-serif; color: #${text}; overflow-wrap: break-word; -webkit-print-color-adjust: exact; }
h1, h2, h3, h4, p, li, td, th { unicode-bidi: plaintext; }
h1, h2, h3, h4 { line-height: 1.25; margin: 18pt 0 6pt; page-break-after: avoid; }
h1 { font-size: 24pt; margin-top: 0; padding-bottom: 8pt; border-bottom: 1.5pt solid #${accent}; }
h2 { font-size: 15pt; color: #${accent}; }
h3 { font-size: 12pt; }
p, ul, ol { margin: 0 0 8pt; }
a { color: #${link}; }
table { width: 100%; margin: 6pt 0 14pt; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th, td { padding: 5pt 7pt; border-bottom: 0.5pt solid #${border}; vertical-align: top; }
th { background: #${accent}; color: #${paper}; }
th:not([align]) { text-align: start; }
tr:nth-child(even) td, pre { background: #${stripe}; }
pre { padding: 8pt; white-space: pre-wrap; }
blockquote { margin: 0 0 8pt; padding-left: 12pt; border-left: 2pt solid #${accent}; color: #${textSecondary}; }
hr { border: 0; border-top: 0.5pt solid #${border}; }`;
}

export function createPrintJob(
  markdown: string,
  { title, languageTag }: DocumentOptions,
): PrintJob {
  const { width, height, margin } = getPaper(languageTag);
  const html = `<!DOCTYPE html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeMarkup(title)}</title><style>${createStyleSheet(margin)}</style></head>
<body>${markdownRenderer.parser(lexMarkdown(markdown))}</body></html>`;
  return { html, width, height, margin };
}
