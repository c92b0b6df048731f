import bash from 'highlight.js/lib/languages/bash';
import cpp from 'highlight.js/lib/languages/cpp';
import css from 'highlight.js/lib/languages/css';
import go from 'highlight.js/lib/languages/go';
import java from 'highlight.js/lib/languages/java';
import javascript from 'highlight.js/lib/languages/javascript';
import json from 'highlight.js/lib/languages/json';
import kotlin from 'highlight.js/lib/languages/kotlin';
import python from 'highlight.js/lib/languages/python';
import rust from 'highlight.js/lib/languages/rust';
import sql from 'highlight.js/lib/languages/sql';
import swift from 'highlight.js/lib/languages/swift';
import typescript from 'highlight.js/lib/languages/typescript';
import xml from 'highlight.js/lib/languages/xml';
import yaml from 'highlight.js/lib/languages/yaml';
import { createLowlight } from 'lowlight';
import type { ColorName } from '../../ui/theme';

export interface CodeSpan {
  text: string;
  color: ColorName;
}

type SyntaxNode = ReturnType<typeof lowlight.highlight>['children'][number];

const lowlight = createLowlight({
  bash,
  cpp,
  css,
  go,
  java,
  javascript,
  json,
  kotlin,
  python,
  rust,
  sql,
  swift,
  typescript,
  xml,
  yaml,
});

const SCOPE_COLORS: [RegExp, ColorName][] = [
  [/comment|meta/, 'textSecondary'],
  [/keyword|name|selector/, 'danger'],
  [/string|regexp/, 'accent'],
  [/number|literal|variable/, 'warning'],
  [/title|built_in|type|attr/, 'info'],
];

function flattenNode(node: SyntaxNode, inheritedColor: ColorName): CodeSpan[] {
  if (node.type === 'text') return [{ text: node.value, color: inheritedColor }];
  if (node.type !== 'element') return [];
  const scope = String(node.properties.className);
  const color = SCOPE_COLORS.find(([pattern]) => pattern.test(scope))?.[1] ?? inheritedColor;
  return node.children.flatMap((child) => flattenNode(child, color));
}

/** Returns one plain span for an unknown `language`. */
export function highlightCode(code: string, language: string): CodeSpan[] {
  if (!lowlight.registered(language)) return [{ text: code, color: 'text' }];
  return lowlight.highlight(language, code).children.flatMap((node) => flattenNode(node, 'text'));
}
