import { decode } from 'html-entities';
import type { MarkedToken, Token } from 'marked';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONT_WEIGHTS, MONOSPACE_FONT, TYPOGRAPHY, useTheme } from '../../ui/theme';
import { useOpenUrl } from '../services/useOpenUrl';
import { useServices } from '../services/useServices';

const OPENABLE_URL_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;
const LINE_BREAK_TAG_PATTERN = /^<br\s*\/?>$/i;

/** Inline content. It uses React Native's `Text`, which inherits the enclosing block's style. */
export function MarkdownSpans({ tokens }: { tokens: readonly Token[] }): ReactNode {
  return tokens.map((token, index) => <MarkdownSpan key={index} span={token as MarkedToken} />);
}

function MarkdownSpan({ span }: { span: MarkedToken }): ReactNode {
  const { colors } = useTheme();
  switch (span.type) {
    case 'strong':
    case 'em':
      return (
        <Text style={styles[span.type]}>
          <MarkdownSpans tokens={span.tokens} />
        </Text>
      );
    case 'del':
      // A single tilde is far more often "about", as in "~$5 to ~$8", than a deletion.
      if (!span.raw.startsWith('~~')) return span.raw;
      return (
        <Text style={styles.del}>
          <MarkdownSpans tokens={span.tokens} />
        </Text>
      );
    case 'codespan':
      return <Text style={[styles.code, { backgroundColor: colors.fill }]}>{span.text}</Text>;
    case 'link':
      return (
        <MarkdownLink url={span.href}>
          <MarkdownSpans tokens={span.tokens} />
        </MarkdownLink>
      );
    case 'image':
      // Loading the image would send its URL, which the model chose, to a third party.
      return <MarkdownLink url={span.href}>{span.text || 'Image'}</MarkdownLink>;
    case 'text':
      if (span.tokens) return <MarkdownSpans tokens={span.tokens} />;
      return decode(span.text, { scope: 'strict' });
    case 'escape':
      return span.text;
    case 'br':
      return '\n';
    case 'html':
      return LINE_BREAK_TAG_PATTERN.test(span.raw) ? '\n' : span.raw;
    default:
      return null;
  }
}

/** Shows the address before opening it, because the label may not match it. */
function MarkdownLink({ url, children }: { url: string; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { systemUi } = useServices().device;
  const openUrl = useOpenUrl();
  if (!OPENABLE_URL_PATTERN.test(url)) return <Text>{children}</Text>;

  async function confirmAndOpen(): Promise<void> {
    const dialog = { title: 'Open this link?', message: url, confirmLabel: 'Open' };
    if (await systemUi.showConfirmation(dialog)) openUrl(url);
  }

  return (
    <Text
      role="link"
      onPress={() => void confirmAndOpen()}
      style={[styles.link, { color: colors.accent }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  strong: { fontWeight: FONT_WEIGHTS.semibold },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
  code: { fontFamily: MONOSPACE_FONT, fontSize: TYPOGRAPHY.small.fontSize },
});
