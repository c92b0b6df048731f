import { BehaviorSubject } from 'rxjs';
import type { Chat, Draft } from '../../core/chats/Chat';
import type { Services } from '../../core/services/Services';
import { EMPTY_DRAFT, isSameDraft, mergeDrafts } from './drafts';

const SAVE_DELAY_MS = 400;

/** The composer's draft, kept in step with the chat's stored draft. */
export interface DraftStore {
  readonly draft$: BehaviorSubject<Draft>;
  /** Updates `draft$` at once and stores the draft after `SAVE_DELAY_MS`. */
  editDraft(draft: Draft): void;
  /** Stores a pending edit now. */
  flushDraft(): Promise<void>;
  /** Clears `draft$` at once, and restores it when the message is not accepted. */
  sendDraft(): Promise<void>;
  /** Adopts a draft that another writer stored, such as the message of a failed run. */
  receiveStoredDraft(draft: Draft): void;
}

export function createDraftStore(
  { chats, runs, device }: Services,
  chat: Chat,
  onSaveError: (error: unknown) => void,
): DraftStore {
  const draft$ = new BehaviorSubject(chat.draft);
  let storedDraft = chat.draft;
  let pendingWriteCount = 0;
  let cancelSave: (() => void) | undefined;

  function editDraft(draft: Draft): void {
    draft$.next(draft);
    cancelSave?.();
    cancelSave = device.clock.setTimer(() => void flushDraft().catch(onSaveError), SAVE_DELAY_MS);
  }

  async function flushDraft(): Promise<void> {
    cancelSave?.();
    const draft = draft$.value;
    if (isSameDraft(draft, storedDraft)) return;
    const previousDraft = storedDraft;
    storedDraft = draft;
    pendingWriteCount += 1;
    try {
      await chats.saveDraft(chat.id, draft);
    } catch (error) {
      storedDraft = previousDraft;
      throw error;
    } finally {
      pendingWriteCount -= 1;
    }
  }

  function receiveStoredDraft(draft: Draft): void {
    if (pendingWriteCount > 0 || isSameDraft(draft, storedDraft)) return;
    const hasUnsavedEdit = !isSameDraft(draft$.value, storedDraft);
    storedDraft = draft;
    if (hasUnsavedEdit) editDraft(mergeDrafts(draft, draft$.value));
    else draft$.next(draft);
  }

  async function sendDraft(): Promise<void> {
    const draft = draft$.value;
    cancelSave?.();
    draft$.next(EMPTY_DRAFT);
    storedDraft = EMPTY_DRAFT;
    pendingWriteCount += 1;
    let isAccepted = false;
    try {
      isAccepted = 'runId' in (await runs.sendMessage(chat.id, draft));
    } finally {
      pendingWriteCount -= 1;
      if (!isAccepted) draft$.next(mergeDrafts(draft, draft$.value));
    }
    if (!isAccepted) return flushDraft();
    // The run may already have failed and moved the message back into the stored draft.
    receiveStoredDraft((await chats.findChat(chat.id))?.draft ?? EMPTY_DRAFT);
  }

  return { draft$, editDraft, flushDraft, sendDraft, receiveStoredDraft };
}
