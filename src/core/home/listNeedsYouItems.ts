import { match } from 'ts-pattern';
import type { Run } from '../runs/Run';
import type { Task } from '../tasks/Task';
import type { NeedsYouItem } from './HomeService';

function listRunItems({ id, chatId, goal, prompt, approvals }: Run): NeedsYouItem[] {
  if (!prompt || !chatId) return [];
  const chatItem = { id, description: goal, target: { kind: 'chat', chatId } } as const;
  return match(prompt)
    .returnType<NeedsYouItem[]>()
    .with({ kind: 'approval' }, ({ approvalId }) =>
      approvals
        .filter((approval) => approval.id === approvalId)
        .map(({ title, recipient, expiresAt }) => ({
          id,
          title,
          description: recipient,
          actionLabel: 'Review',
          expiresAt,
          target: { kind: 'approval', runId: id },
        })),
    )
    .with({ kind: 'consent' }, ({ consent }) => [
      { ...chatItem, title: consent.title, actionLabel: 'Review' },
    ])
    .with({ kind: 'question' }, ({ question }) => [
      { ...chatItem, title: question.text, actionLabel: 'Answer' },
    ])
    .with({ kind: 'manual_control' }, ({ manualControl: { reason, host } }) => [
      {
        id,
        title: reason === 'sign_in' ? `Sign in to ${host}` : `Finish a step on ${host}`,
        description: goal,
        actionLabel: 'Open',
        target: { kind: 'run_viewer', runId: id },
      },
    ])
    .exhaustive();
}

function listTaskItems({ id, title, isEnabled, lastCheck }: Task): NeedsYouItem[] {
  if (!isEnabled || lastCheck?.state !== 'failed') return [];
  return [
    {
      id,
      title,
      description: lastCheck.summary,
      actionLabel: 'Open',
      target: { kind: 'task', taskId: id },
    },
  ];
}

/** Waiting runs come first, because they expire. */
export function listNeedsYouItems(activeRuns: Run[], tasks: Task[]): NeedsYouItem[] {
  return [...activeRuns.flatMap(listRunItems), ...tasks.flatMap(listTaskItems)];
}
