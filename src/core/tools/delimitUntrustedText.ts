/** Wraps page, file or tool text in tags that the text itself cannot close. */
export function delimitUntrustedText(text: string): string {
  return `<untrusted>\n${text.replace(/<(\/?untrusted)/gi, '‹$1')}\n</untrusted>`;
}
