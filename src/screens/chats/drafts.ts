import type { Draft } from '../../core/chats/Chat';

export const EMPTY_DRAFT: Draft = { text: '', attachments: [] };

export function isDraftEmpty(draft: Draft): boolean {
  return draft.text.trim() === '' && draft.attachments.length === 0;
}

export function isSameDraft(first: Draft, second: Draft): boolean {
  return (
    first.text === second.text &&
    first.attachments.length === second.attachments.length &&
    first.attachments.every(({ id }, index) => id === second.attachments[index]?.id)
  );
}

export function mergeDrafts(first: Draft, second: Draft): Draft {
  return {
    text: [first.text, second.text].filter((text) => text !== '').join('\n\n'),
    attachments: [...first.attachments, ...second.attachments],
  };
}
