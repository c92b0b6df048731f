import type { ConsentRequest, ManualControlRequest } from '../approvals/Authorization';
import type { AnswerOfKind } from './createAnswerChannel';
import type { Question, RunPrompt } from './Run';
import { RunEndedError } from './RunEndedError';
import type { RunScope } from './RunScope';
import { transitionRun } from './transitionRun';

export const PROMPT_TIMEOUT_MS = 30 * 60_000;

export async function requestConsent(scope: RunScope, consent: ConsentRequest): Promise<boolean> {
  const { isGranted } = await showPrompt(scope, { kind: 'consent', consent });
  return isGranted;
}

export async function askQuestion(scope: RunScope, question: Question): Promise<string> {
  const { text } = await showPrompt(scope, { kind: 'question', question });
  return text;
}

/** Gives the page to the user, and resolves when they hand it back. */
export async function requestManualControl(
  scope: RunScope,
  manualControl: ManualControlRequest,
): Promise<void> {
  const prompt = { kind: 'manual_control', manualControl } as const;
  throwIfUnattended(scope, prompt);
  for (const listener of scope.controller.manualControlListeners) await listener(true);
  await showPrompt(scope, prompt);
  for (const listener of scope.controller.manualControlListeners) await listener(false);
}

export function throwIfUnattended({ canPrompt }: RunScope, prompt: RunPrompt): void {
  if (canPrompt) return;
  const isSignIn = prompt.kind === 'manual_control' && prompt.manualControl.reason === 'sign_in';
  throw new RunEndedError({ kind: 'user_required', prompt: isSignIn ? 'sign_in' : 'other' });
}

async function showPrompt<Prompt extends RunPrompt>(
  scope: RunScope,
  prompt: Prompt,
): Promise<AnswerOfKind<Prompt['kind']>> {
  throwIfUnattended(scope, prompt);
  const answer = await scope.controller.waitForUser<Prompt['kind']>(
    { kind: prompt.kind, expiresAt: scope.clock.getNow() + PROMPT_TIMEOUT_MS },
    (run) => transitionRun(run, { kind: 'prompt', prompt }),
  );
  if (!answer) throw new RunEndedError({ kind: 'wait_timeout' });
  await scope.controller.resumeRun();
  return answer;
}
