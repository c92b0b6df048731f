import { defer } from 'rxjs';
import { useMemo } from 'react';
import { useObservable } from '../services/useObservable';
import type { CodeSpan } from './highlightCode';

const MAX_HIGHLIGHTED_LENGTH = 8_000;

/** Highlights only whole lines while `isComplete` is false, so most chunks reuse the result. */
export function useCodeSpans(code: string, language: string, isComplete: boolean): CodeSpan[] {
  // The grammars are large, so they are evaluated for the first code block and not at launch.
  const highlighter = useObservable(() => defer(() => import('./highlightCode')), []);
  const wholeLineLength = code.lastIndexOf('\n', MAX_HIGHLIGHTED_LENGTH) + 1;
  const head =
    isComplete && code.length <= MAX_HIGHLIGHTED_LENGTH ? code : code.slice(0, wholeLineLength);
  const headSpans = useMemo<CodeSpan[]>(
    () => highlighter?.highlightCode(head, language) ?? [{ text: head, color: 'text' }],
    [highlighter, head, language],
  );
  return [...headSpans, { text: code.slice(head.length), color: 'text' }];
}
