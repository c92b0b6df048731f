import type { Clock } from '../device/Clock';

/** What the user did about a waiting run. */
export type UserAnswer =
  | { kind: 'approval'; approvalId: string; decision: 'approved' | 'declined' }
  | { kind: 'approval'; approvalId: string; decision: 'withdrawn'; note: string }
  | { kind: 'consent'; isGranted: boolean }
  | { kind: 'question'; text: string }
  | { kind: 'manual_control' }
  | { kind: 'resume' };

export type AnswerOfKind<Kind extends UserAnswer['kind']> = Extract<UserAnswer, { kind: Kind }>;

export interface ExpectedAnswer<Kind extends UserAnswer['kind']> {
  kind: Kind;
  /** Required for an approval, so that a decision never applies to a later one. */
  approvalId?: string;
  /** When the wait times out. Null waits without a limit. */
  expiresAt: number | null;
}

/** Carries one answer from the user to the run that waits for it. */
export interface AnswerChannel {
  /** Resolves to null on timeout or abort. */
  waitForAnswer<Kind extends UserAnswer['kind']>(
    expected: ExpectedAnswer<Kind>,
  ): Promise<AnswerOfKind<Kind> | null>;
  /** Returns false when the run does not wait for this answer, or no longer does. */
  submitAnswer(answer: UserAnswer): boolean;
}

interface PendingWait {
  expected: ExpectedAnswer<UserAnswer['kind']>;
  endWait(answer: UserAnswer | null): void;
}

export function createAnswerChannel(clock: Clock, signal: AbortSignal): AnswerChannel {
  let pendingWait: PendingWait | null = null;
  signal.addEventListener('abort', () => pendingWait?.endWait(null));

  return {
    waitForAnswer: <Kind extends UserAnswer['kind']>(expected: ExpectedAnswer<Kind>) =>
      new Promise<AnswerOfKind<Kind> | null>((resolve) => {
        const cancelTimer =
          expected.expiresAt === null
            ? null
            : clock.setTimer(() => endWait(null), expected.expiresAt - clock.getNow());
        function endWait(answer: UserAnswer | null): void {
          cancelTimer?.();
          pendingWait = null;
          resolve(answer as AnswerOfKind<Kind> | null);
        }
        pendingWait = { expected, endWait };
        if (signal.aborted) endWait(null);
      }),

    submitAnswer(answer) {
      if (pendingWait?.expected.kind !== answer.kind) return false;
      const { expected, endWait } = pendingWait;
      if (answer.kind === 'approval' && answer.approvalId !== expected.approvalId) return false;
      // Timers do not fire while the app is suspended, so the deadline is checked here as well.
      const isExpired = expected.expiresAt !== null && clock.getNow() >= expected.expiresAt;
      endWait(isExpired ? null : answer);
      return !isExpired;
    },
  };
}
